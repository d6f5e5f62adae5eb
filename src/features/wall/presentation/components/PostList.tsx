import type { Post } from '@emmaus/contracts/wall';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenList } from '@/components/screen/ScreenList';
import { SkeletonCards } from '@/components/Skeleton';
import { OfflineNotice } from '@/core/presentation/components/OfflineNotice';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';
import type { LiveList } from '@/core/presentation/hooks/useLiveList';
import { spacing } from '@/theme';

import { PostCard } from './PostCard';
import { useWallMenu } from '../hooks/useWallMenu';

interface PostListProps {
  ref?: Ref<FlashListRef<Post>>;
  list: LiveList<Post>;
  header?: ReactNode;
  emptyState: ReactElement;
  /** Pass a memoized function. */
  hasNewReplies?: (post: Post) => boolean;
  onRefresh: () => Promise<void>;
}

export function PostList({ list, header, emptyState, hasNewReplies, ...listProps }: PostListProps) {
  const { data: posts, isOffline } = list;
  const { openPostMenu, menu } = useWallMenu();
  const renderPost = useCallback(
    ({ item }: { item: Post }) => (
      <PostCard post={item} hasNewReplies={hasNewReplies?.(item)} onOpenMenu={openPostMenu} />
    ),
    [hasNewReplies, openPostMenu],
  );
  const offlineBanner = posts && isOffline && (
    <OfflineNotice message="You can read what is here, and write a draft to post later." />
  );

  return (
    <>
      <ScreenList
        {...listProps}
        data={posts}
        keyExtractor={(post) => post.id}
        getItemType={(post) => (post.liveTalkId ? 'announcement' : 'text')}
        renderItem={renderPost}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        header={
          (header || offlineBanner) && (
            <>
              {header}
              {offlineBanner}
            </>
          )
        }
        ListEmptyComponent={
          posts ? (
            emptyState
          ) : (
            <QueryFallback
              error={list.error}
              isOffline={isOffline}
              onRetry={list.retry}
              skeleton={<SkeletonCards lineCount={3} />}
            />
          )
        }
        ListFooterComponent={
          posts && list.hasMore && !isOffline ? <SkeletonCards cardCount={1} lineCount={2} /> : null
        }
        ListFooterComponentStyle={styles.footer}
      />
      {menu}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
});
