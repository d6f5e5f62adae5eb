import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { showToast } from '@/components/Toast';
import type { AudioService, Playback, PlaybackStatus } from '@/services/audio/audio.types';

import { canPause, type AudioItem } from '../domain/playback';

export interface Player extends PlaybackStatus {
  /** `null` while the player is closed. */
  item: AudioItem | null;
  /** Pauses or resumes `item` if it is the current one, and otherwise starts it. */
  togglePlayback(item: AudioItem): void;
  seekTo(positionSeconds: number): void;
  seekBy(offsetSeconds: number): void;
  closePlayer(): void;
}

const INITIAL_STATUS: PlaybackStatus = {
  state: 'paused',
  positionSeconds: 0,
  durationSeconds: 0,
  isLive: false,
};

export function createPlayerStore(audio: AudioService) {
  let playback: Playback | null = null;

  function releasePlayback(): void {
    playback?.release();
    playback = null;
  }

  return createStore<Player>((set, get) => {
    function handleStatus(status: PlaybackStatus): void {
      if (status.state !== 'failed') return set(status);
      // A native player does not recover from an error. The position is kept for the retry.
      releasePlayback();
      set({ state: 'failed' });
    }

    function startPlayback(item: AudioItem, startSeconds = 0): void {
      if (!onlineManager.isOnline()) return showToast('Needs connection', 'error');
      releasePlayback();
      set({ ...INITIAL_STATUS, item, state: 'buffering', positionSeconds: startSeconds });
      playback = audio.startPlayback({ url: item.audioUrl, startSeconds, onStatus: handleStatus });
    }

    function pausePlayback(): void {
      playback?.pause();
      set({ state: 'paused' });
    }

    return {
      ...INITIAL_STATUS,
      item: null,
      togglePlayback(item) {
        const { item: currentItem, state, isLive, positionSeconds } = get();
        if (item.id !== currentItem?.id) return startPlayback(item);
        if (canPause(state)) return pausePlayback();
        // A paused stream would resume from its stale buffer.
        if (isLive) return startPlayback(item);
        if (state === 'failed') return startPlayback(item, positionSeconds);
        playback?.play();
        set({ state: 'playing' });
      },
      seekTo(targetSeconds) {
        const positionSeconds = Math.max(0, Math.min(targetSeconds, get().durationSeconds));
        playback?.seekTo(positionSeconds);
        set({ positionSeconds });
      },
      seekBy: (offsetSeconds) => get().seekTo(get().positionSeconds + offsetSeconds),
      closePlayer() {
        releasePlayback();
        set({ ...INITIAL_STATUS, item: null });
      },
    };
  });
}
