import type { LocationService } from './location.types';

export const nativeLocation: LocationService = {};
