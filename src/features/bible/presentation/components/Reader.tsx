import { router } from 'expo-router';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState } from 'react';

import { playLightHaptic } from '@/components/haptics';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { Sheet } from '@/components/Sheet';

import { BookPicker } from './BookPicker';
import { ChapterBar } from './ChapterBar';
import { ChapterButton } from './ChapterButton';
import { ChapterView } from './ChapterView';
import { FloatingBarProvider } from './FloatingBarProvider';
import { SelectionPanel } from './SelectionPanel';
import { TextSizePicker } from './TextSizePicker';
import { extractPassage } from '../../domain/passage';
import { computeVerseId, type ChapterReference, type VerseReference } from '../../domain/verse';
import { useChapter } from '../hooks/useChapter';

interface ReaderProps {
  initialStart: VerseReference;
  initialVerseNumbers: number[];
}

export function Reader({ initialStart, initialVerseNumbers }: ReaderProps) {
  const [start, setStart] = useState(initialStart);
  const [selectedVerseNumbers, setSelectedVerseNumbers] = useState(initialVerseNumbers);
  const [openSheet, setOpenSheet] = useState<'books' | 'textSize' | null>(null);
  const chapterVerses = useChapter(start).data?.verses ?? [];
  const selection = extractPassage({ ...start, verseNumbers: selectedVerseNumbers }, chapterVerses);

  const closeSheet = () => setOpenSheet(null);
  const clearSelection = () => setSelectedVerseNumbers([]);

  function openChapter(chapter: ChapterReference) {
    setStart({ ...chapter, verse: 1 });
    clearSelection();
    closeSheet();
  }

  const toggleVerse = useCallback((verseNumber: number) => {
    playLightHaptic();
    setSelectedVerseNumbers((current) =>
      current.includes(verseNumber)
        ? current.filter((selected) => selected !== verseNumber)
        : [...current, verseNumber],
    );
  }, []);

  const bar =
    selection.verseNumbers.length > 0 ? (
      <SelectionPanel selection={selection} onClose={clearSelection} />
    ) : (
      <ChapterBar current={start} onSelect={openChapter} />
    );

  return (
    <FloatingBarProvider bar={bar}>
      <Screen
        title="Bible"
        titleElement={<ChapterButton chapter={start} onPress={() => setOpenSheet('books')} />}
        actions={
          <>
            <IconButton
              icon={Search}
              label="Search the Bible"
              onPress={() => router.push('/bible/search')}
            />
            <IconButton
              icon={ALargeSmall}
              label="Text size"
              onPress={() => setOpenSheet('textSize')}
            />
          </>
        }
      >
        <ChapterView
          key={computeVerseId(start)}
          start={start}
          selectedVerseNumbers={selectedVerseNumbers}
          onVersePress={toggleVerse}
        />
        <Sheet
          title="Books"
          isOpen={openSheet === 'books'}
          onClose={closeSheet}
          isScrollable={false}
        >
          <BookPicker current={start} onSelect={openChapter} />
        </Sheet>
        <Sheet title="Text size" isOpen={openSheet === 'textSize'} onClose={closeSheet}>
          <TextSizePicker />
        </Sheet>
      </Screen>
    </FloatingBarProvider>
  );
}
