import type { LocationAccess } from '@/services/location/location.types';

/** Why a request gave no position, by the access that the app had afterwards. */
export const NO_POSITION_MESSAGES: Record<LocationAccess, string> = {
  undetermined: 'Allow location to use this.',
  denied: 'Allow location for Emmaus in your phone’s settings.',
  'services-off': 'Turn on location in your phone’s settings.',
  granted: 'We couldn’t find your position. Please try again.',
};
