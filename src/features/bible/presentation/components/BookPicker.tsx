import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, spacing } from '@/theme';

import { ChapterGrid } from './ChapterGrid';
import { BOOK_IDS, BOOKS, getTestament, TESTAMENT_OPTIONS, type BookId } from '../../domain/books';
import type { ChapterReference } from '../../domain/verse';

const ROW_HEIGHT = 52;

interface BookPickerProps {
  current: ChapterReference;
  onSelect: (chapter: ChapterReference) => void;
}

/** The books of one testament. A book expands to its chapters. */
export function BookPicker({ current, onSelect }: BookPickerProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [testament, setTestament] = useState(getTestament(current.book));
  const [expandedBook, setExpandedBook] = useState<BookId | null>(current.book);

  function handleBookLayout(book: BookId, offset: number) {
    if (book !== expandedBook) return;
    const y = Math.max(0, offset - ROW_HEIGHT);
    requestAnimationFrame(() =>
      scrollRef.current?.scrollTo({ y, animated: book !== current.book }),
    );
  }

  function renderBook(book: BookId) {
    const isExpanded = book === expandedBook;
    return (
      <View
        key={book}
        onLayout={({ nativeEvent }) => handleBookLayout(book, nativeEvent.layout.y)}
        style={styles.book}
      >
        <Touchable
          label={BOOKS[book].name}
          aria-expanded={isExpanded}
          onPress={() => setExpandedBook(isExpanded ? null : book)}
          style={styles.row}
        >
          <Text
            variant="subheading"
            color={book === current.book ? 'primary' : 'text'}
            style={styles.name}
          >
            {BOOKS[book].name}
          </Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
        </Touchable>
        {isExpanded && <ChapterGrid book={book} current={current} onSelect={onSelect} />}
      </View>
    );
  }

  return (
    <>
      <SegmentedPicker
        label="Testament"
        options={TESTAMENT_OPTIONS}
        value={testament}
        onChange={setTestament}
      />
      <ScrollView key={testament} ref={scrollRef}>
        {BOOK_IDS.filter((book) => getTestament(book) === testament).map(renderBook)}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  book: { borderBottomColor: colors.border, borderBottomWidth: 1 },
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  name: { flex: 1 },
}));
