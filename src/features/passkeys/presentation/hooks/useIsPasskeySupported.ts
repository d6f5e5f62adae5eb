import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';

import { passkeyKeys } from '../../data/passkeys.repository';

export function useIsPasskeySupported(): boolean {
  const { passkeys } = useServices();
  const { data: isSupported = false } = useQuery({
    queryKey: passkeyKeys.support,
    queryFn: () => passkeys.isSupported(),
    staleTime: Infinity,
  });
  return isSupported;
}
