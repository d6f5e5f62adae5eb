import { geoEquirectangular, geoStream } from 'd3-geo';
import type { Geometry, Position as Coordinates } from 'geojson';

type Ring = Coordinates[];

const degreeProjection = geoEquirectangular()
  .scale(180 / Math.PI)
  .translate([0, 0])
  .reflectY(true)
  .precision(0);

function crossesAntimeridian(ring: Ring): boolean {
  return ring.some(([lng = 0], index) => Math.abs(lng - (ring[index - 1]?.[0] ?? lng)) > 180);
}

/** A d3 projection cuts what passes through it at the antimeridian. */
function splitPolygon(coordinates: Ring[]): Ring[][] {
  const rings: Ring[] = [];
  let ring: Ring = [];
  geoStream(
    { type: 'Polygon', coordinates },
    degreeProjection.stream({
      polygonStart() {},
      polygonEnd() {},
      lineStart: () => (ring = []),
      point: (lng, lat) => ring.push([lng, lat]),
      lineEnd: () => rings.push([...ring, ...ring.slice(0, 1)]),
    }),
  );
  return rings.map((part) => [part]);
}

/** The polygons of `geometry`, split so that none crosses the antimeridian. */
export function listPlanarPolygons(geometry: Geometry): Ring[][] {
  if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') {
    throw new TypeError(`geometry must be a Polygon or a MultiPolygon; received ${geometry.type}`);
  }
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.flatMap((rings) =>
    rings.some(crossesAntimeridian) ? splitPolygon(rings) : [rings],
  );
}
