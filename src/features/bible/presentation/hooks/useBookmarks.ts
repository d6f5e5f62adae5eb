import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';
import { useServices } from '@/services/ServicesContext';

import { storedBookmarks } from '../../data/bible.storage';
import { withoutPassage, withPassage } from '../../domain/bookmarks';
import type { Passage } from '../../domain/passage';

export function useBookmarks() {
  const { clock } = useServices();
  const { value: bookmarks, isLoaded, updateValue } = useStoredValue(storedBookmarks);
  return {
    bookmarks,
    isLoaded,
    addBookmark: (passage: Passage) =>
      updateValue((current) => withPassage(current, passage, clock.getTime())),
    removeBookmark: (passage: Passage) =>
      updateValue((current) => withoutPassage(current, passage)),
  };
}
