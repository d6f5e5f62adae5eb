import { use, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, layout, spacing } from '@/theme';

import { BottomAccessoryContext } from './BottomAccessoryContext';
import { FLOATING_BUTTON_SIZE, FloatingButton, type FloatingButtonProps } from './FloatingButton';
import { ScreenFooter, useFooterOverlap } from './ScreenFooter';
import { HEADER_HEIGHT, ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenLayoutContext, useBottomMargin, useGutter, type ScreenLayout } from './screenLayout';

export interface ScreenProps extends ScreenHeaderProps {
  floatingButton?: FloatingButtonProps;
  /** Docked at the bottom, and above the keyboard. A form uses `FormScreen` instead. */
  footer?: ReactNode;
  /** A `ScreenScrollView`, a `ScreenList` or a `ScreenBody`. */
  children: ReactNode;
}

export function Screen({ floatingButton, footer, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const accessory = use(BottomAccessoryContext);
  const gutter = useGutter();
  const bottomMargin = useBottomMargin();
  const footerOverlap = useFooterOverlap();
  const paddingTop = useSafeAreaInsets().top + HEADER_HEIGHT;

  const tabBarSpace = headerProps.isTab ? layout.tabBarHeight + spacing.md : 0;
  const floatingBottom = footer ? spacing.md : bottomMargin + tabBarSpace;
  const paddingBottom =
    floatingBottom +
    (accessory ? accessory.height + spacing.md : 0) +
    (floatingButton ? FLOATING_BUTTON_SIZE + spacing.md : 0);

  const isScrolled = useSharedValue(false);
  const collapseProgress = useDerivedValue(() =>
    withTiming<number>(isScrolled.get() ? 1 : 0, { duration: 180 }),
  );
  const screenLayout = useMemo<ScreenLayout>(
    () => ({
      contentPadding: { paddingTop, paddingBottom, paddingHorizontal: gutter },
      onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
        // A screen that has just been hidden reports no size and no offset.
        if (layoutMeasurement?.height !== 0) isScrolled.set(contentOffset.y > spacing.sm);
      },
    }),
    [paddingTop, paddingBottom, gutter, isScrolled],
  );

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} collapseProgress={collapseProgress} />
      <KeyboardAvoidingView
        enabled={!!footer}
        behavior="padding"
        keyboardVerticalOffset={-footerOverlap}
        style={styles.fill}
      >
        <View style={styles.fill}>
          <ScreenLayoutContext value={screenLayout}>{children}</ScreenLayoutContext>
          <View style={[styles.floating, { bottom: floatingBottom, left: gutter, right: gutter }]}>
            {floatingButton && <FloatingButton {...floatingButton} />}
            {accessory?.element}
          </View>
        </View>
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  floating: { position: 'absolute', gap: spacing.md, pointerEvents: 'box-none' },
}));
