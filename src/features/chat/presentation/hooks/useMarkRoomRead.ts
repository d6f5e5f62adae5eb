import type { Room, RoomMembership } from '@emmaus/contracts/chat';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { useIsMemberVisible } from '@/features/members/presentation/hooks/useIsMemberVisible';
import { useServices } from '@/services/ServicesContext';

import { markRoomRead } from '../../data/membership.repository';
import { hasUnreadMessage } from '../../domain/unread';

/**
 * Marks a room as read at the first unread message of a visit, and when the member leaves the room
 * or the app. Marking each message would cost a write per reader per message.
 */
export function useMarkRoomRead(room: Room, membership: RoomMembership | null): void {
  const { backend } = useServices();
  const isUnread = hasUnreadMessage(room, membership, useIsMemberVisible());
  const isFocused = useIsFocused();
  const hasMarked = useRef(false);

  const markRead = useEffectEvent(() => {
    if (!isUnread || !membership || room.lastMessageAt === null) return;
    hasMarked.current = true;
    // A failure only leaves the unread mark until the next visit, so it is not reported.
    markRoomRead(backend, membership.id, room.lastMessageAt).catch(() => {});
  });

  useEffect(() => {
    if (isFocused && isUnread && !hasMarked.current) markRead();
  }, [isFocused, isUnread]);

  useEffect(() => {
    if (!isFocused) return;
    const subscription = AppState.addEventListener('change', () => markRead());
    return () => {
      subscription.remove();
      markRead();
    };
  }, [isFocused]);
}
