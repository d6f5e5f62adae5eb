import type { Post } from '@emmaus/contracts/wall';
import { router } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useCallback } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';
import { MemberGate } from '@/features/auth/presentation/components/MemberGate';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { useIsMemberVisible } from '@/features/members/presentation/hooks/useIsMemberVisible';

import { storedSeenReplyTimes } from '../../data/wall.storage';
import { hasNewReplies } from '../../domain/feed';
import { PostList } from '../components/PostList';
import { usePostList } from '../hooks/usePostList';
import { WALL_INVITATION } from '../wallOptions';

const TITLE = 'My posts';

export function MyPostsScreen() {
  return (
    <MemberGate title={TITLE} invitation={WALL_INVITATION}>
      <MyPosts />
    </MemberGate>
  );
}

function MyPosts() {
  const list = usePostList({ field: 'authorId', value: useMember().id });
  const isMemberVisible = useIsMemberVisible();
  const { value: seenReplyTimes, isLoaded } = useStoredValue(storedSeenReplyTimes);
  const hasUnseenReplies = useCallback(
    (post: Post) => isLoaded && hasNewReplies(post, seenReplyTimes[post.id] ?? 0, isMemberVisible),
    [isLoaded, seenReplyTimes, isMemberVisible],
  );

  return (
    <Screen title={TITLE}>
      <PostList
        list={list}
        hasNewReplies={hasUnseenReplies}
        onRefresh={list.retry}
        emptyState={
          <EmptyState
            icon={NotebookText}
            title="You haven’t posted yet"
            message="What you write on the wall is kept here, with a mark when someone replies."
            action={{ label: 'Write a post', onPress: () => router.push('/new-post') }}
          />
        }
      />
    </Screen>
  );
}
