import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface CoveredViewProps {
  /** An opaque element that is positioned to fill its parent, or `null`. */
  cover: ReactNode;
  children: ReactNode;
}

/** Keeps `children` mounted under `cover`, where neither a touch nor a screen reader reaches them. */
export function CoveredView({ cover, children }: CoveredViewProps) {
  return (
    <View style={styles.fill}>
      {/* A view that is flattened only while uncovered would reparent every native screen. */}
      <View
        collapsable={false}
        aria-hidden={!!cover}
        style={[styles.fill, !!cover && styles.covered]}
      >
        {children}
      </View>
      {cover}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { pointerEvents: 'none' },
});
