import { createPinClusterer } from '../clusters';
import { unprojectPoint } from '../projection';
import { getWorldPoint, type Viewport } from '../viewport';

function createViewport(zoom: number): Viewport {
  return { camera: { x: 0.3, y: 0.4, zoom }, size: { width: 350, height: 250 } };
}

function createPins(viewport: Viewport, screenXs: number[]) {
  return screenXs.map((x, index) => ({
    id: String(index),
    label: `Pin ${index}`,
    position: unprojectPoint(getWorldPoint(viewport, { x, y: 125 })),
  }));
}

describe.each([8, 8.4, 8.85])('createPinClusterer at zoom %d', (zoom) => {
  const viewport = createViewport(zoom);

  it('merges pins 30 pt apart', () => {
    const pins = createPins(viewport, [160, 190]);
    expect(createPinClusterer(pins)(viewport)).toMatchObject({
      pins: [],
      clusters: [{ pinCount: 2 }],
    });
  });

  it('keeps pins 50 pt apart separate', () => {
    const pins = createPins(viewport, [150, 200]);
    expect(createPinClusterer(pins)(viewport)).toEqual({ pins, clusters: [] });
  });

  it('omits a pin far outside the view', () => {
    const pins = createPins(viewport, [150, 900]);
    expect(createPinClusterer(pins)(viewport).pins).toEqual([pins[0]]);
  });

  it('splits a cluster at its expansion zoom', () => {
    const pins = createPins(viewport, [172, 178]);
    const clusterPins = createPinClusterer(pins);
    const expansionZoom = clusterPins(viewport).clusters[0]!.getExpansionZoom();

    expect(clusterPins(createViewport(expansionZoom)).pins).toEqual(pins);
  });
});
