import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useHasLargeText';
import { createThemedStyles, radii, spacing } from '@/theme';

interface RoomCardProps {
  roomId: string;
  /** An avatar or a tile. */
  leading: ReactNode;
  title: string;
  caption: string;
  topic?: string;
  isUnread: boolean;
}

/** A row of the Talk list. It previews no message, because someone else may see the screen. */
export function RoomCard({ roomId, leading, title, caption, topic, isUnread }: RoomCardProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const lineLimit = hasLargeText ? 4 : 2;
  return (
    <TouchableCard
      label={null}
      onPress={() => router.navigate(`/rooms/${roomId}`)}
      style={styles.card}
    >
      <View style={styles.header}>
        {!hasLargeText && leading}
        <View style={styles.titles}>
          <Text variant="subheading" numberOfLines={lineLimit}>
            {title}
          </Text>
          <Text variant="caption" color={isUnread ? 'primary' : 'textSecondary'}>
            {caption}
          </Text>
        </View>
        {isUnread && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
      </View>
      {!!topic && (
        <Text variant="bodySmall" color="textSecondary" numberOfLines={lineLimit}>
          {topic}
        </Text>
      )}
    </TouchableCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 10, paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 1 },
  unreadDot: { width: 12, height: 12, backgroundColor: colors.primary, borderRadius: radii.pill },
}));
