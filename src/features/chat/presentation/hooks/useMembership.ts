import type { Room } from '@emmaus/contracts/chat';

import { useLiveQuery } from '@/core/presentation/hooks/useLiveQuery';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { useIsMemberVisible } from '@/features/members/presentation/hooks/useIsMemberVisible';
import { useServices } from '@/services/ServicesContext';

import { createMembershipSource } from '../../data/membership.repository';
import { hasUnreadMessage } from '../../domain/unread';

export function useMembership(roomId: string) {
  const { backend } = useServices();
  return useLiveQuery(createMembershipSource(backend, useMember().id, roomId));
}

/** One document for each row on screen, however many rooms the member has joined. */
export function useRoomStatus(room: Room) {
  const { data: membership } = useMembership(room.id);
  const isMemberVisible = useIsMemberVisible();
  return {
    hasJoined: !!membership,
    isUnread: hasUnreadMessage(room, membership, isMemberVisible),
  };
}
