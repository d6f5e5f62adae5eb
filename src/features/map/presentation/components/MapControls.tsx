import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, layout, radii, spacing, typography } from '@/theme';
import { mapColors } from '@/theme/mapColors';

import type { ScreenBox } from '../../domain/labels';
import {
  getMinZoom,
  getWorldSize,
  zoomCamera,
  type Camera,
  type Size,
  type Viewport,
} from '../../domain/viewport';

const BUTTON_COLUMN_SIZE = { width: layout.touchTarget, height: 3 * layout.touchTarget };
const CREDIT_SIZE = { width: 200, height: 20 };
/** MapKit settles near a requested camera, not exactly on it. */
const ZOOM_TOLERANCE = 0.1;
const PAN_TOLERANCE_PT = 8;

/** The parts of a view of `size` that the controls cover. */
export function listControlBoxes({ width, height }: Size): ScreenBox[] {
  return [
    {
      x: width - BUTTON_COLUMN_SIZE.width / 2,
      y: BUTTON_COLUMN_SIZE.height / 2,
      ...BUTTON_COLUMN_SIZE,
    },
    { x: width - CREDIT_SIZE.width / 2, y: height - CREDIT_SIZE.height / 2, ...CREDIT_SIZE },
  ];
}

interface MapButtonProps {
  icon: IconComponent;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function MapButton({ icon, label, isDisabled = false, onPress }: MapButtonProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.target}>
      <View style={styles.button}>
        <View style={isDisabled && styles.disabled}>
          <Icon icon={icon} size={18} />
        </View>
      </View>
    </Touchable>
  );
}

interface MapControlsProps {
  viewport: Viewport;
  fittedCamera: Camera;
  maxZoom: number;
  onCameraRequest: (camera: Camera) => void;
}

export function MapControls({
  viewport,
  fittedCamera,
  maxZoom,
  onCameraRequest,
}: MapControlsProps) {
  const styles = useStyles();
  const { camera, size } = viewport;
  const panDistancePt =
    Math.hypot(camera.x - fittedCamera.x, camera.y - fittedCamera.y) * getWorldSize(camera.zoom);
  const hasMoved =
    panDistancePt > PAN_TOLERANCE_PT || Math.abs(camera.zoom - fittedCamera.zoom) > ZOOM_TOLERANCE;

  function changeZoom(zoomDelta: number) {
    const center = { x: size.width / 2, y: size.height / 2 };
    onCameraRequest(zoomCamera(viewport, zoomDelta, center, maxZoom));
  }

  return (
    <>
      <View style={styles.buttons}>
        <MapButton
          icon={Plus}
          label="Zoom in"
          isDisabled={camera.zoom > maxZoom - ZOOM_TOLERANCE}
          onPress={() => changeZoom(1)}
        />
        <MapButton
          icon={Minus}
          label="Zoom out"
          isDisabled={camera.zoom < getMinZoom(size) + ZOOM_TOLERANCE}
          onPress={() => changeZoom(-1)}
        />
        {hasMoved && (
          <MapButton
            icon={Scan}
            label="Recenter the map"
            onPress={() => onCameraRequest(fittedCamera)}
          />
        )}
      </View>
      <View style={styles.credit}>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1}
          style={styles.creditText}
        >
          © OpenStreetMap, GeoNames
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  buttons: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  target: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    // On Android, a touch passes through a view with no background drawable to the map's gestures.
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.35 },
  button: {
    padding: spacing.sm,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.pill,
    boxShadow: `0px 1px 3px ${mapColors[scheme].shadow}`,
  },
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    backgroundColor: colors.headerTint,
    borderTopLeftRadius: radii.small,
    pointerEvents: 'none',
  },
  creditText: { fontSize: typography.tag.fontSize },
}));
