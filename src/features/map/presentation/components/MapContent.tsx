import type { Position } from '@emmaus/contracts/geo';
import { useState } from 'react';

import { Skeleton } from '@/components/Skeleton';
import { useServices } from '@/services/ServicesContext';

import type { AppMapProps } from './appMap.types';
import { listControlBoxes, MapControls } from './MapControls';
import type { MapPin } from '../../domain/map.types';
import { findRegionCode } from '../../domain/regions';
import { listViewportTiles } from '../../domain/tiles';
import { MAX_ZOOM, type Camera, type Size } from '../../domain/viewport';
import { useFittedCamera } from '../hooks/useFittedCamera';
import { useMapCamera } from '../hooks/useMapCamera';
import { useRegions, useTiles } from '../hooks/useMapData';
import { usePinMarkers } from '../hooks/usePinMarkers';
import { useTownMarkers } from '../hooks/useTownMarkers';

/** Region outlines are simplified, and look crude any closer. */
const REGION_MAX_ZOOM = 6;

type MapContentProps<Pin extends MapPin> = AppMapProps<Pin> & { size: Size };

function FittedMap<Pin extends MapPin>({
  size,
  fittedCamera,
  maxZoom,
  ...props
}: MapContentProps<Pin> & { fittedCamera: Camera; maxZoom: number }) {
  const { circle, regions, onPress, isStatic = false } = props;
  const { MapView } = useServices().map;

  const [pressedPosition, setPressedPosition] = useState<Position | null>(null);
  const { camera, requestedCamera, setCamera, requestCamera } = useMapCamera(
    fittedCamera,
    pressedPosition,
  );
  const viewport = { camera, size };

  const tiles = useTiles(listViewportTiles(viewport));
  const regionShapes = useRegions(regions?.level);
  const pinMarkers = usePinMarkers(props, viewport, requestCamera);
  const townMarkers = useTownMarkers(viewport, {
    isEnabled: !regions,
    pinMarkers,
    controlBoxes: listControlBoxes(size),
  });

  function handlePress(position: Position) {
    if (onPress) setPressedPosition(position);
    onPress?.(position);
    if (regionShapes) regions?.onSelect(findRegionCode(regionShapes, position, camera.zoom));
  }

  if (!tiles || (regions && !regionShapes)) return <Skeleton height={size.height} />;
  return (
    <>
      <MapView
        viewport={viewport}
        requestedCamera={requestedCamera}
        maxZoom={maxZoom}
        isStatic={isStatic}
        tiles={tiles}
        markers={[...townMarkers, ...pinMarkers]}
        circle={circle}
        regionLayer={regions && regionShapes && { ...regions, regions: regionShapes }}
        onCameraChange={setCamera}
        onPress={handlePress}
      />
      <MapControls
        viewport={viewport}
        fittedCamera={fittedCamera}
        maxZoom={maxZoom}
        onCameraRequest={requestCamera}
      />
    </>
  );
}

/** Decides what the map shows, for whichever renderer draws it. */
export function MapContent<Pin extends MapPin>(props: MapContentProps<Pin>) {
  const maxZoom = props.regions ? REGION_MAX_ZOOM : MAX_ZOOM;
  const fittedCamera = useFittedCamera(props, props.size, maxZoom);
  if (!fittedCamera) return <Skeleton height={props.size.height} />;
  return <FittedMap {...props} fittedCamera={fittedCamera} maxZoom={maxZoom} />;
}
