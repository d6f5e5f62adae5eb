import { getOtherMemberId, type DirectChat } from '@emmaus/contracts/chat';

import { formatTimeAgo } from '@/core/domain/formatTime';
import { useNow } from '@/core/presentation/hooks/useNow';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { MemberAvatar } from '@/features/members/presentation/components/MemberAvatar';
import { useMemberName } from '@/features/members/presentation/hooks/useProfile';

import { RoomCard } from './RoomCard';
import { useRoomStatus } from '../hooks/useMembership';

export function DirectChatCard({ chat }: { chat: DirectChat }) {
  const member = useMember();
  const otherMemberId = getOtherMemberId(chat, member.id);
  const name = useMemberName(otherMemberId);
  const { isUnread } = useRoomStatus(chat);
  const now = useNow();
  const lastActivity = chat.lastSenderId === member.id ? 'You wrote' : 'Wrote to you';
  const timeAgo = formatTimeAgo(chat.lastMessageAt ?? chat.createdAt, now);
  return (
    <RoomCard
      roomId={chat.id}
      leading={<MemberAvatar userId={otherMemberId} size={44} />}
      title={name}
      caption={`${isUnread ? 'New message' : lastActivity} · ${timeAgo}`}
      isUnread={isUnread}
    />
  );
}
