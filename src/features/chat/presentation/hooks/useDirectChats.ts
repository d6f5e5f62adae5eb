import type { DirectChat } from '@emmaus/contracts/chat';
import { useCallback } from 'react';

import { useLiveQuery } from '@/core/presentation/hooks/useLiveQuery';
import { useOptionalMember } from '@/features/auth/presentation/hooks/useAccount';
import { useIsMemberVisible } from '@/features/members/presentation/hooks/useIsMemberVisible';
import { useServices } from '@/services/ServicesContext';

import { createMembershipsSource } from '../../data/membership.repository';
import { createRecentDirectChatsSource } from '../../data/room.repository';
import { hasUnreadMessage } from '../../domain/unread';

/** A memoized predicate that is false for a chat across a block. */
export function useIsDirectChatVisible(): (chat: DirectChat) => boolean {
  const isMemberVisible = useIsMemberVisible();
  return useCallback((chat) => chat.memberIds.every(isMemberVisible), [isMemberVisible]);
}

/** Uses two listeners; one for a member without direct chats, and none for a visitor or a minor. */
export function useRecentDirectChats() {
  const { backend } = useServices();
  const member = useOptionalMember();
  const isMemberVisible = useIsMemberVisible();
  const isChatVisible = useIsDirectChatVisible();
  const userId = member?.ageGroup === 'adult' ? member.id : null;

  const { data: allChats = [] } = useLiveQuery(
    userId ? createRecentDirectChatsSource(backend, userId) : null,
  );
  const chats = allChats.filter(isChatVisible);
  const chatIds = chats.map(({ id }) => id);
  const { data: memberships = [] } = useLiveQuery(
    userId && chatIds.length > 0 ? createMembershipsSource(backend, userId, chatIds) : null,
  );

  const unreadChats = chats.filter((chat) => {
    const membership = memberships.find(({ roomId }) => roomId === chat.id);
    return hasUnreadMessage(chat, membership, isMemberVisible);
  });
  return { chats, unreadChats };
}
