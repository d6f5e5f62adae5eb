import type { Addressee, Post } from '@emmaus/contracts/wall';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { useHasLargeText } from '@/components/useHasLargeText';
import { spacing, type Tone } from '@/theme';

import { AuthorLink } from './AuthorLink';
import { TimeAgo } from './TimeAgo';

const INLINE_BADGE_MIN_WINDOW_WIDTH = 360;

type PostBadge = { label: string; tone: Tone };

const ADDRESSEE_BADGES: Record<Addressee, PostBadge[]> = {
  all: [],
  pope: [{ label: 'To the Pope', tone: 'secondary' }],
  god: [{ label: 'To God', tone: 'warning' }],
  anyone: [{ label: 'To anyone', tone: 'success' }],
};

function getBadges({ liveTalkId, addressee, isQuestion }: Post): PostBadge[] {
  if (liveTalkId) return [{ label: 'Live talk', tone: 'primary' }];
  const badges = ADDRESSEE_BADGES[addressee];
  return isQuestion ? [...badges, { label: 'Question', tone: 'info' }] : badges;
}

export function PostHeader({ post, onOpenMenu }: { post: Post; onOpenMenu: () => void }) {
  const hasLargeText = useHasLargeText();
  const { width } = useWindowDimensions();
  const badges = getBadges(post).map((badge) => <Badge key={badge.label} {...badge} />);
  const inlineBadgeLimit = width >= INLINE_BADGE_MIN_WINDOW_WIDTH && !hasLargeText ? 1 : 0;
  const areBadgesInline = badges.length <= inlineBadgeLimit;
  return (
    <View style={styles.header}>
      <View style={styles.authorRow}>
        <AuthorLink authorId={post.authorId}>
          <TimeAgo time={post.createdAt} isEdited={post.editedAt !== null} />
        </AuthorLink>
        {areBadgesInline && badges}
        <IconButton
          icon={Ellipsis}
          label="Post options"
          variant="plain"
          color="textSecondary"
          onPress={onOpenMenu}
        />
      </View>
      {!areBadgesInline && <View style={styles.badgeRow}>{badges}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: 14, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  authorRow: { flexDirection: 'row', alignItems: 'center' },
  badgeRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
