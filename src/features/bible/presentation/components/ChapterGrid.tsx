import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useHasLargeText } from '@/components/useHasLargeText';
import { createThemedStyles, radii, spacing } from '@/theme';

import { BOOKS, type BookId } from '../../domain/books';
import { formatPassage } from '../../domain/passage';
import { isSameChapter, type ChapterReference } from '../../domain/verse';

interface ChapterGridProps {
  book: BookId;
  current: ChapterReference;
  onSelect: (chapter: ChapterReference) => void;
}

export function ChapterGrid({ book, current, onSelect }: ChapterGridProps) {
  const styles = useStyles();
  const cellWidth = useHasLargeText() ? '25%' : '20%';
  const chapters = Array.from({ length: BOOKS[book].chapterCount }, (_, index) => ({
    book,
    chapter: index + 1,
  }));
  return (
    <View style={styles.grid}>
      {chapters.map((reference) => {
        const isCurrent = isSameChapter(reference, current);
        return (
          <Touchable
            key={reference.chapter}
            label={formatPassage(reference)}
            onPress={() => onSelect(reference)}
            style={[styles.cell, { width: cellWidth }]}
          >
            <View style={[styles.tile, isCurrent && styles.currentTile]}>
              <Text variant="subheading" color={isCurrent ? 'background' : 'text'}>
                {reference.chapter}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingBottom: spacing.md },
  cell: { padding: spacing.xs },
  tile: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  currentTile: { backgroundColor: colors.text, borderColor: colors.text },
}));
