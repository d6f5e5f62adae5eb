import { Text } from '@/components/Text';
import type { MapMarker } from '@/services/map/map.types';
import { createThemedStyles } from '@/theme';
import { mapColors } from '@/theme/mapColors';

import { useTowns } from './useMapData';
import { selectLabels, type ScreenBox } from '../../domain/labels';
import { projectPosition } from '../../domain/projection';
import { getScreenPoint, type Viewport } from '../../domain/viewport';
import { PIN_RING_SIZE } from '../components/PinFrame';

interface TownMarkerOptions {
  isEnabled: boolean;
  pinMarkers: MapMarker[];
  controlBoxes: ScreenBox[];
}

export function useTownMarkers(
  viewport: Viewport,
  { isEnabled, pinMarkers, controlBoxes }: TownMarkerOptions,
): MapMarker[] {
  const styles = useStyles();
  const towns = useTowns(viewport, isEnabled);
  if (!isEnabled || !towns) return [];

  const pinBoxes = pinMarkers.map(({ position }) => ({
    ...getScreenPoint(viewport, projectPosition(position)),
    ...PIN_RING_SIZE,
  }));
  return selectLabels(towns, viewport, { pinBoxes, controlBoxes }).map(
    ({ key, name, position, size }) => ({
      key: `town-${key}`,
      position,
      size,
      element: (
        <Text
          variant="tag"
          color="textSecondary"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.name}
        >
          {name}
        </Text>
      ),
    }),
  );
}

const useStyles = createThemedStyles(({ scheme }) => ({
  name: { textShadowColor: mapColors[scheme].land, textShadowRadius: 3, userSelect: 'none' },
}));
