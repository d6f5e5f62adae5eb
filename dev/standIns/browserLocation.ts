import type { Position } from '@emmaus/contracts/geo';

import type { LocationAccess, LocationService } from '@/services/location/location.types';

const ACCESS_KEY = 'standIn/locationAccess';
const POSITION_KEY = 'standIn/position';

/** Among the demo members. */
const MIDTOWN_MANHATTAN: Position = { lat: 40.7484, lng: -73.9857 };

/**
 * Simulates the phone's location. To try another state, set `standIn/locationAccess` in
 * localStorage, or set `standIn/position` to `{"lat":…,"lng":…}` or `null`.
 */
export const browserLocation: LocationService = {
  getAccess: async () => (localStorage.getItem(ACCESS_KEY) ?? 'undetermined') as LocationAccess,

  async requestPermission() {
    if (!localStorage.getItem(ACCESS_KEY)) localStorage.setItem(ACCESS_KEY, 'granted');
  },

  async getPosition() {
    const json = localStorage.getItem(POSITION_KEY);
    return json === null ? MIDTOWN_MANHATTAN : JSON.parse(json);
  },

  async openSettings() {
    localStorage.setItem(ACCESS_KEY, 'granted');
    window.location.reload();
  },
};
