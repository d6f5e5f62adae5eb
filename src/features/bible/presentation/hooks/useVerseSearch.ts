import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/services/ServicesContext';

import {
  bibleKeys,
  SEARCH_PAGE_SIZE,
  searchVerses,
  type SearchRequest,
} from '../../data/bible.repository';

export function useVerseSearch() {
  const { database } = useServices();
  const [request, setRequest] = useState<SearchRequest>({
    query: '',
    testament: 'both',
    limit: SEARCH_PAGE_SIZE,
  });
  const {
    data: result,
    error,
    isPlaceholderData,
    refetch,
  } = useQuery({
    queryKey: bibleKeys.search(request),
    queryFn: () => searchVerses(database, request),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });

  return {
    request,
    /** The previous request's result until the current one arrives. */
    result,
    error,
    refetch,
    updateRequest(changes: Partial<SearchRequest>) {
      setRequest((current) => ({ ...current, limit: SEARCH_PAGE_SIZE, ...changes }));
    },
    loadMore() {
      if (isPlaceholderData || !result || result.totalCount <= request.limit) return;
      setRequest((current) => ({ ...current, limit: current.limit * 2 }));
    },
  };
}
