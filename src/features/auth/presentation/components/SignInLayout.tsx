import { LinearGradient } from 'expo-linear-gradient';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { RoseWindow } from '@/components/RoseWindow';
import { navigateBack } from '@/components/screen/navigateBack';
import { useBottomMargin, useGutter } from '@/components/screen/screenLayout';
import { Text } from '@/components/Text';
import { createThemedStyles, spacing, useTheme } from '@/theme';

/** Room above the keyboard for a field's error and the submit button. */
const KEYBOARD_CLEARANCE = 140;

interface SignInLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function SignInLayout({ title, message, children }: SignInLayoutProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const padding = { paddingBottom: useBottomMargin(), paddingHorizontal: useGutter() };
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <LinearGradient colors={[colors.glow, colors.background]} style={styles.glow} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        <View style={styles.closeRow}>
          <IconButton icon={X} label="Close" onPress={navigateBack} />
        </View>
        <View style={styles.mark}>
          <RoseWindow size={136} />
        </View>
        <View style={styles.introduction}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </View>
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 400 },
  content: { gap: spacing.md, paddingTop: spacing.md },
  closeRow: { alignItems: 'flex-end' },
  mark: { alignItems: 'center', marginTop: spacing.sm },
  introduction: { gap: spacing.sm, marginBottom: spacing.xl },
}));
