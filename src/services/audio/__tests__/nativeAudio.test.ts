import type { AudioStatus } from 'expo-audio';

import { nativeAudio } from '../nativeAudio';

const mockPlayer = {
  addListener: jest.fn((_eventName: string, _listener: (status: object) => void) => ({
    remove: jest.fn(),
  })),
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(),
  setActiveForLockScreen: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));

const PLAYING_STATUS = { isLoaded: true, playing: true, isLive: false, duration: 200 };

async function startPlayback(startSeconds = 0) {
  const onStatus = jest.fn();
  const url = 'https://example.org/a.mp3';
  const playback = nativeAudio.startPlayback({ url, startSeconds, onStatus });
  await new Promise(setImmediate);
  return { playback, getLastStatus: () => onStatus.mock.lastCall[0] };
}

function emitNativeStatus(overrides: Partial<AudioStatus> = {}) {
  mockPlayer.addListener.mock.lastCall?.[1]({ ...PLAYING_STATUS, ...overrides });
}

beforeEach(() => jest.clearAllMocks());

it('names only the app on the lock screen', async () => {
  await startPlayback();

  expect(mockPlayer.setActiveForLockScreen.mock.lastCall[1]).toEqual({ title: 'Emmaus' });
});

it('ignores the live flag of a source that has not loaded', async () => {
  const { getLastStatus } = await startPlayback();

  emitNativeStatus({ isLoaded: false, isLive: true });

  expect(getLastStatus()).toMatchObject({ state: 'buffering', isLive: false });
});

it('removes seeking from the lock screen for a live stream', async () => {
  await startPlayback();

  emitNativeStatus({ isLive: true });

  expect(mockPlayer.setActiveForLockScreen.mock.lastCall[2]).toEqual({
    isLiveStream: true,
    showSeekBackward: false,
    showSeekForward: false,
  });
});

it('reports a paused player that is still buffering as paused', async () => {
  const { playback, getLastStatus } = await startPlayback();

  playback.pause();
  emitNativeStatus({ isBuffering: true, playing: false });

  expect(getLastStatus().state).toBe('paused');
});

it('seeks to the start position once, after loading', async () => {
  await startPlayback(42);

  emitNativeStatus({ isLoaded: false });
  emitNativeStatus();
  emitNativeStatus();

  expect(mockPlayer.seekTo.mock.calls).toEqual([[42]]);
});

it('rewinds a recording that has finished', async () => {
  await startPlayback();

  emitNativeStatus({ didJustFinish: true, playing: false });

  expect(mockPlayer.seekTo.mock.calls).toEqual([[0]]);
});

it('reports a failure when the audio session is refused', async () => {
  mockPlayer.play.mockImplementationOnce(() => {
    throw new Error('session activation failed');
  });

  const { getLastStatus } = await startPlayback();

  expect(getLastStatus().state).toBe('failed');
});
