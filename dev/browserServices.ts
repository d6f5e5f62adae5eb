import { browserLocalPersistence } from 'firebase/auth';

import { systemClock } from '@/services/clock/systemClock';
import type { Services } from '@/services/services.types';

import { createEmulatorBackend } from './emulatorBackend';
import { getPorts } from './ports';
import { browserAudio } from './standIns/browserAudio';
import { browserDatabase } from './standIns/browserDatabase';
import { browserDateTimePicker } from './standIns/browserDateTimePicker';
import { browserLocation } from './standIns/browserLocation';
import { browserMap } from './standIns/browserMap';
import { browserNetwork } from './standIns/browserNetwork';
import { browserNotifications } from './standIns/browserNotifications';
import { browserPasskeys } from './standIns/browserPasskeys';
import { browserPhotos } from './standIns/browserPhotos';
import { browserScreenPrivacy } from './standIns/browserScreenPrivacy';
import { browserSecureStorage } from './standIns/browserSecureStorage';
import { browserSharing } from './standIns/browserSharing';

export function createBrowserServices(): Services {
  return {
    backend: createEmulatorBackend({
      host: window.location.hostname,
      ports: getPorts(Number(window.location.port)),
      persistence: browserLocalPersistence,
    }),
    operatorEmail: 'operator@example.org',
    // A browser has no system text size; the screenshot script sets this key.
    useFontScale: () => Number(localStorage.getItem('standIn/fontScale') ?? 1),
    clock: systemClock,
    audio: browserAudio,
    database: browserDatabase,
    dateTimePicker: browserDateTimePicker,
    location: browserLocation,
    map: browserMap,
    network: browserNetwork,
    notifications: browserNotifications,
    passkeys: browserPasskeys,
    photos: browserPhotos,
    screenPrivacy: browserScreenPrivacy,
    secureStorage: browserSecureStorage,
    sharing: browserSharing,
  };
}
