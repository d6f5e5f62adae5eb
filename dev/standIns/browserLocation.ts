import type { LocationService } from '@/services/location/location.types';

export const browserLocation: LocationService = {};
