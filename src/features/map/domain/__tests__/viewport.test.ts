import { projectPosition } from '../projection';
import { fitCamera, getScreenPoint, getWorldPoint, panCamera, zoomCamera } from '../viewport';

const size = { width: 512, height: 256 };
const viewport = { camera: { x: 0.5, y: 0.5, zoom: 4 }, size };
const padding = { width: 40, height: 20 };

describe('panCamera', () => {
  it('moves the camera against the drag', () => {
    expect(panCamera(viewport, { x: 1024, y: -512 })).toEqual({ x: 0.25, y: 0.625, zoom: 4 });
  });

  it('stops at the edge of the world', () => {
    const camera = panCamera(viewport, { x: 10_000, y: 10_000 });
    expect(getScreenPoint({ camera, size }, { x: 0, y: 0 })).toEqual({ x: 0, y: 0 });
  });
});

describe('zoomCamera', () => {
  const anchor = { x: 64, y: 32 };

  it('keeps the point under the anchor fixed', () => {
    const camera = zoomCamera(viewport, 2, anchor, 13);
    expect(getWorldPoint({ camera, size }, anchor)).toEqual(getWorldPoint(viewport, anchor));
  });

  it('does not drift at the maximum zoom', () => {
    expect(zoomCamera(viewport, 2, anchor, 4)).toEqual(viewport.camera);
  });

  it('stops where the world fills the view', () => {
    expect(zoomCamera(viewport, -10, anchor, 13).zoom).toBe(1);
  });
});

describe('fitCamera', () => {
  it('leaves the padding beside wide bounds', () => {
    const camera = fitCamera([-120, 35, -70, 40], size, padding, 13);
    const westEdge = getScreenPoint({ camera, size }, projectPosition({ lat: 35, lng: -120 }));
    expect(westEdge.x).toBeCloseTo(40);
  });

  it('uses the maximum zoom for a single position', () => {
    expect(fitCamera([2, 48, 2, 48], size, padding, 11).zoom).toBe(11);
  });

  it('stays inside the world for a position at the pole', () => {
    const camera = fitCamera([180, 90, 180, 90], size, padding, 11);
    expect(getScreenPoint({ camera, size }, { x: 1, y: 0 })).toEqual({ x: 512, y: 0 });
  });
});
