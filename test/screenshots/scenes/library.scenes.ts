import type { Page } from 'playwright-core';

import { pressButton } from '../../support/browser/chromium';
import type { Scene } from '../scene.types';

const AUDIO_URL_PATTERN = /^https:/;
const SAMPLE_RATE = 8000;
const DURATION_SECONDS = 200;

/** An 8-bit mono WAV file. */
function createSilentRecording(): Buffer {
  const samples = Buffer.alloc(SAMPLE_RATE * DURATION_SECONDS, 128);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE, 28); // Bytes per second
  header.writeUInt16LE(1, 32); // Bytes per frame
  header.writeUInt16LE(8, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

function serveRecording(page: Page) {
  return page.route(AUDIO_URL_PATTERN, (route) =>
    route.fulfill({
      body: createSilentRecording(),
      headers: { 'content-type': 'audio/wav', 'accept-ranges': 'bytes' },
    }),
  );
}

async function openPlayer(page: Page, title: string) {
  await pressButton(page, title);
  await pressButton(page, /^Open the player/);
}

export const scenes: Scene[] = [
  {
    name: 'seek',
    path: '/library/seek',
    act: (page) => pressButton(page, 'Add Outreach to favorites'),
    expectedText: 'outreach.faith',
  },
  {
    name: 'blogs',
    path: '/library/blogs',
    arrange: (_page, { firestore, Timestamp }) =>
      firestore.doc('contentItems/blogs-bondings').update({
        context: 'Some posts describe rejection by family or church.',
        updatedAt: Timestamp.now(),
      }),
    expectedText: 'Some posts describe rejection',
  },
  {
    name: 'watch-offline',
    path: '/library/watch',
    async act(page) {
      await page.getByRole('searchbox').waitFor();
      await page.context().setOffline(true);
      await page.getByText('You are offline').waitFor();
      await pressButton(page, 'Owning Our Faith');
    },
    expectedText: 'Needs connection',
  },
  {
    name: 'regions',
    path: '/library/seek',
    act: (page) => pressButton(page, 'Region'),
    expectedText: 'All regions',
  },
  {
    name: 'listen-buffering',
    path: '/library/listen',
    arrange: (page) => page.route(AUDIO_URL_PATTERN, () => {}),
    act: (page) => pressButton(page, 'Vatican Radio in English'),
    expectedText: 'Buffering…',
  },
  {
    name: 'music-failed',
    path: '/library/music',
    arrange: (page) => page.route(AUDIO_URL_PATTERN, (route) => route.fulfill({ status: 404 })),
    act: (page) => pressButton(page, 'Amazing Grace'),
    expectedText: 'This didn’t play',
  },
  {
    name: 'mini-player-on-home',
    path: '/library/music',
    arrange: serveRecording,
    async act(page) {
      await openPlayer(page, 'Amazing Grace');
      await page.getByRole('button', { name: 'Forward 15 seconds' }).click({ clickCount: 4 });
      await pressButton(page, 'Back');
      await pressButton(page, 'Back');
    },
    expectedText: 'Today’s word of hope',
  },
  {
    name: 'player',
    path: '/library/music',
    arrange: serveRecording,
    async act(page) {
      await openPlayer(page, 'Amazing Grace');
      await page.getByText('3:20').waitFor();
      await page.getByTestId('seek-slider').click();
    },
    expectedText: /^1:\d\d$/,
  },
  {
    name: 'player-live',
    path: '/library/listen',
    async arrange(page) {
      await serveRecording(page);
      // A fulfilled request always has a length, so the stream's duration is imitated.
      await page.addInitScript(
        "Object.defineProperty(HTMLMediaElement.prototype, 'duration', { value: Infinity })",
      );
    },
    act: (page) => openPlayer(page, 'Vatican Radio in English'),
    expectedText: /^Live$/,
  },
  { name: 'player-empty', path: '/player', expectedText: 'Nothing is playing' },
];
