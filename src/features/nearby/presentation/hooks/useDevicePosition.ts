import type { Position } from '@emmaus/contracts/geo';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showToast } from '@/components/Toast';
import type { LocationAccess } from '@/services/location/location.types';
import { useServices } from '@/services/ServicesContext';

import { useLocationAccess } from './useLocationAccess';
import { NO_POSITION_MESSAGES } from '../locationMessages';

interface DevicePosition {
  /** `null` without permission, and until a position arrives. */
  position: Position | null;
  access: LocationAccess | undefined;
  isLocating: boolean;
  /** Prompts for permission if necessary. A toast explains a `null` result. */
  requestPosition: () => Promise<Position | null>;
}

/** The phone's position, for use on the phone. It uploads nothing. */
export function useDevicePosition(): DevicePosition {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { access, requestAccess } = useLocationAccess();
  const positionQuery = queryOptions({
    queryKey: ['devicePosition'],
    queryFn: () => location.getPosition(),
  });
  const { data: position = null, isFetching } = useQuery({
    ...positionQuery,
    enabled: access === 'granted',
  });

  const request = useMutation({
    async mutationFn() {
      const nextAccess = await requestAccess();
      const nextPosition =
        nextAccess === 'granted'
          ? await queryClient.fetchQuery({ ...positionQuery, staleTime: 0 })
          : null;
      if (!nextPosition) showToast(NO_POSITION_MESSAGES[nextAccess], 'error');
      return nextPosition;
    },
  });

  return {
    position: access === 'granted' ? position : null,
    access,
    isLocating: isFetching || request.isPending,
    // The mutation has already shown its error.
    requestPosition: () => request.mutateAsync().catch(() => null),
  };
}
