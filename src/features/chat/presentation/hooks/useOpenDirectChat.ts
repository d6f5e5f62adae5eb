import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';

import { useServices } from '@/services/ServicesContext';

import { getOrCreateDirectChat } from '../../data/room.repository';
import { parseRoomId } from '../../domain/roomParams';

/** A mutation that takes the other member's id, and navigates to the chat with that member. */
export function useOpenDirectChat() {
  const { backend } = useServices();
  const navigation = useNavigation();
  return useMutation({
    mutationFn: (userId: string) => getOrCreateDirectChat(backend, userId),
    onSuccess(roomId) {
      if (!navigation.isFocused()) return;
      const previousRoute = navigation.getState()?.routes.at(-2);
      if (parseRoomId(previousRoute?.params) === roomId) router.back();
      else router.push(`/rooms/${roomId}`);
    },
  });
}
