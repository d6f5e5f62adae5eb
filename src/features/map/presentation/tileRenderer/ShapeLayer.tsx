import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { MapViewProps, RegionLayer } from '@/services/map/map.types';
import { useTheme } from '@/theme';

import type { MapCircle } from '../../domain/map.types';
import { computeWorldUnitKm, projectPosition } from '../../domain/projection';
import type { Region, Ring } from '../../domain/regions';
import { getScreenPoint, getWorldSize, OVERSCAN, type Viewport } from '../../domain/viewport';
import { useMapColors } from '../hooks/useMapColors';
import { STROKE_WIDTHS } from '../strokeWidths';

/** Paths are built once for a world of this size, and a group transform fits them to the viewport. */
const PATH_WORLD_SIZE = 4096;

function createRingPath(ring: Ring): string {
  const points = ring.map(([lng, lat]) => {
    const { x, y } = projectPosition({ lat, lng });
    return `${(x * PATH_WORLD_SIZE).toFixed(2)} ${(y * PATH_WORLD_SIZE).toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}

function createRegionPath({ polygons }: Region): string {
  return polygons.flatMap(({ coordinates }) => coordinates.map(createRingPath)).join('');
}

const RegionFills = memo(function RegionFills({
  paths,
  getFill,
}: { paths: Map<string, string> } & Pick<RegionLayer, 'getFill'>) {
  return [...paths].map(([code, path]) => (
    <Path key={code} testID={`region-${code}`} d={path} fill={getFill(code)} fillRule="evenodd" />
  ));
});

function RegionShapes({
  viewport,
  regions,
  getFill,
  selectedCode,
}: RegionLayer & { viewport: Viewport }) {
  const { colors } = useTheme();
  const { regionStroke } = useMapColors();
  const paths = useMemo(
    () => new Map(regions.map((region) => [region.code, createRegionPath(region)])),
    [regions],
  );
  const selectedPath = selectedCode === null ? undefined : paths.get(selectedCode);
  const origin = getScreenPoint(viewport, { x: 0, y: 0 });
  const scale = getWorldSize(viewport.camera.zoom) / PATH_WORLD_SIZE;

  return (
    <G
      transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}
      stroke={regionStroke}
      strokeWidth={STROKE_WIDTHS.region / scale}
      strokeLinejoin="round"
    >
      <RegionFills paths={paths} getFill={getFill} />
      {!!selectedCode && !!selectedPath && (
        <>
          {/* The fill covers the inner half of the stroke, which would hide a region as small as Malta. */}
          <Path
            d={selectedPath}
            fill="none"
            stroke={colors.text}
            strokeWidth={(2 * STROKE_WIDTHS.selectedRegion) / scale}
          />
          <Path d={selectedPath} fill={getFill(selectedCode)} fillRule="evenodd" stroke="none" />
        </>
      )}
    </G>
  );
}

function RadiusCircle({ viewport, center, radiusKm }: MapCircle & { viewport: Viewport }) {
  const { circleFill, circleStroke } = useMapColors();
  const { x, y } = getScreenPoint(viewport, projectPosition(center));
  const radius = (radiusKm / computeWorldUnitKm(center.lat)) * getWorldSize(viewport.camera.zoom);
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={circleFill}
      stroke={circleStroke}
      strokeWidth={STROKE_WIDTHS.circle}
    />
  );
}

/** Android draws an SVG into a bitmap of its size, so it covers little more than the view. */
export function ShapeLayer({
  viewport,
  circle,
  regionLayer,
}: Pick<MapViewProps, 'viewport' | 'circle' | 'regionLayer'>) {
  const size = {
    width: viewport.size.width + 2 * OVERSCAN,
    height: viewport.size.height + 2 * OVERSCAN,
  };
  const svgViewport = { camera: viewport.camera, size };
  return (
    <Svg {...size} style={styles.svg}>
      {regionLayer && <RegionShapes viewport={svgViewport} {...regionLayer} />}
      {circle && <RadiusCircle viewport={svgViewport} {...circle} />}
    </Svg>
  );
}

const styles = StyleSheet.create({
  svg: { position: 'absolute', top: -OVERSCAN, left: -OVERSCAN },
});
