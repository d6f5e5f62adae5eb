import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useOnForeground } from '@/core/presentation/hooks/useOnForeground';
import { useServices } from '@/services/ServicesContext';

const ACCESS_QUERY_KEY = ['device', 'locationAccess'];

/** `access` is `undefined` until the system has answered. Only `requestAccess` prompts. */
export function useLocationAccess() {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data: access, refetch } = useQuery({
    queryKey: ACCESS_QUERY_KEY,
    queryFn: () => location.getAccess(),
    staleTime: 0,
  });
  useOnForeground(refetch);

  const requestAccess = useCallback(async () => {
    await location.requestPermission();
    const nextAccess = await location.getAccess();
    queryClient.setQueryData(ACCESS_QUERY_KEY, nextAccess);
    return nextAccess;
  }, [location, queryClient]);

  return { access, recheckAccess: refetch, requestAccess };
}
