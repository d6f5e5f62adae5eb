import type { AudioService, PlaybackState } from '@/services/audio/audio.types';

const STATUS_EVENTS = ['durationchange', 'timeupdate', 'playing', 'waiting', 'pause', 'error'];

function getPlaybackState(element: HTMLAudioElement): PlaybackState {
  if (element.error) return 'failed';
  if (element.paused) return 'paused';
  return element.readyState < element.HAVE_FUTURE_DATA ? 'buffering' : 'playing';
}

/** The web build of expo-audio never reports buffering, and leaves a failed `play` unhandled. */
export const browserAudio: AudioService = {
  startPlayback({ url, startSeconds, onStatus }) {
    const element = new Audio(url);
    const subscription = new AbortController();

    function reportStatus(): void {
      onStatus({
        state: getPlaybackState(element),
        positionSeconds: element.currentTime,
        durationSeconds: Number.isFinite(element.duration) ? element.duration : 0,
        isLive: element.duration === Infinity,
      });
    }

    function play(): void {
      // The `error` event reports a failure.
      element.play().catch(() => {});
    }

    function seekTo(positionSeconds: number): void {
      element.currentTime = positionSeconds;
    }

    for (const eventName of STATUS_EVENTS) {
      element.addEventListener(eventName, reportStatus, { signal: subscription.signal });
    }
    element.addEventListener('ended', () => seekTo(0));
    seekTo(startSeconds);
    play();

    return {
      play,
      pause: () => element.pause(),
      seekTo,
      release() {
        subscription.abort();
        element.removeAttribute('src');
        element.load();
      },
    };
  },
};
