import { TileMapView } from '@/features/map/presentation/tileRenderer/TileMapView';

import type { MapService } from './map.types';

export const tileMap: MapService = { MapView: TileMapView };
