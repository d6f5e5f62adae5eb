import { screen } from '@testing-library/react-native';

import { press, typeText } from './interactions';
import { renderApp } from './renderApp';

export const RETRY_LABEL = 'Failed · Tap to retry';

/** Starts the app in a room that `member` can write in, and waits for the composer. */
export async function openRoom(roomId: string, member: { id: string }) {
  const app = await renderApp(`/rooms/${roomId}`, { member });
  await screen.findByLabelText('Message');
  return app;
}

export async function submitText(text: string): Promise<void> {
  await typeText('Message', text);
  await press('Send');
}
