import { formatCount } from '@/core/domain/displayText';

import { BOOKS, type BookId } from './books';
import { formatPassage, hasChapter, type Passage } from './passage';
import type { Verse } from './verse';

export interface Explanation {
  title: string;
  message: string;
}

/** By OSIS id. */
const DEUTEROCANONICAL_NAMES = new Map([
  ['Tob', 'Tobit'],
  ['Jdt', 'Judith'],
  ['GkEsth', 'Greek Esther'],
  ['Wis', 'The Book of Wisdom'],
  ['Sir', 'Sirach'],
  ['Bar', 'Baruch'],
  ['EpJer', 'The Letter of Jeremiah'],
  ['PrAzar', 'The Prayer of Azariah'],
  ['SgThree', 'The Song of the Three'],
  ['Sus', 'The story of Susanna'],
  ['Bel', 'Bel and the Dragon'],
  ['1Macc', '1 Maccabees'],
  ['2Macc', '2 Maccabees'],
]);

const BOOKS_WITH_GREEK_ADDITIONS: BookId[] = ['Esth', 'Dan'];
const OTHER_NUMBERING = 'Some Bibles use a different numbering.';

export function explainMissingBook(osisId: string): Explanation {
  const name = DEUTEROCANONICAL_NAMES.get(osisId);
  const traditions = name ? 'Catholic and Orthodox Bibles include it' : 'Some Bibles include it';
  return {
    title: `${name ?? 'That book'} isn’t in this translation`,
    message: `${traditions}. The American Standard Version has only the 66 books of the Protestant Bible.`,
  };
}

/** Explains the gaps in a chapter's numbering; with `verseNumbers`, only the gaps among those. */
export function explainOmittedVerses(
  chapterVerses: Verse[],
  verseNumbers?: number[],
): Explanation | null {
  const lastVerse = chapterVerses.at(-1);
  if (!lastVerse) return null;
  const presentNumbers = new Set(chapterVerses.map(({ verse }) => verse));
  const allNumbers = Array.from({ length: lastVerse.verse }, (_, index) => index + 1);
  const omittedNumbers = (verseNumbers ?? allNumbers).filter(
    (verse) => verse < lastVerse.verse && !presentNumbers.has(verse),
  );
  if (omittedNumbers.length === 0) return null;
  return {
    title: `This translation omits ${formatPassage({ ...lastVerse, verseNumbers: omittedNumbers })}`,
    message: 'The oldest manuscripts don’t have these words, so the translators left them out.',
  };
}

/** Returns `null` when the ASV has `passage`. `chapterVerses` is empty until the chapter has loaded. */
export function explainMissingPassage(
  passage: Passage,
  chapterVerses: Verse[],
): Explanation | null {
  const { book, chapter, verseNumbers } = passage;
  if (!hasChapter(passage)) {
    return {
      title: `${BOOKS[book].name} has ${formatCount(BOOKS[book].chapterCount, 'chapter')} here`,
      message: BOOKS_WITH_GREEK_ADDITIONS.includes(book)
        ? 'Catholic and Orthodox Bibles have a longer form of this book.'
        : OTHER_NUMBERING,
    };
  }
  const lastVerseNumber = chapterVerses.at(-1)?.verse;
  if (lastVerseNumber && (verseNumbers[0] ?? 1) > lastVerseNumber) {
    return {
      title: `${formatPassage({ book, chapter })} ends at verse ${lastVerseNumber} here`,
      message: OTHER_NUMBERING,
    };
  }
  return explainOmittedVerses(chapterVerses, verseNumbers);
}
