import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';

import { Root } from '@/Root';
import { createBackend } from '@/services/backend';
import { nativeMap } from '@/services/map/nativeMap';
import { nativeAdapters } from '@/services/nativeAdapters';
import type { Services } from '@/services/services.types';

// app.config.ts fails the build when one of these variables is missing.
const services: Services = {
  ...nativeAdapters,
  map: nativeMap,
  operatorEmail: process.env.EXPO_PUBLIC_OPERATOR_EMAIL as string,
  backend: createBackend({
    firebaseOptions: {
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    persistence: getReactNativePersistence(AsyncStorage),
  }),
};

registerRootComponent(() => <Root services={services} />);
