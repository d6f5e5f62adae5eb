import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Marker, Polygon, UrlTile, type MapPolygonProps } from 'react-native-maps';

import type { MapMarker, RegionLayer } from '@/services/map/map.types';
import { useTheme } from '@/theme';

import { convertToLatLng } from './nativeCamera';
import { BASE_TILE_ZOOM, type TileFiles } from './useTileFiles';
import { TILE_SIZE_PX } from '../../domain/assetFormat';
import type { Region } from '../../domain/regions';
import { useMapColors } from '../hooks/useMapColors';
import { STROKE_WIDTHS } from '../strokeWidths';

export function NativeTiles({ directoryUri, fileCount, detailZoom }: TileFiles) {
  const urlTemplate = `${directoryUri}/{z}/{x}/{y}`;
  const offlineProps = {
    offlineMode: true,
    tileCachePath: decodeURIComponent(directoryUri.replace('file://', '')),
    tileSize: TILE_SIZE_PX,
  };
  return (
    <>
      {/* Its props never change: while it reloads, MapKit would fetch Apple's map. */}
      <UrlTile
        {...offlineProps}
        urlTemplate={urlTemplate}
        maximumNativeZ={BASE_TILE_ZOOM}
        shouldReplaceMapContent
      />
      {/* Offline mode never fetches the template, but a new one makes the layer read its files again. */}
      <UrlTile
        {...offlineProps}
        urlTemplate={`${urlTemplate}?files=${fileCount}`}
        maximumNativeZ={detailZoom}
      />
    </>
  );
}

type RegionPolygonsProps = { region: Region } & Pick<
  MapPolygonProps,
  'testID' | 'fillColor' | 'strokeColor' | 'strokeWidth'
>;

const RegionPolygons = memo(function RegionPolygons({ region, ...props }: RegionPolygonsProps) {
  const polygons = useMemo(
    () =>
      region.polygons.map(({ coordinates }) =>
        coordinates.map((ring) => ring.map(([lng, lat]) => convertToLatLng({ lat, lng }))),
      ),
    [region],
  );
  return polygons.map(([outline = [], ...holes], index) => (
    <Polygon key={index} {...props} coordinates={outline} holes={holes} />
  ));
});

/** The polygons take no presses: MapKit ignores holes, so Lesotho would also hit South Africa. */
export function NativeRegions({ regions, getFill, selectedCode }: RegionLayer) {
  const { colors } = useTheme();
  const { regionStroke } = useMapColors();
  const selectedRegion = regions.find(({ code }) => code === selectedCode);
  return (
    <>
      {regions.map((region) => (
        <RegionPolygons
          key={region.code}
          testID={`region-${region.code}`}
          region={region}
          fillColor={getFill(region.code)}
          strokeColor={regionStroke}
          strokeWidth={STROKE_WIDTHS.region}
        />
      ))}
      {selectedRegion && (
        <RegionPolygons
          key={`selected-${selectedRegion.code}`}
          region={selectedRegion}
          fillColor="transparent"
          strokeColor={colors.text}
          strokeWidth={STROKE_WIDTHS.selectedRegion}
        />
      )}
    </>
  );
}

export function NativeMarker({ marker }: { marker: MapMarker }) {
  const { position, size, element, label, onPress } = marker;
  return (
    <Marker
      coordinate={convertToLatLng(position)}
      zIndex={label ? 1 : 0}
      stopPropagation
      onPress={() => onPress?.()}
    >
      <View
        collapsable={false}
        accessible={!!label}
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        aria-hidden={!label}
        onAccessibilityTap={onPress}
        style={size}
      >
        {element}
      </View>
    </Marker>
  );
}
