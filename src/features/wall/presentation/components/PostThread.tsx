import type { Post, Reply } from '@emmaus/contracts/wall';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ScreenList } from '@/components/screen/ScreenList';
import { SectionTitle } from '@/components/SectionTitle';
import { SkeletonCards } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { formatCount } from '@/core/domain/displayText';
import { OfflineNotice } from '@/core/presentation/components/OfflineNotice';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';
import { spacing } from '@/theme';

import { PostCard } from './PostCard';
import { ReplyRow } from './ReplyRow';
import { useReplies } from '../hooks/useReplies';

interface PostThreadProps {
  post: Post;
  /** The list scrolls to its end when this reply arrives. */
  sentReplyId: string | null;
  onOpenPostMenu: (post: Post) => void;
  onOpenReplyMenu: (reply: Reply) => void;
}

export function PostThread({
  post,
  sentReplyId,
  onOpenPostMenu,
  onOpenReplyMenu,
}: PostThreadProps) {
  const { data: replies, ...list } = useReplies(post);
  // `post.replyCount` includes hidden replies, so a complete list is counted instead.
  const replyCount = replies && !list.hasMore ? replies.length : post.replyCount;

  const listRef = useRef<FlashListRef<Reply>>(null);
  const arrivedReplyId = replies?.find(({ id }) => id === sentReplyId)?.id;
  useEffect(() => {
    if (arrivedReplyId) listRef.current?.scrollToEnd();
  }, [arrivedReplyId]);

  const renderReply = useCallback(
    ({ item }: { item: Reply }) => <ReplyRow reply={item} onOpenMenu={onOpenReplyMenu} />,
    [onOpenReplyMenu],
  );

  return (
    <ScreenList
      ref={listRef}
      data={replies}
      keyExtractor={(reply) => reply.id}
      renderItem={renderReply}
      // In a long thread, each new reply pushes the oldest one out of the listener's limit.
      maintainVisibleContentPosition={{ disabled: false }}
      onRefresh={list.retry}
      header={
        <>
          {replies && list.isOffline && (
            <OfflineNotice message="A reply that you write is kept as a draft." />
          )}
          <PostCard isExpanded post={post} onOpenMenu={onOpenPostMenu} />
          {replyCount > 0 && (
            <SectionTitle>{formatCount(replyCount, 'reply', 'replies')}</SectionTitle>
          )}
          {replies && list.hasMore && (
            <Button
              isCompact
              label="Show earlier replies"
              variant="secondary"
              isBusy={list.isLoadingMore}
              onPress={list.loadMore}
            />
          )}
        </>
      }
      ListEmptyComponent={
        replies ? (
          <Text color="textSecondary" align="center" style={styles.emptyText}>
            {'No replies yet.\nA few kind words can mean a lot.'}
          </Text>
        ) : (
          <QueryFallback
            error={list.error}
            isOffline={list.isOffline}
            onRetry={list.retry}
            skeleton={<SkeletonCards cardCount={2} />}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  emptyText: { padding: spacing.xxxl },
});
