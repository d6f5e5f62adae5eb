import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { MapViewProps } from '@/services/map/map.types';

import { CameraLayer } from './CameraLayer';
import { ShapeLayer } from './ShapeLayer';
import { TileImage } from './TileImage';
import { TileMarker } from './TileMarker';
import { useMapGestures } from './useMapGestures';
import { getTileId } from '../../domain/assetFormat';
import { useMapColors } from '../hooks/useMapColors';

/** Draws the map with images, SVG and gestures, and so needs no map SDK. */
export function TileMapView(props: MapViewProps) {
  const { viewport, tiles, markers, circle, regionLayer } = props;
  const { land } = useMapColors();
  const { liveCamera, moveGesture, tapGesture } = useMapGestures(props);

  return (
    <GestureDetector gesture={moveGesture}>
      <View style={[styles.fill, { backgroundColor: land }]}>
        {/* Markers are outside this detector, so that a press on a pin is not also a press on the map. */}
        <GestureDetector gesture={tapGesture}>
          <View collapsable={false} style={styles.fill}>
            <CameraLayer viewport={viewport} liveCamera={liveCamera}>
              {tiles.map((tile) => (
                <TileImage key={getTileId(tile)} tile={tile} viewport={viewport} />
              ))}
              {(circle || regionLayer) && (
                <ShapeLayer viewport={viewport} circle={circle} regionLayer={regionLayer} />
              )}
            </CameraLayer>
          </View>
        </GestureDetector>
        {markers.map((marker) => (
          <TileMarker
            key={marker.key}
            marker={marker}
            mapSize={viewport.size}
            liveCamera={liveCamera}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
