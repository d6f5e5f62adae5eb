import { HOUR_MS, MINUTE_MS } from '@emmaus/contracts/time';
import { screen } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';

import { readStoredValue } from '@/core/data/storage';
import { formatClockTime } from '@/core/domain/formatTime';
import { defineStoredMessageDraft } from '@/features/chat/data/chat.storage';

import { createMember } from '../support/admin';
import {
  countMessageQuotaUses,
  DISCUSSION_ID as roomId,
  listMessageTexts,
  seedHomily,
  setMessageQuotaUses,
} from '../support/chatFixtures';
import { openRoom, RETRY_LABEL, submitText } from '../support/chatInteractions';
import { interceptRequests } from '../support/connection';
import { press, typeText, waitForTextRemoval } from '../support/interactions';
import type { RenderedApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const ANA_ID = 'ana';

let app: RenderedApp;

beforeEach(async () => {
  const ana = await createMember({ id: ANA_ID });
  app = await openRoom(await seedHomily([ana]), ana);
});

function interceptSends(handleSend: (sendRequest: () => Promise<Response>) => Promise<Response>) {
  interceptRequests((url, sendRequest) =>
    url.endsWith('/sendMessage') ? handleSend(sendRequest) : sendRequest(),
  );
}

function refuseConnection(): Promise<Response> {
  return Promise.reject(new TypeError('Network request failed'));
}

describe('sending a message', () => {
  it('shows it as sending, and as failed when the server does not answer in 10 s', async () => {
    interceptSends(() => new Promise(() => {}));

    await submitText('Amen');

    expect(await screen.findByText('Sending')).toBeVisible();
    expect(await screen.findByText(RETRY_LABEL)).toBeVisible();
  });

  it('starts a second request only after the first is answered', async () => {
    const heldRequests: (() => void)[] = [];
    interceptSends(
      (sendRequest) => new Promise((resolve) => heldRequests.push(() => resolve(sendRequest()))),
    );
    await submitText('First');
    await submitText('Second');
    await screen.findByLabelText('You: Second');
    const releaseFirstRequest = await waitUntil(() => heldRequests[0]);

    interceptRequests(null);
    releaseFirstRequest();

    await waitForTextRemoval('Sending');
    expect(await listMessageTexts(roomId)).toEqual(['First', 'Second']);
  });

  it('gives a clear error and keeps the text when the Functions server stops in mid-use', async () => {
    await submitText('Good evening');
    await screen.findByText('Sent');
    interceptSends(refuseConnection);

    await submitText('Amen');

    expect(
      await screen.findByText('We couldn’t reach the server. Please try again.'),
    ).toBeOnTheScreen();
    expect(await screen.findByText(RETRY_LABEL)).toBeVisible();
    expect(screen.getByLabelText('You: Amen')).toBeVisible();
  });

  it('stores and counts it once when two responses are lost and the member retries twice', async () => {
    // With a listener, the stored message would show as sent before any retry.
    await disableNetwork(app.backend.firestore);
    let responseCount = 0;
    interceptSends(async (sendRequest) => {
      const response = await sendRequest();
      responseCount += 1;
      return responseCount <= 2 ? refuseConnection() : response;
    });

    await submitText('Amen');
    await press(RETRY_LABEL);
    await waitUntil(() => responseCount === 2);
    await press(RETRY_LABEL);

    await screen.findByText('Sent');
    expect(await listMessageTexts(roomId)).toEqual(['Amen']);
    expect(await countMessageQuotaUses(ANA_ID)).toBe(1);
  });

  it('shows it as sent when it is stored and no response arrives', async () => {
    interceptSends((sendRequest) => sendRequest().then(refuseConnection));

    await submitText('Amen');

    expect(await screen.findByText('Sent')).toBeVisible();
    expect(screen.getAllByText('Amen')).toHaveLength(1);
  });

  it('keeps a message that failed offline through a restart, and never sends it', async () => {
    app.device.network.setOnline(false);
    await submitText('Amen');
    await screen.findByText(RETRY_LABEL);

    app.device.network.setOnline(true);
    await waitForTextRemoval('You are offline');
    await app.restart();
    await submitText('Good night');
    await screen.findByText('Sent');

    expect(screen.getByLabelText('You: Amen')).toBeVisible();
    expect(await listMessageTexts(roomId)).toEqual(['Good night']);
  });

  it('says when sending resumes after 60 messages in an hour', async () => {
    const oldestTime = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
    await setMessageQuotaUses(ANA_ID, Array(60).fill(oldestTime));

    await submitText('Amen');

    const resumeTime = formatClockTime(oldestTime + HOUR_MS);
    const expectedText = new RegExp(`You can try again (tomorrow )?at ${resumeTime}\\.$`);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('moves a failed message back into the composer for editing', async () => {
    interceptSends(refuseConnection);
    await submitText('Amen');

    await press('Message options');
    await press('Edit');

    expect(await screen.findByDisplayValue('Amen')).toBeVisible();
    await waitForTextRemoval(RETRY_LABEL);
  });
});

describe('the composer', () => {
  it('restores its draft after a restart', async () => {
    await typeText('Message', 'Dear friends,');
    await waitUntil(() => readStoredValue(defineStoredMessageDraft(roomId)));

    await app.restart();

    expect(await screen.findByDisplayValue('Dear friends,')).toBeVisible();
  });

  it('sends a text whose rainbow flag ends exactly at the limit', async () => {
    await typeText('Message', `${'a'.repeat(994)}🏳️‍🌈`);
    await screen.findByText('1,000 / 1,000');

    await press('Send');

    expect(await screen.findByText('Sent')).toBeVisible();
  });

  it.each([
    ['is one unit over the limit', `${'a'.repeat(995)}🏳️‍🌈`],
    ['has nothing visible', '\u200B\u3164'],
  ])('keeps but does not send a text that %s', async (_, text) => {
    await typeText('Message', text);

    await screen.findByDisplayValue(text);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});
