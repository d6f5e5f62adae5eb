import { LinearGradient } from 'expo-linear-gradient';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomAccessoryContext } from '@/components/screen/BottomAccessoryContext';
import { useBottomMargin, useGutter } from '@/components/screen/screenLayout';
import { spacing, useTheme } from '@/theme';

/** Fades the text out behind the bar, down to the edges of the screen. */
function BarBackdrop() {
  const { background } = useTheme().colors;
  const gutter = useGutter();
  const edges = { left: -gutter, right: -gutter, bottom: -useBottomMargin() };
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      locations={[0, 0.35]}
      style={[styles.backdrop, edges]}
    />
  );
}

/** Floats `bar` at the bottom of the `Screen` inside, under the audio player when that is shown. */
export function FloatingBarProvider({ bar, children }: { bar: ReactNode; children: ReactNode }) {
  const outerAccessory = use(BottomAccessoryContext);
  const [barHeight, setBarHeight] = useState(0);
  const height = barHeight + (outerAccessory ? outerAccessory.height + spacing.md : 0);
  const element = (
    <>
      <BarBackdrop />
      {outerAccessory?.element}
      <View
        onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
        style={styles.bar}
      >
        {bar}
      </View>
    </>
  );
  return <BottomAccessoryContext value={{ element, height }}>{children}</BottomAccessoryContext>;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: -spacing.xxl, pointerEvents: 'none' },
  bar: { pointerEvents: 'box-none' },
});
