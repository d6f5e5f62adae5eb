import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';

import { bibleKeys, readChapter } from '../../data/bible.repository';
import type { ChapterReference } from '../../domain/verse';

export function useChapter(chapter: ChapterReference) {
  const { database } = useServices();
  return useQuery({
    queryKey: bibleKeys.chapter(chapter),
    queryFn: () => readChapter(database, chapter),
    staleTime: Infinity,
  });
}
