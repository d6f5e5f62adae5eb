import type { AudioService } from './audio/audio.types';
import type { Backend } from './backend';
import type { ClockService } from './clock/clock.types';
import type { DatabaseService } from './database/database.types';
import type { DateTimePickerService } from './dateTimePicker/dateTimePicker.types';
import type { LocationService } from './location/location.types';
import type { MapService } from './map/map.types';
import type { NetworkService } from './network/network.types';
import type { NotificationsService } from './notifications/notifications.types';
import type { PasskeysService } from './passkeys/passkeys.types';
import type { PhotosService } from './photos/photos.types';
import type { ScreenPrivacyService } from './screenPrivacy/screenPrivacy.types';
import type { SecureStorageService } from './secureStorage/secureStorage.types';
import type { SharingService } from './sharing/sharing.types';

/** Everything that differs between the release entry, the dev entry and tests. */
export interface Services {
  backend: Backend;
  operatorEmail: string;
  /** The system text size, where 1 is the default. */
  useFontScale: () => number;
  audio: AudioService;
  clock: ClockService;
  database: DatabaseService;
  dateTimePicker: DateTimePickerService;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  notifications: NotificationsService;
  passkeys: PasskeysService;
  photos: PhotosService;
  screenPrivacy: ScreenPrivacyService;
  secureStorage: SecureStorageService;
  sharing: SharingService;
}
