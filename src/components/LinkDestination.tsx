import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** Names the site that a card opens, before the reader's phone contacts it. */
export function LinkDestination({ url }: { url: string }) {
  return (
    <View style={styles.destination}>
      <Text variant="caption" color="secondary" numberOfLines={1} style={styles.hostname}>
        {new URL(url).hostname.replace(/^www\./, '')}
      </Text>
      <Icon icon={ArrowUpRight} color="secondary" size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  destination: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  hostname: { flexShrink: 1 },
});
