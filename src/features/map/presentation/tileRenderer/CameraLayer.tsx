import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getWorldSize, type Camera, type Viewport } from '../../domain/viewport';

/** Mid-range, so that neither transform has an extreme scale. */
const REFERENCE_CAMERA: Camera = { x: 0.5, y: 0.5, zoom: 6 };

/** Makes content that was laid out for `source` appear as `target` sees it. */
function createCameraTransform(source: Camera, target: Camera) {
  'worklet';
  const worldSize = getWorldSize(target.zoom);
  return [
    { translateX: (source.x - target.x) * worldSize },
    { translateY: (source.y - target.y) * worldSize },
    { scale: 2 ** (target.zoom - source.zoom) },
  ];
}

interface CameraLayerProps {
  viewport: Viewport;
  liveCamera: SharedValue<Camera>;
  /** Laid out for `viewport`. */
  children: ReactNode;
}

/**
 * Moves its children with `liveCamera`. One transform from `viewport` to `liveCamera` would change a
 * frame later than the children, and the map would jump after each gesture. So the inner transform
 * depends only on React's state, and the outer one only on the UI thread's.
 */
export function CameraLayer({ viewport, liveCamera, children }: CameraLayerProps) {
  const liveStyle = useAnimatedStyle(() => ({
    transform: createCameraTransform(REFERENCE_CAMERA, liveCamera.get()),
  }));
  return (
    <Animated.View style={[styles.layer, liveStyle]}>
      <View
        style={[
          styles.layer,
          { transform: createCameraTransform(viewport.camera, REFERENCE_CAMERA) },
        ]}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'none' },
});
