import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import type { AudioService, PlaybackState } from './audio.types';

// An item's own title could out the listener on the lock screen or on a car's display.
const LOCK_SCREEN_METADATA = { title: 'Emmaus' };

const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  // Lock-screen controls require this value.
  interruptionMode: 'doNotMix',
} as const;

function getPlaybackState(status: AudioStatus, isPauseRequested: boolean): PlaybackState {
  if (status.error) return 'failed';
  // Both platforms go on buffering after a pause.
  if (status.isBuffering || !status.isLoaded) return isPauseRequested ? 'paused' : 'buffering';
  return status.playing ? 'playing' : 'paused';
}

export const nativeAudio: AudioService = {
  startPlayback({ url, startSeconds, onStatus }) {
    // By default iOS deactivates the session 100 ms after a pause, even if the next item is buffering.
    const player = createAudioPlayer({ uri: url }, { keepAudioSessionActive: true });
    let hasLoaded = false;
    let isLive = false;
    let isPauseRequested = false;

    function showLockScreenControls(): void {
      player.setActiveForLockScreen(true, LOCK_SCREEN_METADATA, {
        isLiveStream: isLive,
        showSeekBackward: !isLive,
        showSeekForward: !isLive,
      });
    }

    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      // iOS reports every source as live until it has loaded.
      if (status.isLoaded && !hasLoaded) {
        hasLoaded = true;
        isLive = status.isLive;
        if (isLive) showLockScreenControls();
        else if (startSeconds > 0) void player.seekTo(startSeconds);
      }
      if (status.didJustFinish) {
        player.pause();
        void player.seekTo(0);
      }
      onStatus({
        state: getPlaybackState(status, isPauseRequested),
        positionSeconds: hasLoaded ? status.currentTime : startSeconds,
        durationSeconds: isLive ? 0 : status.duration,
        isLive,
      });
    });

    async function play(): Promise<void> {
      isPauseRequested = false;
      try {
        await setAudioModeAsync(AUDIO_MODE);
        if (isPauseRequested) return;
        // Without the controls, Android stops background playback after about 3 minutes.
        showLockScreenControls();
        player.play();
      } catch {
        // iOS refuses to activate the audio session during a phone call.
        onStatus({ state: 'failed', positionSeconds: 0, durationSeconds: 0, isLive });
      }
    }

    function pause(): void {
      isPauseRequested = true;
      player.pause();
    }

    void play();
    return {
      play,
      pause,
      seekTo: (positionSeconds) => void player.seekTo(positionSeconds),
      release() {
        subscription.remove();
        pause();
        player.clearLockScreenControls();
        player.remove();
        player.release();
      },
    };
  },
};
