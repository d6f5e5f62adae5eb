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

export interface TownLabel extends Town {
  key: string;
  size: Size;
}

/** A rectangle of the view, given by its center. */
export interface ScreenBox extends ScreenPoint, Size {}

const LABEL_HEIGHT = 16;
/** Slightly above the average of the label font. */
const CHARACTER_WIDTH = 7;
/** Keeps the map sparse, so that pins stand out. */
const LABEL_GAP = 16;
/** How far a label's edge moves from its town to clear a pin there. */
const PIN_CLEARANCE = 24;

type Direction = [x: number, y: number];

const VERTICAL_DIRECTIONS: Direction[] = [
  [0, 1],
  [0, -1],
];
/** These move a label far from its town, so only the largest town, which must be named, uses them. */
const SIDEWAYS_DIRECTIONS: Direction[] = [
  [-1, 0],
  [1, 0],
  [-0.6, 0.8],
  [0.6, 0.8],
  [-0.6, -0.8],
  [0.6, -0.8],
];

function isOverlapping(first: ScreenBox, second: ScreenBox, gap = 0): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + gap &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + gap
  );
}

function isInside({ x, y, width, height }: ScreenBox, size: Size): boolean {
  return Math.min(x, size.width - x) >= width / 2 && Math.min(y, size.height - y) >= height;
}

function listPlacements({ x, y, width, height }: ScreenBox, directions: Direction[]): ScreenBox[] {
  return directions.map(([directionX, directionY]) => ({
    x: x + directionX * (width / 2 + PIN_CLEARANCE),
    y: y + directionY * (height / 2 + PIN_CLEARANCE),
    width,
    height,
  }));
}

/**
 * Labels `towns` in order. A label moves aside for a pin, and is dropped if it would be cut off,
 * lie under a control or crowd an earlier label.
 */
export function selectLabels(
  towns: readonly Town[],
  viewport: Viewport,
  { pinBoxes, controlBoxes }: { pinBoxes: ScreenBox[]; controlBoxes: ScreenBox[] },
): TownLabel[] {
  const labels: TownLabel[] = [];
  const labelBoxes: ScreenBox[] = [];
  const isUnderPin = (box: ScreenBox) => pinBoxes.some((pinBox) => isOverlapping(box, pinBox));
  const isFree = (box: ScreenBox) =>
    isInside(box, viewport.size) &&
    !isUnderPin(box) &&
    !controlBoxes.some((controlBox) => isOverlapping(box, controlBox)) &&
    !labelBoxes.some((labelBox) => isOverlapping(box, labelBox, LABEL_GAP));

  for (const [index, { name, position }] of towns.entries()) {
    const size = { width: (name.length + 2) * CHARACTER_WIDTH, height: LABEL_HEIGHT };
    const centeredBox = { ...getScreenPoint(viewport, projectPosition(position)), ...size };
    const directions = [...VERTICAL_DIRECTIONS, ...(index === 0 ? SIDEWAYS_DIRECTIONS : [])];
    const placements = isUnderPin(centeredBox)
      ? listPlacements(centeredBox, directions)
      : [centeredBox];
    const box = placements.find(isFree);
    if (!box) continue;
    labelBoxes.push(box);
    labels.push({
      key: `${position.lat},${position.lng}`,
      name,
      position: unprojectPoint(getWorldPoint(viewport, box)),
      size,
    });
  }
  return labels;
}
