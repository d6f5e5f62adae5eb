import { Text } from '@/components/Text';
import { formatTimeAgo } from '@/core/domain/formatTime';
import { useNow } from '@/core/presentation/hooks/useNow';

/** A component of its own, so that each passing minute re-renders only this text. */
export function TimeAgo({ time, isEdited = false }: { time: number; isEdited?: boolean }) {
  const timeAgo = formatTimeAgo(time, useNow());
  return (
    <Text variant="caption" color="textSecondary">
      {isEdited ? `${timeAgo} · Edited` : timeAgo}
    </Text>
  );
}
