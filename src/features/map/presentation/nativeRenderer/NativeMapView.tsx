import { useEffect, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import MapView, { Circle } from 'react-native-maps';

import type { MapViewProps } from '@/services/map/map.types';

import {
  computeZoomRange,
  convertToCamera,
  convertToLatLng,
  convertToNativeRegion,
  convertToPosition,
} from './nativeCamera';
import { NativeMarker, NativeRegions, NativeTiles } from './NativeLayers';
import { useTileFiles, type TileFiles } from './useTileFiles';
import { useMapColors } from '../hooks/useMapColors';
import { STROKE_WIDTHS } from '../strokeWidths';

/** react-native-maps has no error event, so a view that never becomes ready counts as failed. */
const READY_TIMEOUT_MS = 10_000;
const ANIMATION_DURATION_MS = 300;

function MapKitView({ tileFiles, ...props }: MapViewProps & { tileFiles: TileFiles }) {
  const { viewport, requestedCamera, maxZoom, isStatic, markers, circle, regionLayer } = props;
  const { size } = viewport;
  const { circleFill, circleStroke } = useMapColors();
  const { showBoundary } = useErrorBoundary();
  const mapRef = useRef<MapView>(null);
  const appliedCameraRef = useRef(requestedCamera);
  const [initialRegion] = useState(() => convertToNativeRegion(viewport));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(
      () => showBoundary(new Error(`onMapReady did not fire within ${READY_TIMEOUT_MS} ms`)),
      READY_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isReady, showBoundary]);

  useEffect(() => {
    if (!isReady || appliedCameraRef.current === requestedCamera) return;
    appliedCameraRef.current = requestedCamera;
    mapRef.current?.animateToRegion(
      convertToNativeRegion({ camera: requestedCamera, size }),
      ANIMATION_DURATION_MS,
    );
  }, [isReady, requestedCamera, size]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      cameraZoomRange={computeZoomRange({ camera: requestedCamera, size }, maxZoom)}
      userInterfaceStyle={tileFiles.scheme}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      showsUserLocation={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => {
        // A view with no size has an empty region, whose zoom is infinite.
        if (region.longitudeDelta > 0) props.onCameraChange(convertToCamera(region, size));
      }}
      onPress={({ nativeEvent }) => props.onPress(convertToPosition(nativeEvent.coordinate))}
    >
      <NativeTiles {...tileFiles} />
      {regionLayer && <NativeRegions {...regionLayer} />}
      {circle && (
        <Circle
          center={convertToLatLng(circle.center)}
          radius={circle.radiusKm * 1000}
          fillColor={circleFill}
          strokeColor={circleStroke}
          strokeWidth={STROKE_WIDTHS.circle}
        />
      )}
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}

/** Draws the bundled tiles in MapKit, in place of Apple's map. For iOS only. */
export function NativeMapView(props: MapViewProps) {
  const tileFiles = useTileFiles(props.tiles);
  return tileFiles && <MapKitView key={tileFiles.scheme} {...props} tileFiles={tileFiles} />;
}
