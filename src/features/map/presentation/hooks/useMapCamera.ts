import { computeDistanceKm, type Position } from '@emmaus/contracts/geo';
import { useState } from 'react';

import { unprojectPoint } from '../../domain/projection';
import type { Camera } from '../../domain/viewport';

/** A form may round the position of a pin to 0.01°. */
const PLACED_PIN_TOLERANCE_KM = 1;

function isSameCamera(first: Camera, second: Camera): boolean {
  return (
    Object.is(first.x, second.x) &&
    Object.is(first.y, second.y) &&
    Object.is(first.zoom, second.zoom)
  );
}

/** Follows `fittedCamera` when its value changes, unless it moved to a pin placed at `pressedPosition`. */
export function useMapCamera(fittedCamera: Camera, pressedPosition: Position | null) {
  const [previousFit, setPreviousFit] = useState(fittedCamera);
  const [camera, setCamera] = useState(fittedCamera);
  const [requestedCamera, setRequestedCamera] = useState(fittedCamera);

  function requestCamera(nextCamera: Camera) {
    setCamera(nextCamera);
    setRequestedCamera({ ...nextCamera });
  }

  if (!isSameCamera(fittedCamera, previousFit)) {
    setPreviousFit(fittedCamera);
    const isPlacedPin =
      pressedPosition !== null &&
      computeDistanceKm(pressedPosition, unprojectPoint(fittedCamera)) < PLACED_PIN_TOLERANCE_KM;
    if (!isPlacedPin) requestCamera(fittedCamera);
  }

  return { camera, requestedCamera, setCamera, requestCamera };
}
