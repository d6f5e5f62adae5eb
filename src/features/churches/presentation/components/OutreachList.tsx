import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

export function OutreachList({ ministries }: { ministries: string[] }) {
  return (
    <View style={styles.list}>
      {ministries.map((ministry, index) => (
        <View key={index} style={styles.row}>
          <Icon icon={Check} color="secondary" />
          <Text variant="bodySmall" style={styles.text}>
            {ministry}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
