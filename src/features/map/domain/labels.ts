import type { Position } from '@emmaus/contracts/geo';

import { projectPosition, unprojectPoint } from './projection';
import {
  getScreenPoint,
  getWorldPoint,
  type ScreenPoint,
  type Size,
  type Viewport,
} from './viewport';

export interface Town {
  name: string;
  position: Position;
}

export interface TownLabel extends Town, Size {
  key: string;
}

/** A rectangle of the view, given by its center. */
export interface ScreenBox extends ScreenPoint, Size {}

const LABEL_HEIGHT = 16;
/** Slightly above the average of the label font. */
const CHARACTER_WIDTH = 7;
/** Keeps the map sparse, so that pins stand out. */
const LABEL_GAP = 22;
/** A label under a pin moves down or up by this much. */
const PIN_CLEARANCE = 32;

function isOverlapping(first: ScreenBox, second: ScreenBox, gap = 0): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + gap &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + gap
  );
}

function isInside({ x, y, width, height }: ScreenBox, size: Size): boolean {
  return Math.min(x, size.width - x) >= width / 2 && Math.min(y, size.height - y) >= height;
}

/** Labels `towns` in order, and skips each that would be cut off or touch another label, a pin or a control. */
export function selectLabels(
  towns: readonly Town[],
  viewport: Viewport,
  { pinBoxes, controlBoxes }: { pinBoxes: ScreenBox[]; controlBoxes: ScreenBox[] },
): TownLabel[] {
  const labels: TownLabel[] = [];
  const labelBoxes: ScreenBox[] = [];
  for (const { name, position } of towns) {
    const { x, y } = getScreenPoint(viewport, projectPosition(position));
    const size = { width: (name.length + 2) * CHARACTER_WIDTH, height: LABEL_HEIGHT };
    const box = [0, PIN_CLEARANCE, -PIN_CLEARANCE]
      .map((offset) => ({ x, y: y + offset, ...size }))
      .find((candidate) => !pinBoxes.some((pinBox) => isOverlapping(candidate, pinBox)));
    if (
      !box ||
      !isInside(box, viewport.size) ||
      controlBoxes.some((controlBox) => isOverlapping(box, controlBox)) ||
      labelBoxes.some((labelBox) => isOverlapping(box, labelBox, LABEL_GAP))
    ) {
      continue;
    }
    labelBoxes.push(box);
    labels.push({
      key: `${position.lat},${position.lng}`,
      name,
      position: unprojectPoint(getWorldPoint(viewport, box)),
      ...size,
    });
  }
  return labels;
}
