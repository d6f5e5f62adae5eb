import { useFocusEffect } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Note } from '@/components/Note';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { Text } from '@/components/Text';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';
import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';
import { BAR_MAX_FONT_SCALE, spacing } from '@/theme';

import { ChapterSkeleton } from './ChapterSkeleton';
import { VerseParagraph } from './VerseParagraph';
import { storedReadingPosition, storedTextSizePercent } from '../../data/bible.storage';
import { getBookmarkedVerseNumbers } from '../../domain/bookmarks';
import { explainOmittedVerses } from '../../domain/missingText';
import { groupParagraphs } from '../../domain/paragraphs';
import { formatPassage, getCitedBookName } from '../../domain/passage';
import type { VerseReference } from '../../domain/verse';
import { useBookmarks } from '../hooks/useBookmarks';
import { useChapter } from '../hooks/useChapter';
import { useVerseAnchor } from '../hooks/useVerseAnchor';

interface ChapterViewProps {
  /** The verse to open at. Remount the view to change it. */
  start: VerseReference;
  selectedVerseNumbers: number[];
  onVersePress: (verseNumber: number) => void;
}

export function ChapterView({ start, selectedVerseNumbers, onVersePress }: ChapterViewProps) {
  const { data: chapterText, error, refetch } = useChapter(start);
  const { bookmarks } = useBookmarks();
  const { value: textSizePercent } = useStoredValue(storedTextSizePercent);
  const { updateValue: updateReadingPosition } = useStoredValue(storedReadingPosition);
  const { scrollRef, topVerseNumber, handleParagraphLayout, handleScroll } = useVerseAnchor(
    start.verse,
  );

  useFocusEffect(
    useCallback(() => {
      void updateReadingPosition(() => ({ ...start, verse: topVerseNumber }));
    }, [start, topVerseNumber, updateReadingPosition]),
  );

  const paragraphs = useMemo(
    () => chapterText && groupParagraphs(chapterText, start.verse),
    [chapterText, start],
  );
  const bookmarkedVerseNumbers = useMemo(
    () => getBookmarkedVerseNumbers(bookmarks, start),
    [bookmarks, start],
  );
  const omission = explainOmittedVerses(chapterText?.verses ?? []);

  return (
    <ScreenScrollView ref={scrollRef} testID="chapter" onScroll={handleScroll}>
      <View accessible role="heading" aria-label={formatPassage(start)} style={styles.title}>
        <Text variant="overline" color="textSecondary" align="center">
          {getCitedBookName(start.book)}
        </Text>
        <Text variant="numeral" align="center" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {start.chapter}
        </Text>
      </View>
      {!paragraphs && (
        <QueryFallback error={error} onRetry={refetch} skeleton={<ChapterSkeleton />} />
      )}
      {paragraphs?.map((paragraph) => (
        <View
          key={paragraph.firstVerseNumber}
          onLayout={({ nativeEvent }) =>
            handleParagraphLayout(paragraph.firstVerseNumber, nativeEvent.layout.y)
          }
        >
          <VerseParagraph
            paragraph={paragraph}
            textSizePercent={textSizePercent}
            selectedVerseNumbers={selectedVerseNumbers}
            bookmarkedVerseNumbers={bookmarkedVerseNumbers}
            onVersePress={onVersePress}
          />
        </View>
      ))}
      {omission && <Note icon={Info}>{`${omission.title}. ${omission.message}`}</Note>}
      {paragraphs && (
        <Text variant="caption" color="textSecondary" align="center" style={styles.credit}>
          American Standard Version, 1901
        </Text>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md },
  credit: { marginVertical: spacing.lg },
});
