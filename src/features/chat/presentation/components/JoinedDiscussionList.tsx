import type { RoomMembership } from '@emmaus/contracts/chat';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { LiveScreenList } from '@/core/presentation/components/LiveScreenList';
import { useLiveList } from '@/core/presentation/hooks/useLiveList';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';

import { DiscussionCardById } from './DiscussionCard';
import { createJoinedDiscussionsSource } from '../../data/membership.repository';
import { ROOM_PAGE_SIZE } from '../../data/room.repository';

const renderMembership = ({ item }: { item: RoomMembership }) => (
  <DiscussionCardById roomId={item.roomId} />
);

interface JoinedDiscussionListProps {
  filterChips: ReactNode;
  onShowAll: () => void;
}

export function JoinedDiscussionList({ filterChips, onShowAll }: JoinedDiscussionListProps) {
  const { backend } = useServices();
  const member = useMember();
  const memberships = useLiveList({
    createSource: (rowLimit) => createJoinedDiscussionsSource(backend, member.id, rowLimit),
    pageSize: ROOM_PAGE_SIZE,
  });
  return (
    <LiveScreenList
      list={memberships}
      renderItem={renderMembership}
      persistentHeader={filterChips}
      emptyState={{
        icon: UsersRound,
        title: 'Nothing joined yet',
        message: 'Read any discussion for as long as you like. The ones you join are kept here.',
        action: { label: 'Browse discussions', variant: 'secondary', onPress: onShowAll },
      }}
    />
  );
}
