import { useWindowDimensions } from 'react-native';

import { nativeAudio } from './audio/nativeAudio';
import { systemClock } from './clock/systemClock';
import { nativeDatabase } from './database/nativeDatabase';
import { nativeDateTimePicker } from './dateTimePicker/nativeDateTimePicker';
import { nativeLocation } from './location/nativeLocation';
import { nativeNetwork } from './network/nativeNetwork';
import { nativeNotifications } from './notifications/nativeNotifications';
import { nativePasskeys } from './passkeys/nativePasskeys';
import { nativePhotos } from './photos/nativePhotos';
import { nativeScreenPrivacy } from './screenPrivacy/nativeScreenPrivacy';
import { nativeSecureStorage } from './secureStorage/nativeSecureStorage';
import type { Services } from './services.types';
import { nativeSharing } from './sharing/nativeSharing';

/** Leaves out the map, because importing react-native-maps fails outside a release build. */
export const nativeAdapters: Omit<Services, 'backend' | 'operatorEmail' | 'map'> = {
  useFontScale: () => useWindowDimensions().fontScale,
  clock: systemClock,
  audio: nativeAudio,
  database: nativeDatabase,
  dateTimePicker: nativeDateTimePicker,
  location: nativeLocation,
  network: nativeNetwork,
  notifications: nativeNotifications,
  passkeys: nativePasskeys,
  photos: nativePhotos,
  screenPrivacy: nativeScreenPrivacy,
  secureStorage: nativeSecureStorage,
  sharing: nativeSharing,
};
