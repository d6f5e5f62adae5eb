import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Touchable } from '@/components/Touchable';
import type { MapMarker } from '@/services/map/map.types';

import { projectPosition } from '../../domain/projection';
import { getScreenPoint, type Camera, type Size } from '../../domain/viewport';

interface TileMarkerProps {
  marker: MapMarker;
  mapSize: Size;
  liveCamera: SharedValue<Camera>;
}

export function TileMarker({ marker, mapSize, liveCamera }: TileMarkerProps) {
  const { size, element, label, onPress } = marker;
  const point = projectPosition(marker.position);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getScreenPoint({ camera: liveCamera.get(), size: mapSize }, point);
    return { transform: [{ translateX: x - size.width / 2 }, { translateY: y - size.height / 2 }] };
  });

  return (
    <Animated.View style={[styles.marker, size, !onPress && styles.inert, positionStyle]}>
      {onPress ? (
        <Touchable label={label ?? null} onPress={() => onPress()}>
          {element}
        </Touchable>
      ) : (
        <View accessible={!!label} role="img" aria-label={label} aria-hidden={!label}>
          {element}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, left: 0 },
  inert: { pointerEvents: 'none' },
});
