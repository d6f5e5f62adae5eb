import type { Position } from '@emmaus/contracts/geo';
import {
  NEARBY_MAX_MEMBER_COUNT,
  NEARBY_PAGE_SIZE,
  type NearbyResult,
  type SearchRadiusKm,
} from '@emmaus/contracts/nearby';
import { MINUTE_MS } from '@emmaus/contracts/time';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useIsMemberVisible } from '@/features/members/presentation/hooks/useIsMemberVisible';
import { useServices } from '@/services/ServicesContext';

import { findNearbyMembers, nearbyKeys } from '../../data/nearby.repository';

export function useNearbyMembers(origin: Position, radiusKm: SearchRadiusKm) {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isMemberVisible = useIsMemberVisible();
  const queryKey = nearbyKeys.search(origin, radiusKm);
  const getLoadedCount = () =>
    queryClient.getQueryData<NearbyResult>(queryKey)?.members.length ?? 0;

  // Searches have a daily limit, so a hidden tab makes none, and a recent result is reused.
  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: () =>
      findNearbyMembers(backend, radiusKm, Math.max(NEARBY_PAGE_SIZE, getLoadedCount())),
    enabled: isFocused,
    staleTime: 5 * MINUTE_MS,
  });

  const expansion = useMutation({
    async mutationFn() {
      const memberLimit = Math.min(NEARBY_MAX_MEMBER_COUNT, 2 * getLoadedCount());
      queryClient.setQueryData(queryKey, await findNearbyMembers(backend, radiusKm, memberLimit));
    },
  });

  // A block takes effect before the next search.
  const members = useMemo(
    () => data?.members.filter(({ userId }) => isMemberVisible(userId)),
    [data, isMemberVisible],
  );

  return {
    members,
    error: isFetching ? null : error,
    refetch,
    hasMore: data?.hasMore ?? false,
    canLoadMore: !!data?.hasMore && data.members.length < NEARBY_MAX_MEMBER_COUNT,
    isLoadingMore: expansion.isPending,
    loadMore: expansion.mutate,
  };
}
