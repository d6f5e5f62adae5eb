import type { Addressee, Post } from '@emmaus/contracts/wall';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState } from 'react';

import { ChipRow, ChoiceChips } from '@/components/ChipRow';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { MemberGate } from '@/features/auth/presentation/components/MemberGate';

import { PendingPostsButton } from '../components/PendingPostsButton';
import { PostList } from '../components/PostList';
import { useWallFeed } from '../hooks/useWallFeed';
import { FILTER_OPTIONS, WALL_INVITATION } from '../wallOptions';

const TITLE = 'Write';

const EMPTY_TITLES: Record<Addressee, string> = {
  all: 'No posts yet',
  pope: 'No posts to the Pope yet',
  god: 'No posts to God yet',
  anyone: 'No posts to anyone yet',
};

export function WallScreen() {
  return (
    <MemberGate isTab title={TITLE} invitation={WALL_INVITATION}>
      <Wall />
    </MemberGate>
  );
}

function Wall() {
  const [addressee, setAddressee] = useState<Addressee | null>(null);
  const { list, pendingCount, shownUntil, showPendingPosts } = useWallFeed(addressee);

  const listRef = useRef<FlashListRef<Post>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [addressee, shownUntil]);

  const openComposer = () =>
    router.push(addressee ? `/new-post?addressee=${addressee}` : '/new-post');

  return (
    <Screen
      isTab
      title={TITLE}
      actions={
        <IconButton icon={NotebookText} label="My posts" onPress={() => router.push('/my-posts')} />
      }
      floatingButton={{ icon: Plus, label: 'New post', onPress: openComposer }}
    >
      <PostList
        ref={listRef}
        list={list}
        onRefresh={() => {
          showPendingPosts();
          return list.retry();
        }}
        header={
          <ChipRow>
            <ChoiceChips options={FILTER_OPTIONS} value={addressee} onChange={setAddressee} />
          </ChipRow>
        }
        emptyState={
          <EmptyState
            icon={PenLine}
            title={EMPTY_TITLES[addressee ?? 'all']}
            message="A prayer, a thank-you or a question is enough to begin."
            action={{ label: 'Write a post', variant: 'secondary', onPress: openComposer }}
          />
        }
      />
      {pendingCount > 0 && (
        <PendingPostsButton postCount={pendingCount} onPress={showPendingPosts} />
      )}
    </Screen>
  );
}
