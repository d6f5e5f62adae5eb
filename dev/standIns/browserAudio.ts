import type { AudioService } from '@/services/audio/audio.types';

export const browserAudio: AudioService = {};
