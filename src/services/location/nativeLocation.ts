import { MINUTE_MS, SECOND_MS } from '@emmaus/contracts/time';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking, Platform } from 'react-native';

import { rejectOnTimeout } from '@/core/domain/timeout';

import type { LocationService } from './location.types';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;
const LAST_KNOWN_POSITION_MAX_AGE_MS = 15 * MINUTE_MS;

/** app.config.ts restricts the permission to coarse accuracy and to the foreground. */
export const nativeLocation: LocationService = {
  async getAccess() {
    // Checked first, because iOS reports every permission as denied while services are off.
    if (!(await hasServicesEnabledAsync())) return 'services-off';
    return (await getForegroundPermissionsAsync()).status;
  },

  async requestPermission() {
    await requestForegroundPermissionsAsync();
  },

  async getPosition() {
    // getCurrentPositionAsync has no timeout of its own, and can stay pending indefinitely.
    const location = await rejectOnTimeout(
      getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }),
      POSITION_TIMEOUT_MS,
    )
      .catch(() => getLastKnownPositionAsync({ maxAge: LAST_KNOWN_POSITION_MAX_AGE_MS }))
      .catch(() => null);
    return location && { lat: location.coords.latitude, lng: location.coords.longitude };
  },

  openSettings(access) {
    // iOS has no public link to Location Services.
    return access === 'services-off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  },
};
