import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/Toast';
import { useServices } from '@/services/ServicesContext';

import { blockMember } from '../../data/block.repository';

/** Screens update through the listener on the member's own `hiddenUserIds`. */
export function useBlockMember(successMessage: string) {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (userId: string) => blockMember(backend, userId),
    onSuccess: () => showToast(successMessage),
  });
}
