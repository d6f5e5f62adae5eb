import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { takeSignInCode } from './inbox';

type Name = string | RegExp;

/** Waits for an enabled control and presses it. Of several, it takes the last, as a sheet is drawn last. */
export async function press(name: Name, role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1)!);
}

export async function typeText(label: Name, text: string): Promise<void> {
  const input = await waitFor(() => {
    const match = screen
      .queryAllByLabelText(label)
      .findLast((element) => String(element.type) === 'TextInput');
    if (!match) throw new Error(`no text input has the label ${label}`);
    return match;
  });
  fireEvent.changeText(input, text);
}

export async function waitForTextRemoval(text: Name): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export function pullToRefresh(): void {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!, 'refresh');
}

/** Completes the open sign-in screen with the code from the inbox. */
export async function signInByEmail(email: string): Promise<void> {
  await typeText('Email', email);
  await press('Email me a code');
  await typeText('Code', await takeSignInCode(email));
  await press('Continue');
}
