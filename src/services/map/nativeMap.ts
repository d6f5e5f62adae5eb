import { Platform } from 'react-native';

import { NativeMapView } from '@/features/map/presentation/nativeRenderer/NativeMapView';

import type { MapService } from './map.types';
import { tileMap } from './tileMap';

/** On Android, react-native-maps crashes without a Google key and contacts Google with one. */
export const nativeMap: MapService = Platform.OS === 'ios' ? { MapView: NativeMapView } : tileMap;
