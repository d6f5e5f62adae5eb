import { selectLabels, type ScreenBox } from '../labels';
import { projectPosition, unprojectPoint } from '../projection';
import { getScreenPoint, getWorldPoint } from '../viewport';

const viewport = { camera: { x: 0.3, y: 0.4, zoom: 9 }, size: { width: 350, height: 250 } };

type ScreenPoints = Record<string, [x: number, y: number]>;

function createBox(x: number, y: number): ScreenBox {
  return { x, y, width: 36, height: 36 };
}

function placeLabels(
  townPoints: ScreenPoints,
  obstacles: { pinBoxes?: ScreenBox[]; controlBoxes?: ScreenBox[] } = {},
): ScreenPoints {
  const towns = Object.entries(townPoints).map(([name, [x, y]]) => ({
    name,
    position: unprojectPoint(getWorldPoint(viewport, { x, y })),
  }));
  const labels = selectLabels(towns, viewport, { pinBoxes: [], controlBoxes: [], ...obstacles });
  return Object.fromEntries(
    labels.map(({ name, position }) => {
      const { x, y } = getScreenPoint(viewport, projectPosition(position));
      return [name, [Math.round(x), Math.round(y)]];
    }),
  );
}

describe('selectLabels', () => {
  it('drops the later of two crowded labels', () => {
    expect(placeLabels({ City: [100, 100], Suburb: [120, 110], Village: [250, 200] })).toEqual({
      City: [100, 100],
      Village: [250, 200],
    });
  });

  it('drops a label that the edge would cut off', () => {
    expect(placeLabels({ City: [5, 100] })).toEqual({});
  });

  it('drops a label under a control', () => {
    expect(placeLabels({ City: [100, 100] }, { controlBoxes: [createBox(100, 100)] })).toEqual({});
  });

  it('moves a label below a pin on its town', () => {
    expect(placeLabels({ City: [100, 100] }, { pinBoxes: [createBox(100, 100)] })).toEqual({
      City: [100, 132],
    });
  });

  it('moves the first label beside a column of pins', () => {
    const pinBoxes = [60, 100, 140].map((y) => createBox(100, y));
    expect(placeLabels({ City: [100, 100] }, { pinBoxes })).toEqual({ City: [55, 100] });
  });
});
