import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BAR_MAX_FONT_SCALE, createThemedStyles, spacing, typography } from '@/theme';

import { BlurBackground } from '../BlurBackground';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { navigateBack } from './navigateBack';
import { useGutter } from './screenLayout';

/** Below the status bar. */
export const HEADER_HEIGHT = 68;

const NARROW_WINDOW_WIDTH = 360;
const COLLAPSE_DISTANCE = 16;
const COLLAPSED_TITLE_SCALE = typography.heading.fontSize / typography.title.fontSize;

export interface ScreenHeaderProps {
  title: string;
  /** Under the title. */
  subtitle?: string;
  /** Above the title. */
  overline?: string;
  /** Drawn in place of the title, such as a picker. */
  titleElement?: ReactNode;
  /** A tab has a large title that collapses, no back button, and room for the tab bar. */
  isTab?: boolean;
  /** `IconButton`s at the trailing edge. */
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  overline,
  titleElement,
  isTab = false,
  actions,
  onBack = navigateBack,
  collapseProgress,
}: ScreenHeaderProps & { collapseProgress: SharedValue<number> }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const stackTitleVariant =
    useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 'subheading' : 'heading';
  const collapseDistance = isTab ? COLLAPSE_DISTANCE : 0;
  const collapsedScale = isTab ? COLLAPSED_TITLE_SCALE : 1;

  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: collapseProgress.get(),
    transform: [{ translateY: -collapseDistance * collapseProgress.get() }],
  }));
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (-collapseDistance / 2) * collapseProgress.get() }],
  }));
  const titlesStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(collapseProgress.get(), [0, 1], [1, collapsedScale]) }],
  }));

  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Animated.View style={[styles.background, backgroundStyle]}>
        <BlurBackground variant="header" />
      </Animated.View>
      <Animated.View style={[styles.row, { paddingHorizontal: gutter }, rowStyle]}>
        {!isTab && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        <Animated.View style={[styles.titles, titlesStyle]}>
          {overline && (
            <Text {...lineProps} variant="overline" color="primary">
              {overline}
            </Text>
          )}
          {titleElement ?? (
            <Text
              {...lineProps}
              role="heading"
              variant={isTab ? 'title' : stackTitleVariant}
              adjustsFontSizeToFit
              minimumFontScale={0.8}
            >
              {title}
            </Text>
          )}
          {!!subtitle && (
            <Text {...lineProps} variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </Animated.View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  background: {
    ...StyleSheet.absoluteFill,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  row: { height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, transformOrigin: 'left center' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
