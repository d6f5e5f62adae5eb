import type { MapService } from '@/services/map/map.types';

export function createFakeMap() {
  return {} satisfies MapService;
}
