import type { MeetupGroup } from '@emmaus/contracts/curated/collections';
import { MINUTE_MS } from '@emmaus/contracts/time';
import { useQuery } from '@tanstack/react-query';

import { useCuratedRows } from '@/features/content/presentation/hooks/useCuratedRows';
import { useCuratedSync } from '@/features/content/presentation/hooks/useCuratedSync';

import { meetupKeys } from '../../data/meetup.repository';

/** The groups of the local store. Member counts change often, so it syncs without waiting 24 h. */
export function useGroups(): MeetupGroup[] | undefined {
  const syncCollections = useCuratedSync();
  useQuery({
    queryKey: meetupKeys.countSync,
    queryFn: () => syncCollections(['meetupGroups']).then(() => null),
    staleTime: 5 * MINUTE_MS,
  });
  return useCuratedRows('meetupGroups');
}
