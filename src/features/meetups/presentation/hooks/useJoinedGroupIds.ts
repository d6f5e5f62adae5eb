import { useMemo } from 'react';

import { useLiveQuery } from '@/core/presentation/hooks/useLiveQuery';
import { useOptionalMember } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';

import { createMembershipsSource } from '../../data/meetup.repository';

/** `joinedGroupIds` is `undefined` for a visitor, and until the server has answered. */
export function useJoinedGroupIds() {
  const { backend } = useServices();
  const member = useOptionalMember();
  const { data, ...query } = useLiveQuery(member && createMembershipsSource(backend, member.id));
  const joinedGroupIds = useMemo(() => data && new Set(data.map(({ groupId }) => groupId)), [data]);
  return { ...query, joinedGroupIds };
}
