import type { MapService } from './map.types';

export const nativeMap: MapService = {};
