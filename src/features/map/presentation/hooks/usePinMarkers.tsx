import { useMemo } from 'react';

import type { MapMarker } from '@/services/map/map.types';

import { createPinClusterer, type PinCluster } from '../../domain/clusters';
import type { MapPin } from '../../domain/map.types';
import { projectPosition } from '../../domain/projection';
import { clampCamera, MAX_ZOOM, type Camera, type Viewport } from '../../domain/viewport';
import type { PinProps } from '../components/appMap.types';
import { ClusterCount, PinFrame, PIN_FRAME_SIZE } from '../components/PinFrame';
import { PinIcon } from '../components/PinIcon';

export function usePinMarkers<Pin extends MapPin>(
  { pins, renderPin, hasApproximatePins = false, onPinPress, onClusterPress }: PinProps<Pin>,
  viewport: Viewport,
  requestCamera: (camera: Camera) => void,
): MapMarker[] {
  const clusterPins = useMemo(() => createPinClusterer(pins ?? []), [pins]);
  const visible = clusterPins(viewport);

  function openCluster(cluster: PinCluster<Pin>) {
    const camera = { ...projectPosition(cluster.position), zoom: cluster.getExpansionZoom() };
    if (camera.zoom > MAX_ZOOM && onClusterPress) onClusterPress(cluster.listPins());
    else requestCamera(clampCamera({ camera, size: viewport.size }, MAX_ZOOM));
  }

  const pinMarkers = visible.pins.map((pin) => ({
    key: `pin-${pin.id}`,
    position: pin.position,
    size: PIN_FRAME_SIZE,
    element: (
      <PinFrame hasHalo={hasApproximatePins}>{renderPin ? renderPin(pin) : <PinIcon />}</PinFrame>
    ),
    label: pin.label,
    onPress: onPinPress && (() => onPinPress(pin)),
  }));
  const clusterMarkers = visible.clusters.map((cluster) => ({
    key: `cluster-${cluster.key}`,
    position: cluster.position,
    size: PIN_FRAME_SIZE,
    element: (
      <PinFrame hasHalo={hasApproximatePins}>
        <ClusterCount pinCount={cluster.pinCount} />
      </PinFrame>
    ),
    label: `${cluster.pinCount} pins close together`,
    onPress: () => openCluster(cluster),
  }));
  return [...pinMarkers, ...clusterMarkers];
}
