import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

/** Replaces the composer while the member chooses a message from the room's menu. */
export function SelectionBar({ onCancel }: { onCancel: () => void }) {
  return (
    <View style={styles.bar}>
      <Text variant="label" aria-live="polite" style={styles.prompt}>
        Tap a message to see its options.
      </Text>
      <Button label="Cancel" variant="secondary" isCompact onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  prompt: { flex: 1 },
});
