import type { MapService } from '@/services/map/map.types';

export const browserMap: MapService = {};
