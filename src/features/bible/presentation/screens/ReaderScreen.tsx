import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';

import { storedReadingPosition, storedTextSizePercent } from '../../data/bible.storage';
import { decodePassage } from '../../domain/passage';
import { ChapterSkeleton } from '../components/ChapterSkeleton';
import { Reader } from '../components/Reader';

/** Opens at the route's `passage` with its verses selected, or else where reading was left. */
export function ReaderScreen() {
  const parameters = useLocalSearchParams<{ passage?: string }>();
  const passage = decodePassage(parameters.passage);
  const readingPosition = useStoredValue(storedReadingPosition);
  const textSize = useStoredValue(storedTextSizePercent);

  if (!readingPosition.isLoaded || !textSize.isLoaded) {
    return (
      <Screen title="Bible">
        <ScreenScrollView>
          <ChapterSkeleton />
        </ScreenScrollView>
      </Screen>
    );
  }
  if (!passage) return <Reader initialStart={readingPosition.value} initialVerseNumbers={[]} />;

  const { book, chapter, verseNumbers } = passage;
  return (
    <Reader
      key={parameters.passage}
      initialStart={{ book, chapter, verse: verseNumbers[0] ?? 1 }}
      initialVerseNumbers={verseNumbers}
    />
  );
}
