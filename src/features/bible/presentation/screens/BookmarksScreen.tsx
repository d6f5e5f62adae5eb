import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';

import { EmptyState } from '@/components/EmptyState';
import { playLightHaptic } from '@/components/haptics';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { ScreenList } from '@/components/screen/ScreenList';
import { SkeletonCards } from '@/components/Skeleton';
import { showToast } from '@/components/Toast';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';
import { useServices } from '@/services/ServicesContext';

import { bibleKeys, readExcerpts } from '../../data/bible.repository';
import { encodePassage, formatPassage, type Excerpt } from '../../domain/passage';
import { PassageCard } from '../components/PassageCard';
import { useBookmarks } from '../hooks/useBookmarks';

function BookmarkCard({ excerpt }: { excerpt: Excerpt }) {
  const { removeBookmark } = useBookmarks();
  const reference = formatPassage(excerpt);

  function handleRemove() {
    playLightHaptic();
    showToast(`${reference} removed`);
    void removeBookmark(excerpt);
  }

  const removeButton = (
    <IconButton
      icon={Bookmark}
      label={`Remove ${reference} from bookmarks`}
      variant="plain"
      color="primary"
      isFilled
      onPress={handleRemove}
    />
  );
  return (
    <PassageCard passage={excerpt} lineLimit={5} action={removeButton}>
      {excerpt.text}
    </PassageCard>
  );
}

export function BookmarksScreen() {
  const { database } = useServices();
  const { bookmarks, isLoaded } = useBookmarks();
  const {
    data: excerpts,
    error,
    refetch,
  } = useQuery({
    queryKey: bibleKeys.excerpts(bookmarks),
    queryFn: () => readExcerpts(database, bookmarks),
    placeholderData: keepPreviousData,
    enabled: isLoaded,
  });

  return (
    <Screen title="Bookmarks" subtitle="Kept only on this phone">
      <ScreenList
        data={excerpts ?? []}
        keyExtractor={encodePassage}
        renderItem={({ item }) => <BookmarkCard excerpt={item} />}
        ListEmptyComponent={
          excerpts ? (
            <EmptyState
              icon={Bookmark}
              title="No bookmarks yet"
              message="Tap a verse as you read, then choose Bookmark to keep it here."
              action={{
                label: 'Keep reading',
                variant: 'secondary',
                onPress: () => router.dismissTo('/bible'),
              }}
            />
          ) : (
            <QueryFallback
              error={error}
              onRetry={refetch}
              skeleton={<SkeletonCards lineCount={2} />}
            />
          )
        }
      />
    </Screen>
  );
}
