import { useLiveQuery } from '@/core/presentation/hooks/useLiveQuery';
import { useOptionalMember } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';

import { createOwnProposalsSource } from '../../data/meetup.repository';

export function useOwnProposals() {
  const { backend } = useServices();
  const member = useOptionalMember();
  return useLiveQuery(member && createOwnProposalsSource(backend, member.id));
}
