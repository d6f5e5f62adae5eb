import type { Post } from '@emmaus/contracts/wall';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TalkAnnouncement } from '@/features/liveTalks/presentation/components/TalkAnnouncement';
import { spacing } from '@/theme';

import { PostFooter } from './PostFooter';
import { PostHeader } from './PostHeader';

const EXCERPT_LINE_COUNT = 8;

interface PostCardProps {
  post: Post;
  /** On the post's own screen: the whole text, and no link to that screen. */
  isExpanded?: boolean;
  hasNewReplies?: boolean;
  onOpenMenu: (post: Post) => void;
}

export const PostCard = memo(function PostCard({
  post,
  isExpanded = false,
  hasNewReplies = false,
  onOpenMenu,
}: PostCardProps) {
  const openMenu = () => onOpenMenu(post);
  const openPost = isExpanded ? undefined : () => router.push(`/posts/${post.id}`);
  return (
    <Card isFlush>
      <PostHeader post={post} onOpenMenu={openMenu} />
      <View style={styles.body}>
        {post.liveTalkId ? (
          <TalkAnnouncement
            liveTalkId={post.liveTalkId}
            topic={post.text}
            hasActions={isExpanded}
            onLongPress={openMenu}
          />
        ) : (
          <Touchable
            label={null}
            role={isExpanded ? 'article' : 'button'}
            onPress={openPost}
            onLongPress={openMenu}
          >
            <Text
              variant={post.addressee === 'god' ? 'excerpt' : 'body'}
              numberOfLines={isExpanded ? undefined : EXCERPT_LINE_COUNT}
            >
              {post.text}
            </Text>
          </Touchable>
        )}
      </View>
      <PostFooter post={post} hasNewReplies={hasNewReplies} onOpenReplies={openPost} />
    </Card>
  );
});

const styles = StyleSheet.create({
  // Stacked combining marks would otherwise draw over the header and the footer.
  body: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg, overflow: 'hidden' },
});
