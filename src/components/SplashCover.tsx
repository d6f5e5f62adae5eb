import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { RoseWindow } from './RoseWindow';

/** Fills its parent with a copy of the native splash screen. */
export function SplashCover() {
  const styles = useStyles();
  return (
    <View testID="splash-cover" style={styles.cover}>
      <RoseWindow size={160} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
