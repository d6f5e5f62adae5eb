import 'react-native-gesture-handler/jestSetup';

import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Circle } from 'react-native-svg';

import { createFakeDevice } from '../support/fakes/fakeDevice';
import { press } from '../support/interactions';
import { createPin, MAP_SIZE, renderMap, type TestMapProps } from '../support/renderMap';

const OMAHA = { lat: 41.26, lng: -95.94 };
const circle = { center: OMAHA, radiusKm: 5 };
/** Half of the map's height, less its padding. */
const FITTED_RADIUS_PT = 111;

async function openMap(props: TestMapProps) {
  const device = createFakeDevice();
  const { setProps } = renderMap(device, props);
  await screen.findByRole('button', { name: 'Zoom in' });
  return { device, setProps };
}

function getCircleRadius(): number {
  return Math.round(screen.UNSAFE_getAllByType(Circle)[0]!.props.r);
}

function fireGesture(testId: string, events: object[]) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

describe('the map', () => {
  it('names the town in a 5 km view', async () => {
    await openMap({ circle });
    expect(await screen.findByText('Omaha', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('credits its data', async () => {
    await openMap({});
    expect(screen.getByText('© OpenStreetMap, GeoNames')).toBeVisible();
  });

  it('reports the position of a tap', async () => {
    const onPress = jest.fn();
    await openMap({ circle, onPress });

    await fireGesture('map-tap', [
      { state: State.ACTIVE, x: MAP_SIZE.width / 2, y: MAP_SIZE.height / 2 },
    ]);

    expect(onPress).toHaveBeenCalledWith({
      lat: expect.closeTo(OMAHA.lat),
      lng: expect.closeTo(OMAHA.lng),
    });
  });
});

describe('the camera', () => {
  it('shows the surrounding towns of a single pin where tiles are coarse', async () => {
    await openMap({ pins: [createPin('Pin in Williamsburg', 37.27, -76.71)] });
    expect(await screen.findByText('Surry', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('doubles the scale on "Zoom in"', async () => {
    await openMap({ circle });
    await press('Zoom in');
    expect(getCircleRadius()).toBe(2 * FITTED_RADIUS_PT);
  });

  it('follows a pinch', async () => {
    await openMap({ circle });
    await fireGesture('map-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 3 }, { scale: 3 }]);
    expect(getCircleRadius()).toBe(3 * FITTED_RADIUS_PT);
  });

  it('shows the pins that a drag brings into view', async () => {
    await openMap({ circle, pins: [createPin('Western pin', 41.26, -96.3)] });
    expect(screen.queryByLabelText('Western pin')).toBeNull();

    await fireGesture(
      'map-pan',
      [0, 0, 600, 600].map((translationX) => ({ translationX, velocityX: 0 })),
    );

    expect(screen.getByLabelText('Western pin')).toBeOnTheScreen();
  });

  it('returns to the fit on "Recenter the map"', async () => {
    await openMap({ circle });
    await press('Zoom out');
    await press('Recenter the map');
    expect(getCircleRadius()).toBe(FITTED_RADIUS_PT);
  });

  it('fits a new radius, also after a press at the center', async () => {
    const { device, setProps } = await openMap({ circle });
    await act(() => device.map.pressAt(OMAHA));
    setProps({ circle: { center: OMAHA, radiusKm: 100 } });
    expect(getCircleRadius()).toBe(FITTED_RADIUS_PT);
  });

  it('keeps the chosen zoom when equal props are rendered again', async () => {
    const { setProps } = await openMap({ circle });
    await press('Zoom in');
    setProps({ circle: { ...circle } });
    expect(getCircleRadius()).toBe(2 * FITTED_RADIUS_PT);
  });

  it('stays on the whole world when a pin is placed by a press', async () => {
    const onPress = jest.fn();
    const { device, setProps } = await openMap({ onPress });

    await act(() => device.map.pressAt(OMAHA));
    setProps({ onPress, pins: [createPin('Placed pin', OMAHA.lat, OMAHA.lng)] });

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  });
});

describe('pins', () => {
  const pins = [
    createPin('Midtown', 40.75, -73.99),
    createPin('Harlem', 40.81, -73.95),
    createPin('Hollywood', 34.1, -118.33),
  ];

  it('reports the pressed pin', async () => {
    const onPinPress = jest.fn();
    await openMap({ pins, onPinPress });
    await press('Hollywood');
    expect(onPinPress).toHaveBeenCalledWith(pins[2]);
  });

  it('zooms into a cluster until its pins separate', async () => {
    await openMap({ pins });
    await press('2 pins close together');
    expect(screen.getAllByLabelText(/Midtown|Harlem/)).toHaveLength(2);
  });

  it('reports the pins of a cluster that no zoom separates', async () => {
    const onClusterPress = jest.fn();
    const coincidentPins = [createPin('Ana', 40.75, -73.99), createPin('Joy', 40.75, -73.99)];
    await openMap({ pins: coincidentPins, onClusterPress });
    await press('2 pins close together');
    expect(onClusterPress).toHaveBeenCalledWith(coincidentPins);
  });
});

describe.each(['database', 'map'] as const)('a failure of the %s service', (serviceName) => {
  function openFailingMap() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const device = createFakeDevice();
    device[serviceName].setAvailable(false);
    renderMap(device, { circle });
    return device;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('shows "Map unavailable"', async () => {
    openFailingMap();
    expect(await screen.findByText('Map unavailable')).toBeVisible();
  });

  it('ends on "Try again" once the service works', async () => {
    const device = openFailingMap();
    await screen.findByText('Map unavailable');

    device[serviceName].setAvailable(true);
    await press('Try again');

    expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeVisible();
  });
});
