import type { ContentItem } from '@emmaus/contracts/curated/collections';

import type { PlaybackState } from '@/services/audio/audio.types';

export const SKIP_SECONDS = 15;

export type AudioItem = ContentItem & { audioUrl: string };

export function isAudioItem(item: ContentItem): item is AudioItem {
  return item.audioUrl !== null;
}

export function canPause(state: PlaybackState): boolean {
  return state === 'playing' || state === 'buffering';
}

/** "0:07", "12:05" or "1:02:03". */
export function formatPlaybackTime(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(Math.floor(totalSeconds) % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
