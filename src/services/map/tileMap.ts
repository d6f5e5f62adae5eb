import type { MapService } from './map.types';

export const tileMap: MapService = {};
