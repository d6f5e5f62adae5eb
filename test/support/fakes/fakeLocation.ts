import type { Position } from '@emmaus/contracts/geo';

import type { LocationAccess, LocationService } from '@/services/location/location.types';

export function createFakeLocation() {
  let access: LocationAccess = 'undetermined';
  let promptAnswer: LocationAccess = 'granted';
  let position: Position | null = { lat: 40.75, lng: -73.99 };

  const location = {
    getAccess: async () => access,
    requestPermission: jest.fn(async () => {
      if (access === 'undetermined') access = promptAnswer;
    }),
    getPosition: jest.fn(async () => (access === 'granted' ? position : null)),
    openSettings: jest.fn(async (_access: LocationAccess) => {}),
  } satisfies LocationService;

  return {
    ...location,
    /** A change in the system settings. The app notices it on returning to the foreground. */
    setAccess(nextAccess: LocationAccess) {
      access = nextAccess;
    },
    setPromptAnswer(answer: 'granted' | 'denied') {
      promptAnswer = answer;
    },
    /** With `null`, no position arrives in time. */
    setPosition(nextPosition: Position | null) {
      position = nextPosition;
    },
  };
}
