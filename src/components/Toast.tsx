import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';

import { createThemedStyles, layout, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

type ToastTone = 'success' | 'error';

const DURATIONS_MS: Record<ToastTone, number> = { success: 3000, error: 6000 };

/** A toast younger than this cannot have been read yet. */
const HANDOVER_WINDOW_MS = 1500;

let lastToast: { params: ToastShowParams; shownAt: number } | null = null;

export function showToast(message: string, tone: ToastTone = 'success'): void {
  const params = { type: tone, text1: message, visibilityTime: DURATIONS_MS[tone] };
  lastToast = { params, shownAt: Date.now() };
  Toast.show(params);
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ tone, message }: { tone: ToastTone; message?: string }) {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View style={styles.toast}>
      <Icon icon={tone === 'error' ? CircleAlert : CircleCheck} color={tone} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => <ToastMessage tone="success" message={text1} />,
  error: ({ text1 }) => <ToastMessage tone="error" message={text1} />,
};

/** Shows again the toast of a sheet that has just closed, which would vanish with that sheet's host. */
function repeatRecentToast(): void {
  if (lastToast && Date.now() - lastToast.shownAt < HANDOVER_WINDOW_MS)
    Toast.show(lastToast.params);
}

/** A toast appears in the host that was mounted last. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => repeatRecentToast, []);
  return <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    maxWidth: layout.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: layout.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.border,
    borderRadius: radii.hero,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
