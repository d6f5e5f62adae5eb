import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  type LocationObject,
} from 'expo-location';

import { nativeLocation } from '../nativeLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  hasServicesEnabledAsync: async () => false,
  getForegroundPermissionsAsync: async () => ({ status: 'denied' }),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

describe('nativeLocation', () => {
  it('reports disabled services rather than the denial that they cause', async () => {
    expect(await nativeLocation.getAccess()).toBe('services-off');
  });

  it('falls back to the last known position after 15 s', async () => {
    jest.useFakeTimers({ doNotFake: [] });
    jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));
    jest
      .mocked(getLastKnownPositionAsync)
      .mockResolvedValue({ coords: { latitude: 1, longitude: 2 } } as LocationObject);

    const position = nativeLocation.getPosition();
    jest.advanceTimersByTime(15_000);

    expect(await position).toEqual({ lat: 1, lng: 2 });
  });

  it('resolves with null when both sources fail', async () => {
    jest.mocked(getCurrentPositionAsync).mockRejectedValue(new Error('provider unavailable'));
    jest.mocked(getLastKnownPositionAsync).mockRejectedValue(new Error('provider unavailable'));

    expect(await nativeLocation.getPosition()).toBeNull();
  });
});
