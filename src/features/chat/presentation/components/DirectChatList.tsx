import type { DirectChat } from '@emmaus/contracts/chat';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';

import { LiveScreenList } from '@/core/presentation/components/LiveScreenList';
import { useLiveList } from '@/core/presentation/hooks/useLiveList';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';

import { DirectChatCard } from './DirectChatCard';
import { createDirectChatsSource, ROOM_PAGE_SIZE } from '../../data/room.repository';
import { useIsDirectChatVisible } from '../hooks/useDirectChats';

const renderChat = ({ item }: { item: DirectChat }) => <DirectChatCard chat={item} />;

export function DirectChatList({ filterChips }: { filterChips: ReactNode }) {
  const { backend } = useServices();
  const member = useMember();
  const chats = useLiveList({
    createSource: (rowLimit) => createDirectChatsSource(backend, member.id, rowLimit),
    pageSize: ROOM_PAGE_SIZE,
    isVisible: useIsDirectChatVisible(),
  });
  return (
    <LiveScreenList
      list={chats}
      renderItem={renderChat}
      persistentHeader={filterChips}
      emptyState={{
        icon: MessageCircle,
        title: 'No direct chats yet',
        message: 'Tap a member’s name anywhere, then “Message”, to talk one to one.',
        action: {
          label: 'Find friends near',
          variant: 'secondary',
          onPress: () => router.navigate('/near'),
        },
      }}
    />
  );
}
