import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import { useScreenLayout } from '@/components/screen/screenLayout';
import { spacing } from '@/theme';

/**
 * Tracks the paragraph at the top of a chapter. Whenever that paragraph is laid out, on opening or
 * after a change of text size, it is scrolled back to the top.
 */
export function useVerseAnchor(initialVerseNumber: number) {
  const headerHeight = useScreenLayout().contentPadding.paddingTop;
  const scrollRef = useRef<ScrollView>(null);
  const paragraphOffsets = useRef(new Map<number, number>());
  const [topVerseNumber, setTopVerseNumber] = useState(initialVerseNumber);

  function handleParagraphLayout(verseNumber: number, offset: number) {
    paragraphOffsets.current.set(verseNumber, offset);
    if (verseNumber !== topVerseNumber || verseNumber === 1) return;
    // The layout event can precede the native mount, and scrollTo is clamped to the mounted content.
    requestAnimationFrame(() =>
      scrollRef.current?.scrollTo({ y: offset - headerHeight - spacing.lg, animated: false }),
    );
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const topOffset = nativeEvent.contentOffset.y + headerHeight + spacing.xxxl;
    const passedParagraphs = [...paragraphOffsets.current].filter(
      ([, offset]) => offset <= topOffset,
    );
    setTopVerseNumber(Math.max(1, ...passedParagraphs.map(([verseNumber]) => verseNumber)));
  }

  return { scrollRef, topVerseNumber, handleParagraphLayout, handleScroll };
}
