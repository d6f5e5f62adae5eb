import type { Message, Room, RoomMembership } from '@emmaus/contracts/chat';
import { randomUUID } from 'expo-crypto';
import { useCallback, useMemo, useRef, useState } from 'react';

import { useNow } from '@/core/presentation/hooks/useNow';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';

import { MessageList, type MessageListHandle } from './MessageList';
import { RoomComposer, type RoomComposerHandle } from './RoomComposer';
import { EmptyRoomIntro, RoomIntro } from './RoomIntro';
import { RoomLayout } from './RoomLayout';
import { SelectionBar } from './SelectionBar';
import { SendRestrictionNotice } from './SendRestrictionNotice';
import { UnansweredChatNote } from './UnansweredChatNote';
import { getSendRestriction } from '../../domain/sendRestriction';
import { buildTimeline, type TimelineRow } from '../../domain/timeline';
import { useMarkRoomRead } from '../hooks/useMarkRoomRead';
import { useMessageMenu } from '../hooks/useMessageMenu';
import { usePendingMessages } from '../hooks/usePendingMessages';

interface ConversationProps {
  room: Room;
  membership: RoomMembership | null;
  /** Newest first, without those of hidden members. */
  storedMessages: Message[];
  hasMore: boolean;
  isOffline: boolean;
  onLoadMore: () => void;
}

/** The screen of a room that has loaded. */
export function Conversation({
  room,
  membership,
  storedMessages,
  hasMore,
  isOffline,
  onLoadMore,
}: ConversationProps) {
  const member = useMember();
  const now = useNow();
  const listRef = useRef<MessageListHandle>(null);
  const composerRef = useRef<RoomComposerHandle>(null);
  const [isSelecting, setIsSelecting] = useState(false);
  const hasJoined = membership !== null;
  const restriction = getSendRestriction(room, member, hasJoined);
  useMarkRoomRead(room, membership);

  const { pendingMessages, submitMessage, discardMessage } = usePendingMessages(
    room.id,
    storedMessages,
  );
  const rows = useMemo(
    () => buildTimeline({ storedMessages, pendingMessages, hasMore, userId: member.id, now }),
    [storedMessages, pendingMessages, hasMore, member.id, now],
  );

  const editFailedMessage = useCallback(
    ({ id, text }: TimelineRow) => {
      if (!composerRef.current) return;
      composerRef.current.prependText(text);
      discardMessage(id);
    },
    [discardMessage],
  );
  const { openMenu, menu } = useMessageMenu(room.id, {
    onRetry: submitMessage,
    onEdit: restriction ? null : editFailedMessage,
    onDiscard: discardMessage,
  });
  const selectMessage = useCallback(
    (row: TimelineRow) => {
      setIsSelecting(false);
      openMenu(row);
    },
    [openMenu],
  );

  function sendText(text: string) {
    submitMessage({ id: randomUUID(), text });
    listRef.current?.scrollToNewest();
  }

  function renderFooter() {
    if (isSelecting) return <SelectionBar onCancel={() => setIsSelecting(false)} />;
    if (restriction) return <SendRestrictionNotice roomId={room.id} restriction={restriction} />;
    return (
      <>
        {room.kind === 'direct' && <UnansweredChatNote chat={room} />}
        <RoomComposer ref={composerRef} roomId={room.id} onSend={sendText} />
      </>
    );
  }

  return (
    <RoomLayout
      room={room}
      hasJoined={hasJoined}
      isOffline={isOffline}
      footer={renderFooter()}
      onStartSelection={rows.length > 0 ? () => setIsSelecting(true) : null}
    >
      <MessageList
        ref={listRef}
        rows={rows}
        intro={rows.length > 0 ? <RoomIntro room={room} /> : <EmptyRoomIntro room={room} />}
        hasMore={hasMore}
        isSelecting={isSelecting}
        onLoadMore={onLoadMore}
        onOpenMenu={selectMessage}
        onRetry={submitMessage}
      />
      {menu}
    </RoomLayout>
  );
}
