import { useMutation, useQueryClient } from '@tanstack/react-query';

import { showToast } from '@/components/Toast';
import { useServices } from '@/services/ServicesContext';

import { passkeyKeys, registerPasskey } from '../../data/passkeys.repository';

/** The mutation's data is false when the person cancelled. */
export function useAddPasskey() {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => registerPasskey(services),
    async onSuccess(isAdded) {
      if (!isAdded) return;
      await queryClient.invalidateQueries({ queryKey: passkeyKeys.list });
      showToast('Your passkey is ready.');
    },
  });
}
