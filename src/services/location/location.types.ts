import type { Position } from '@emmaus/contracts/geo';

/** The app's permission, unless location is turned off for the whole phone. */
export type LocationAccess = 'undetermined' | 'granted' | 'denied' | 'services-off';

export interface LocationService {
  /** Never prompts. */
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<void>;
  /** A coarse position, or `null` if none arrives in time. Never prompts and never rejects. */
  getPosition(): Promise<Position | null>;
  /** Opens the system screen on which `access` can be changed. */
  openSettings(access: LocationAccess): Promise<void>;
}
