import type { Discussion } from '@emmaus/contracts/chat';
import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useCallback, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { SectionTitle } from '@/components/SectionTitle';
import { LiveScreenList } from '@/core/presentation/components/LiveScreenList';
import { useLiveList } from '@/core/presentation/hooks/useLiveList';
import { useIsMemberVisible } from '@/features/members/presentation/hooks/useIsMemberVisible';
import { useServices } from '@/services/ServicesContext';

import { DirectChatCard } from './DirectChatCard';
import { DiscussionCard } from './DiscussionCard';
import { createDiscussionsSource, ROOM_PAGE_SIZE } from '../../data/room.repository';
import { useRecentDirectChats } from '../hooks/useDirectChats';

const DIRECT_CHAT_PREVIEW_COUNT = 3;

const renderDiscussion = ({ item }: { item: Discussion }) => <DiscussionCard discussion={item} />;

interface AllRoomsListProps {
  filterChips: ReactNode;
  onShowDirectChats: () => void;
}

/** A few direct chats, the unread ones first, above the discussions of the whole community. */
export function AllRoomsList({ filterChips, onShowDirectChats }: AllRoomsListProps) {
  const { backend } = useServices();
  const isMemberVisible = useIsMemberVisible();
  const discussions = useLiveList({
    createSource: (rowLimit) => createDiscussionsSource(backend, rowLimit),
    pageSize: ROOM_PAGE_SIZE,
    isVisible: useCallback(
      (discussion: Discussion) => isMemberVisible(discussion.creatorId),
      [isMemberVisible],
    ),
  });

  const { chats, unreadChats } = useRecentDirectChats();
  const previewChats = [...new Set([...unreadChats, ...chats])].slice(0, DIRECT_CHAT_PREVIEW_COUNT);
  const directChatPreview = chats.length > 0 && (
    <>
      <SectionTitle>Direct chats</SectionTitle>
      {previewChats.map((chat) => (
        <DirectChatCard key={chat.id} chat={chat} />
      ))}
      {chats.length > previewChats.length && (
        <Button
          label="See all direct chats"
          variant="plain"
          isCompact
          onPress={onShowDirectChats}
        />
      )}
      <SectionTitle>Discussions</SectionTitle>
    </>
  );

  return (
    <LiveScreenList
      list={discussions}
      renderItem={renderDiscussion}
      persistentHeader={
        <>
          {filterChips}
          {directChatPreview}
        </>
      }
      emptyState={{
        icon: MessagesSquare,
        title: 'No discussions yet',
        message: 'Someone else may be hoping to talk about the very same thing.',
        action: { label: 'Start a discussion', onPress: () => router.push('/new-discussion') },
      }}
    />
  );
}
