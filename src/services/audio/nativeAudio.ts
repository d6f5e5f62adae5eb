import type { AudioService } from './audio.types';

export const nativeAudio: AudioService = {};
