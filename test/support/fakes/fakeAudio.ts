import type { AudioService } from '@/services/audio/audio.types';

export function createFakeAudio() {
  return {} satisfies AudioService;
}
