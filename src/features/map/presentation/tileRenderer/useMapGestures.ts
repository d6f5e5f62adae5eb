import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MapViewProps } from '@/services/map/map.types';

import { unprojectPoint } from '../../domain/projection';
import { getWorldPoint, panCamera, zoomCamera, type Camera } from '../../domain/viewport';

const CAMERA_ANIMATION = { duration: 320, easing: Easing.out(Easing.cubic) };
/** With the easing above, a fling over this time starts at the speed of the finger. */
const FLING_SECONDS = CAMERA_ANIMATION.duration / 3 / 1000;
/** Below the touch slop of a scroll view, so that a drag that starts on the map moves the map. */
const PAN_MIN_DISTANCE = 5;
const TAP_MAX_DISTANCE = 12;
const DOUBLE_TAP_MAX_DELAY_MS = 200;

/** `liveCamera` follows the fingers on the UI thread. React learns of it only when a gesture ends. */
export function useMapGestures({
  viewport,
  requestedCamera,
  maxZoom,
  isStatic,
  onCameraChange,
  onPress,
}: MapViewProps) {
  const { size } = viewport;
  const liveCamera = useSharedValue({ ...viewport.camera });

  useEffect(() => {
    liveCamera.set(withTiming({ ...requestedCamera }, CAMERA_ANIMATION));
  }, [liveCamera, requestedCamera]);

  function getLiveViewport() {
    'worklet';
    return { camera: liveCamera.get(), size };
  }

  function settleCamera({ x, y, zoom }: Camera) {
    'worklet';
    liveCamera.set(withTiming({ x, y, zoom }, CAMERA_ANIMATION));
    scheduleOnRN(onCameraChange, { x, y, zoom });
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .enabled(!isStatic)
    .minDistance(PAN_MIN_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      liveCamera.set(panCamera(getLiveViewport(), { x: changeX, y: changeY }));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const flingOffset = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
      settleCamera(panCamera(getLiveViewport(), flingOffset));
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .enabled(!isStatic)
    .onChange(({ scaleChange, focalX, focalY }) => {
      liveCamera.set(
        zoomCamera(getLiveViewport(), Math.log2(scaleChange), { x: focalX, y: focalY }, maxZoom),
      );
    })
    .onEnd(() => {
      settleCamera(liveCamera.get());
    });

  const doubleTap = Gesture.Tap()
    .enabled(!isStatic)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
    .onStart(({ x, y }) => {
      settleCamera(zoomCamera(getLiveViewport(), 1, { x, y }, maxZoom));
    });

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => onPress(unprojectPoint(getWorldPoint(getLiveViewport(), { x, y }))));

  return {
    liveCamera,
    moveGesture: Gesture.Simultaneous(pan, pinch),
    tapGesture: Gesture.Exclusive(doubleTap, tap),
  };
}
