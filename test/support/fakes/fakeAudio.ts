import type {
  AudioService,
  Playback,
  PlaybackRequest,
  PlaybackStatus,
} from '@/services/audio/audio.types';

export function createFakeAudio() {
  /** Every playback that the app has started, oldest first. */
  const playbacks: (PlaybackRequest & jest.Mocked<Playback>)[] = [];

  const audio: AudioService = {
    startPlayback(request) {
      const controls = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(), release: jest.fn() };
      playbacks.push({ ...request, ...controls });
      return controls;
    },
  };

  /** Reports on the latest playback. By default it plays the start of a 200 s recording. */
  function emitStatus(overrides: Partial<PlaybackStatus> = {}): void {
    playbacks.at(-1)?.onStatus({
      state: 'playing',
      positionSeconds: 0,
      durationSeconds: 200,
      isLive: false,
      ...overrides,
    });
  }

  return { ...audio, playbacks, emitStatus };
}
