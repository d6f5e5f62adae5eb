import { useMutation } from '@tanstack/react-query';

import { useLocationAccess } from './useLocationAccess';
import { useSharingState } from './useSharingState';

/** Prompts for permission, and turns sharing on if it is granted. Show `SharingExplanation` first. */
export function useStartSharing() {
  const { requestAccess } = useLocationAccess();
  const { updateState } = useSharingState();
  return useMutation({
    async mutationFn() {
      const access = await requestAccess();
      if (access === 'granted') await updateState((state) => ({ ...state, isEnabled: true }));
      return access;
    },
  });
}
