import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useServices } from '@/services/ServicesContext';

import { getOrCreateDirectChat } from '../../data/room.repository';

/** A mutation that takes the other member's id, and navigates to the chat with that member. */
export function useOpenDirectChat() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (userId: string) => getOrCreateDirectChat(backend, userId),
    // The profile can have been opened from this chat, which must not be in the stack twice.
    onSuccess: (roomId) => router.push(`/rooms/${roomId}`, { dangerouslySingular: true }),
  });
}
