import type { LocationService } from '@/services/location/location.types';

export function createFakeLocation() {
  return {} satisfies LocationService;
}
