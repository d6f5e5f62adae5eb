import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/core/presentation/hooks/useIsOnline';
import { useNow } from '@/core/presentation/hooks/useNow';
import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';
import { showErrorToast } from '@/core/presentation/showErrorToast';
import { useServices } from '@/services/ServicesContext';

import { fetchNewsFeed, storedNewsFeed } from '../../data/newsFeed.repository';

/** The cached feed, or `null` without one. A cache older than `maxAgeMs` is refreshed silently. */
export function useNewsFeed(maxAgeMs: number) {
  const { backend, clock } = useServices();
  const isOnline = useIsOnline();
  const now = useNow();
  const { value: feed, isLoaded, updateValue } = useStoredValue(storedNewsFeed);
  const { mutate, mutateAsync, error } = useMutation({
    async mutationFn() {
      const latestFeed = await fetchNewsFeed(backend);
      await updateValue(() => ({ ...latestFeed, fetchedAt: clock.getTime() }));
    },
    onError: undefined,
  });

  // A time in the future means that the phone's clock was corrected.
  const isStale = isLoaded && (!feed || Math.abs(now - feed.fetchedAt) >= maxAgeMs);
  useEffect(() => {
    if (isStale && isOnline) mutate();
  }, [isStale, isOnline, mutate]);

  return { feed, error, refreshFeed: () => mutateAsync().catch(showErrorToast) };
}
