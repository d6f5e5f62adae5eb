import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomAccessoryContext } from '@/components/screen/BottomAccessoryContext';
import { spacing } from '@/theme';

/** Floats `bar` at the bottom of the `Screen` inside, under the audio player when that is shown. */
export function FloatingBarProvider({ bar, children }: { bar: ReactNode; children: ReactNode }) {
  const outerAccessory = use(BottomAccessoryContext);
  const [barHeight, setBarHeight] = useState(0);
  const height = barHeight + (outerAccessory ? outerAccessory.height + spacing.md : 0);
  const element = (
    <>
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
  bar: { pointerEvents: 'box-none' },
});
