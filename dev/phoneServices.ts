import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { tileMap } from '@/services/map/tileMap';
import { nativeAdapters } from '@/services/nativeAdapters';
import type { Services } from '@/services/services.types';

import { createEmulatorBackend } from './emulatorBackend';
import { getPorts } from './ports';

export function createPhoneServices(): Services {
  const devServerUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return {
    ...nativeAdapters,
    // Expo Go's react-native-maps is older than the JavaScript of the release build.
    map: tileMap,
    operatorEmail: 'operator@example.org',
    backend: createEmulatorBackend({
      host: devServerUrl.hostname,
      ports: getPorts(Number(devServerUrl.port)),
      persistence: getReactNativePersistence(AsyncStorage),
    }),
  };
}
