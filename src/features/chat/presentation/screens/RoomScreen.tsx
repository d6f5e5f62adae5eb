import type { Message } from '@emmaus/contracts/chat';
import { router, useLocalSearchParams } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useCallback, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';
import { useLiveList } from '@/core/presentation/hooks/useLiveList';
import { useLiveQuery } from '@/core/presentation/hooks/useLiveQuery';
import { MemberGate } from '@/features/auth/presentation/components/MemberGate';
import { useIsMemberVisible } from '@/features/members/presentation/hooks/useIsMemberVisible';
import { useServices } from '@/services/ServicesContext';

import { createMessagesSource, MESSAGE_PAGE_SIZE } from '../../data/message.repository';
import { createRoomSource } from '../../data/room.repository';
import { parseRoomId } from '../../domain/roomParams';
import { Conversation } from '../components/Conversation';
import { RoomSkeleton } from '../components/RoomSkeleton';
import { useIsDirectChatVisible } from '../hooks/useDirectChats';
import { useMembership } from '../hooks/useMembership';
import { TALK_INVITATION } from '../talkInvitation';

export function RoomScreen() {
  const roomId = parseRoomId(useLocalSearchParams());
  return (
    <MemberGate title="Talk" invitation={TALK_INVITATION}>
      {roomId ? <RoomLoader key={roomId} roomId={roomId} /> : <UnavailableRoom />}
    </MemberGate>
  );
}

function RoomLoader({ roomId }: { roomId: string }) {
  const { backend } = useServices();
  const isMemberVisible = useIsMemberVisible();
  const isChatVisible = useIsDirectChatVisible();
  const room = useLiveQuery(createRoomSource(backend, roomId));
  const membership = useMembership(roomId);
  const messages = useLiveList({
    createSource: (rowLimit) => createMessagesSource(backend, roomId, rowLimit),
    pageSize: MESSAGE_PAGE_SIZE,
    isVisible: useCallback(
      (message: Message) => isMemberVisible(message.senderId),
      [isMemberVisible],
    ),
  });

  // The rules deny a missing room, and another pair's direct chat.
  const isMissing = room.data === null || room.error?.code === 'permission-denied';
  const isHidden = room.data?.kind === 'direct' && !isChatVisible(room.data);
  if (isMissing || isHidden) return <UnavailableRoom />;

  if (!room.data || membership.data === undefined || !messages.data) {
    const queries = [room, membership, messages];
    return (
      <FallbackScreen>
        <QueryFallback
          error={room.error ?? membership.error ?? messages.error}
          isOffline={queries.some((query) => query.isOffline)}
          onRetry={() => queries.forEach((query) => void query.retry())}
          skeleton={<RoomSkeleton />}
        />
      </FallbackScreen>
    );
  }

  return (
    <Conversation
      room={room.data}
      membership={membership.data}
      storedMessages={messages.data}
      hasMore={messages.hasMore}
      isOffline={messages.isOffline}
      onLoadMore={messages.loadMore}
    />
  );
}

function FallbackScreen({ children }: { children: ReactNode }) {
  return (
    <Screen title="Talk">
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}

/** The same for a removed room and for a chat across a block, so that it discloses no block. */
function UnavailableRoom() {
  return (
    <FallbackScreen>
      <EmptyState
        icon={MessageCircleOff}
        title="This conversation is unavailable"
        message="You’ll find other conversations in Talk."
        action={{
          label: 'Go to Talk',
          variant: 'secondary',
          onPress: () => router.dismissTo('/talk'),
        }}
      />
    </FallbackScreen>
  );
}
