import type { Discussion } from '@emmaus/contracts/chat';

import { SkeletonCards } from '@/components/Skeleton';
import { formatCount } from '@/core/domain/displayText';
import { formatTimeAgo } from '@/core/domain/formatTime';
import { useLiveQuery } from '@/core/presentation/hooks/useLiveQuery';
import { useNow } from '@/core/presentation/hooks/useNow';
import { useServices } from '@/services/ServicesContext';

import { DiscussionTile } from './DiscussionTile';
import { RoomCard } from './RoomCard';
import { createRoomSource } from '../../data/room.repository';
import { useRoomStatus } from '../hooks/useMembership';

export function DiscussionCard({ discussion }: { discussion: Discussion }) {
  const { id, title, topic, memberCount, lastMessageAt, createdAt } = discussion;
  const { hasJoined, isUnread } = useRoomStatus(discussion);
  const now = useNow();
  const captionParts = [
    formatCount(memberCount, 'member'),
    lastMessageAt > createdAt ? formatTimeAgo(lastMessageAt, now) : 'No messages',
    ...(hasJoined ? ['Joined'] : []),
  ];
  return (
    <RoomCard
      roomId={id}
      leading={<DiscussionTile roomId={id} />}
      title={title}
      caption={captionParts.join(' · ')}
      topic={topic}
      isUnread={isUnread}
    />
  );
}

/** For a list that holds only room ids. */
export function DiscussionCardById({ roomId }: { roomId: string }) {
  const { backend } = useServices();
  const { data: room, error } = useLiveQuery(createRoomSource(backend, roomId));
  if (room === undefined && !error) return <SkeletonCards cardCount={1} lineCount={1} />;
  return room?.kind === 'discussion' ? <DiscussionCard discussion={room} /> : null;
}
