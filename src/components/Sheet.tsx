import X from 'lucide-react-native/icons/x';
import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { BAR_MAX_FONT_SCALE, createThemedStyles, layout, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { ModalCoverContext } from './ModalCoverContext';
import { Text } from './Text';
import { ToastHost } from './Toast';

const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 1200;
// iOS ignores a request to present a modal while the previous one is still being dismissed.
const MODAL_DISMISSAL_MS = Platform.OS === 'ios' ? 100 : 0;

export interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Asks the parent to set `isOpen` to false. */
  onClose: () => void;
  /** Called once the sheet has left the screen. Open another sheet or a system picker only then. */
  onClosed?: () => void;
  /** Set to false when the children scroll on their own. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Sheet({ onClosed, ...props }: SheetProps) {
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  const onClosedRef = useRef(onClosed);
  useEffect(() => {
    onClosedRef.current = onClosed;
  });

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => {
      setIsMounted(false);
      setTimeout(() => onClosedRef.current?.(), MODAL_DISMISSAL_MS);
    }, SLIDE.duration);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  return isMounted && <SheetModal {...props} />;
}

function SheetModal({ title, isOpen, onClose, isScrollable = true, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const cover = use(ModalCoverContext);
  const { height: windowHeight } = useWindowDimensions();

  const offset = useSharedValue(windowHeight);
  useEffect(() => {
    offset.set(withTiming(isOpen ? 0 : windowHeight, SLIDE));
  }, [isOpen, offset, windowHeight]);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });

  const bodyStyle = [styles.body, { paddingBottom: Math.max(insets.bottom, spacing.xl) }];
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <View aria-hidden={!!cover} style={styles.fill}>
          <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
            <Pressable tabIndex={-1} onPress={onClose} style={styles.fill} />
          </Animated.View>
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.frame, { marginTop: insets.top + spacing.xxl }]}
          >
            <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle]}>
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false}>
                  <View style={styles.handle} />
                  <View style={styles.header}>
                    <Text
                      role="heading"
                      variant="heading"
                      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                      style={styles.fill}
                    >
                      {title}
                    </Text>
                    <IconButton icon={X} label="Close" onPress={onClose} />
                  </View>
                </View>
              </GestureDetector>
              {isScrollable ? (
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={bodyStyle}>
                  {children}
                </ScrollView>
              ) : (
                <View style={[bodyStyle, styles.shrinking]}>{children}</View>
              )}
            </Animated.View>
          </KeyboardAvoidingView>
        </View>
        {isOpen && <ToastHost />}
        {cover}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  shrinking: { flexShrink: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: layout.maxContentWidth,
    flexShrink: 1,
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    borderTopWidth: 1,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    backgroundColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: layout.gutter,
    paddingVertical: spacing.sm,
  },
  body: { gap: spacing.md, paddingHorizontal: layout.gutter, paddingTop: spacing.xs },
}));
