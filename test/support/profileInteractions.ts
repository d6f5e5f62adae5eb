import { screen } from '@testing-library/react-native';

import { press, typeText } from './interactions';

/** Fills the required fields of the open profile setup, except for consent. */
export async function fillProfile(displayName: string): Promise<void> {
  await typeText('Display name', displayName);
  await press('Denomination: Choose');
  await press('Prefer not to say', 'radio');
  await press('18 or older', 'radio');
}

export async function completeProfileSetup(displayName: string): Promise<void> {
  await fillProfile(displayName);
  await press(/^I agree/, 'checkbox');
  await press('Join Emmaus');
}

/** Completes the open "Delete account" screen. */
export async function confirmDeletion(): Promise<void> {
  await press('Delete my account');
  await typeText('Type DELETE to confirm', 'Delete ');
  await press('Delete forever');
  await screen.findByText('Your account has been deleted. Go in peace.');
}

/** Signs out from the open Profile tab. */
export async function signOut(): Promise<void> {
  await press('Sign out');
  await press('Erase and sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}
