import type { Post } from '@emmaus/contracts/wall';
import Flame from 'lucide-react-native/icons/flame';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { playLightHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount } from '@/core/domain/displayText';
import { layout, spacing } from '@/theme';

import { usePraying } from '../hooks/usePraying';

interface PostFooterProps {
  post: Post;
  hasNewReplies: boolean;
  /** Omitted where the replies follow the post. */
  onOpenReplies?: () => void;
}

export function PostFooter({ post, hasNewReplies, onOpenReplies }: PostFooterProps) {
  const { isPraying, prayingCount, togglePraying } = usePraying(post);
  const prayingColor = isPraying ? 'warning' : 'textSecondary';
  return (
    <View style={styles.footer}>
      <Touchable
        label={null}
        role="checkbox"
        aria-checked={isPraying}
        onPress={() => {
          playLightHaptic();
          togglePraying();
        }}
        style={styles.action}
      >
        <Icon icon={Flame} color={prayingColor} size={18} isFilled={isPraying} />
        <Text variant="label" color={prayingColor}>
          {prayingCount > 0 ? formatCount(prayingCount, 'praying', 'praying') : 'Praying'}
        </Text>
      </Touchable>
      {onOpenReplies && (
        <Touchable label={null} onPress={onOpenReplies} style={styles.action}>
          <Icon icon={MessageCircle} color="textSecondary" size={18} />
          <Text variant="label" color="textSecondary">
            {post.replyCount > 0 ? formatCount(post.replyCount, 'reply', 'replies') : 'Reply'}
          </Text>
        </Touchable>
      )}
      {hasNewReplies && (
        <View style={styles.action}>
          <Badge label="New replies" tone="primary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  action: { minHeight: layout.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
