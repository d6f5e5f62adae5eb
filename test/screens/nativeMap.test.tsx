import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { readTiles } from '@/features/map/data/tile.repository';
import { NativeMapView } from '@/features/map/presentation/nativeRenderer/NativeMapView';
import { TileMapView } from '@/features/map/presentation/tileRenderer/TileMapView';
import { nativeMap } from '@/services/map/nativeMap';

import { createFakeDatabase } from '../support/fakes/fakeDatabase';
import { press } from '../support/interactions';
import { createPin, renderMap, type TestMapProps } from '../support/renderMap';

const mockAnimateToRegion = jest.fn();

// These tests show what react-native-maps is given. They cannot show what MapKit draws.
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement('MapView', props);
  }
  return {
    __esModule: true,
    default: MapView,
    UrlTile: 'UrlTile',
    Marker: 'Marker',
    Polygon: 'Polygon',
    Circle: 'Circle',
  };
});

const database = createFakeDatabase();
const midtownPin = createPin('Midtown', 40.75, -73.99);
const staleFile = new File(Paths.cache, 'map-tiles/light/12/0/0');

function listElements(type: string) {
  return screen.root.findAll((element) => String(element.type) === type);
}

const getMapView = () => listElements('MapView')[0]!;
const listTileProps = () => listElements('UrlTile').map(({ props }) => props);

async function mountMap(props: TestMapProps) {
  const map = renderMap({ database, map: { MapView: NativeMapView } }, props);
  await waitFor(() => expect(listElements('MapView').length).toBe(1));
  return map;
}

async function openMap(props: TestMapProps = { pins: [midtownPin] }) {
  const map = await mountMap(props);
  fireEvent(getMapView(), 'mapReady');
  return map;
}

beforeAll(() => staleFile.create({ intermediates: true }));

it('uses react-native-maps only on iOS', () => {
  expect(nativeMap.MapView).toBe(Platform.OS === 'ios' ? NativeMapView : TileMapView);
});

describe('tiles', () => {
  it('replaces the Apple map with an offline layer', async () => {
    await openMap();
    expect(listTileProps()[0]).toEqual({
      shouldReplaceMapContent: true,
      offlineMode: true,
      tileCachePath: '/mock/cache/map-tiles/light',
      urlTemplate: 'file:///mock/cache/map-tiles/light/{z}/{x}/{y}',
      tileSize: 512,
      maximumNativeZ: 3,
    });
  });

  it('writes every tile of the base zoom before the view mounts', async () => {
    await mountMap({});
    const columns = new Directory(Paths.cache, 'map-tiles/light/3').list() as Directory[];
    expect(columns.flatMap((column) => column.list())).toHaveLength(64);
  });

  it('writes a visible tile to z/x/y with no extension', async () => {
    await openMap();
    const [expectedTile] = await readTiles(database, [{ z: 12, x: 1206, y: 1539 }], 'light');
    expect(await new File(Paths.cache, 'map-tiles/light/12/1206/1539').bytes()).toEqual(
      expectedTile?.png,
    );
  });

  it('deletes the files of an earlier launch', async () => {
    await openMap();
    expect(staleFile.exists).toBe(false);
  });

  it('reloads only the detail layer for a new area', async () => {
    await openMap();
    const [baseProps, detailProps] = listTileProps();

    fireEvent(getMapView(), 'regionChangeComplete', {
      latitude: -8.05,
      longitude: -34.9,
      latitudeDelta: 0.1,
      longitudeDelta: 0.14,
    });

    await waitFor(() => expect(listTileProps()[1]?.urlTemplate).not.toBe(detailProps?.urlTemplate));
    expect(listTileProps()).toEqual([
      baseProps,
      expect.objectContaining({ offlineMode: true, maximumNativeZ: 10 }),
    ]);
  });

  it('switches directory with the theme', async () => {
    const { setProps } = await openMap();
    setProps({ pins: [midtownPin], scheme: 'dark' });
    await waitFor(() =>
      expect(listTileProps()[0]?.tileCachePath).toBe('/mock/cache/map-tiles/dark'),
    );
  });
});

describe('the view', () => {
  it('animates to half the span on "Zoom in"', async () => {
    await openMap();
    fireEvent(getMapView(), 'regionChangeComplete', {
      latitude: 10,
      longitude: 20,
      latitudeDelta: 3,
      longitudeDelta: 4,
    });

    await press('Zoom in');

    expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({
      latitude: expect.closeTo(10),
      longitude: expect.closeTo(20),
      longitudeDelta: expect.closeTo(2),
    });
  });

  it('gives the radius of the circle in meters', async () => {
    await openMap({ circle: { center: midtownPin.position, radiusKm: 25 } });
    expect(listElements('Circle')[0]?.props).toMatchObject({
      center: { latitude: 40.75, longitude: -73.99 },
      radius: 25_000,
    });
  });

  it('reports a press on a marker', async () => {
    const onPinPress = jest.fn();
    await openMap({ pins: [midtownPin], onPinPress });
    fireEvent.press(screen.getByRole('button', { name: 'Midtown' }));
    expect(onPinPress).toHaveBeenCalledWith(midtownPin);
  });

  it('selects only Lesotho for a press inside the hole in South Africa', async () => {
    const onSelect = jest.fn();
    await openMap({
      regions: { level: 'country', getFill: () => 'red', selectedCode: null, onSelect },
    });
    fireEvent.press(getMapView(), {
      nativeEvent: { coordinate: { latitude: -29.5, longitude: 28.2 } },
    });
    expect(onSelect.mock.calls).toEqual([['LS']]);
  });

  it('fills the polygons of a region', async () => {
    const getFill = (code: string) => (code === 'US-CO' ? 'red' : 'gray');
    await openMap({
      regions: { level: 'us_state', getFill, selectedCode: null, onSelect: jest.fn() },
    });
    expect(screen.getByTestId('region-US-CO')).toHaveProp('fillColor', 'red');
  });

  it('shows "Map unavailable" when it is not ready after 10 s', async () => {
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.useFakeTimers({ doNotFake: [] });
    await mountMap({});

    act(() => jest.advanceTimersByTime(10_000));

    expect(screen.getByText('Map unavailable')).toBeVisible();
    jest.useRealTimers();
    consoleError.mockRestore();
  });
});
