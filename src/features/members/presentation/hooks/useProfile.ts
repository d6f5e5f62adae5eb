import type { Profile } from '@emmaus/contracts/profile';
import { MINUTE_MS } from '@emmaus/contracts/time';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useOptionalMember } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';

import { useIsMemberVisible } from './useIsMemberVisible';
import { fetchProfile, profileKeys } from '../../data/profile.repository';
import { DELETED_MEMBER_NAME, UNAVAILABLE_MEMBER_NAME } from '../../domain/memberNames';

const CACHE_DURATION_MS = 15 * MINUTE_MS;

interface ProfileQuery {
  /** `undefined` until it has loaded; `null` for a blocked, suspended or deleted member. */
  data: Profile | null | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** One cached read per member. As in the rules, an editor also gets blocked and suspended ones. */
export function useProfile(
  userId: string | null,
  { staleTime = CACHE_DURATION_MS } = {},
): ProfileQuery {
  const { backend } = useServices();
  const viewer = useOptionalMember();
  const isMemberVisible = useIsMemberVisible();
  const isReadable = userId !== null && (isMemberVisible(userId) || viewer?.role === 'editor');
  const shouldFetch = isReadable && viewer !== null && viewer.id !== userId;

  const { data, error, refetch } = useQuery({
    queryKey: profileKeys.detail(userId),
    queryFn: shouldFetch ? () => fetchProfile(backend, userId) : skipToken,
    staleTime,
    gcTime: CACHE_DURATION_MS,
  });

  if (viewer?.id === userId) return { data: viewer, error: null, refetch };
  return { data: isReadable ? data : null, error, refetch };
}

/** `null` is a deleted member. */
export function useMemberName(userId: string | null): string {
  const { data: profile, error } = useProfile(userId);
  if (userId === null) return DELETED_MEMBER_NAME;
  if (profile === undefined) return error ? 'Member' : '…';
  return profile?.displayName ?? UNAVAILABLE_MEMBER_NAME;
}
