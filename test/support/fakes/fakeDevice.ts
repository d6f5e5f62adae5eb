import { createFakeAudio } from './fakeAudio';
import { createFakeClock } from './fakeClock';
import { createFakeDatabase } from './fakeDatabase';
import { createFakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeLocation } from './fakeLocation';
import { createFakeMap } from './fakeMap';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePasskeys } from './fakePasskeys';
import { createFakePhotos } from './fakePhotos';
import { createFakeScreenPrivacy } from './fakeScreenPrivacy';
import { createFakeSecureStorage } from './fakeSecureStorage';
import { createFakeSharing } from './fakeSharing';

/** The adapters of one phone. They keep their state when the app restarts. */
export function createFakeDevice() {
  return {
    useFontScale: () => 1,
    audio: createFakeAudio(),
    clock: createFakeClock(),
    database: createFakeDatabase(),
    dateTimePicker: createFakeDateTimePicker(),
    location: createFakeLocation(),
    map: createFakeMap(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    passkeys: createFakePasskeys(),
    photos: createFakePhotos(),
    screenPrivacy: createFakeScreenPrivacy(),
    secureStorage: createFakeSecureStorage(),
    sharing: createFakeSharing(),
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
