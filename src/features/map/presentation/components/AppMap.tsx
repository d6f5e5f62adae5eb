import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { useGutter } from '@/components/screen/screenLayout';
import { Text } from '@/components/Text';
import { createThemedStyles, radii, spacing } from '@/theme';

import type { AppMapProps } from './appMap.types';
import { MapContent } from './MapContent';
import type { MapPin } from '../../domain/map.types';

function MapUnavailable({ resetErrorBoundary }: FallbackProps) {
  const styles = useStyles();
  return (
    <View style={styles.fallback}>
      <Icon icon={MapPinOff} color="textSecondary" size={28} />
      <Text variant="subheading" align="center">
        Map unavailable
      </Text>
      <Button label="Try again" variant="secondary" isCompact onPress={resetErrorBoundary} />
    </View>
  );
}

/** The app's one map. It draws only bundled data, and any failure stays inside its card. */
export function AppMap<Pin extends MapPin>({ height = 250, ...props }: AppMapProps<Pin>) {
  const styles = useStyles();
  const { reset: resetQueryErrors } = useQueryErrorResetBoundary();
  // Most maps span the screen's content, so their data can be read before the first layout.
  const contentWidth = useWindowDimensions().width - 2 * useGutter();
  const [width, setWidth] = useState(Math.round(contentWidth));

  return (
    <View
      role="group"
      aria-label={props.label}
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) => setWidth(Math.round(nativeEvent.layout.width) || width)}
      style={[styles.card, { height }]}
    >
      <ErrorBoundary FallbackComponent={MapUnavailable} onReset={resetQueryErrors}>
        <MapContent {...props} size={{ width, height }} />
      </ErrorBoundary>
      <View style={[StyleSheet.absoluteFill, styles.outline]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { backgroundColor: colors.surfaceMuted, borderRadius: radii.card, overflow: 'hidden' },
  outline: {
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  fallback: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
}));
