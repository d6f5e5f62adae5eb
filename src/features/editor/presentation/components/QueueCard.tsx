import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/Card';
import type { IconComponent } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { typography, type Tone } from '@/theme';

interface QueueCardProps {
  label: string;
  icon: IconComponent;
  tone: Tone;
  countQuery: { data: number | undefined; error: unknown };
  onPress: () => void;
}

export function QueueCard({
  label,
  icon,
  tone,
  countQuery: { data: count, error },
  onPress,
}: QueueCardProps) {
  const isLoading = count === undefined && !error;
  return (
    <TouchableCard label={null} onPress={onPress} style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        {isLoading ? (
          <Skeleton width={32} height={typography.title.lineHeight} />
        ) : (
          <Text variant="title">{count ?? '–'}</Text>
        )}
      </View>
      <Text variant="subheading">{label}</Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: '45%' },
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
