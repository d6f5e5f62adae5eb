import { BOOK_IDS, BOOKS, isBookId, type BookId } from './books';
import type { ChapterReference, Verse } from './verse';

export interface Passage extends ChapterReference {
  /** Ascending. Empty for the whole chapter. */
  verseNumbers: number[];
}

export interface Excerpt extends Passage {
  text: string;
}

export function hasChapter({ book, chapter }: ChapterReference): boolean {
  return chapter >= 1 && chapter <= BOOKS[book].chapterCount;
}

/** Crosses into the adjacent book. Returns `null` before Genesis 1 and after Revelation 22. */
export function getAdjacentChapter(
  { book, chapter }: ChapterReference,
  step: 1 | -1,
): ChapterReference | null {
  const inSameBook = { book, chapter: chapter + step };
  if (hasChapter(inSameBook)) return inSameBook;
  const adjacentBook = BOOK_IDS[BOOK_IDS.indexOf(book) + step];
  if (!adjacentBook) return null;
  return { book: adjacentBook, chapter: step === 1 ? 1 : BOOKS[adjacentBook].chapterCount };
}

export function sortVerseNumbers(verseNumbers: number[]): number[] {
  return [...new Set(verseNumbers)].sort((first, second) => first - second);
}

/** The book is "Psalms", but one chapter of it is cited as "Psalm 23". */
export function getCitedBookName(book: BookId): string {
  return book === 'Ps' ? 'Psalm' : BOOKS[book].name;
}

/** "Psalm 23", "John 3:16" or "Romans 8:28, 38–39". */
export function formatPassage({
  book,
  chapter,
  verseNumbers = [],
}: ChapterReference & Partial<Passage>): string {
  const rangeStarts = verseNumbers.filter((verse) => !verseNumbers.includes(verse - 1));
  const rangeEnds = verseNumbers.filter((verse) => !verseNumbers.includes(verse + 1));
  const ranges = rangeStarts.map((start, index) =>
    start === rangeEnds[index] ? `${start}` : `${start}–${rangeEnds[index]}`,
  );
  const chapterName = `${getCitedBookName(book)} ${chapter}`;
  return ranges.length === 0 ? chapterName : `${chapterName}:${ranges.join(', ')}`;
}

/** The `passage` parameter of the reader's route, such as "Rom.8.38,39". */
export function encodePassage({ book, chapter, verseNumbers }: Passage): string {
  return [book, chapter, verseNumbers.join(',')].filter(Boolean).join('.');
}

/** Returns `null` for anything that does not name a chapter of the ASV. */
export function decodePassage(value: unknown): Passage | null {
  const [, book = '', chapter, verses] =
    String(value).match(/^(\w+)\.(\d+)(?:\.(\d+(?:,\d+)*))?$/) ?? [];
  if (!isBookId(book)) return null;
  const verseNumbers = sortVerseNumbers(verses?.split(',').map(Number) ?? []);
  const passage = { book, chapter: Number(chapter), verseNumbers };
  return hasChapter(passage) ? passage : null;
}

/** Narrows `passage` to the verses that the chapter has. An ellipsis marks each gap in `text`. */
export function extractPassage(passage: Passage, chapterVerses: Verse[]): Excerpt {
  const verses = chapterVerses.filter(({ verse }) => passage.verseNumbers.includes(verse));
  const texts = verses.map(({ verse, text }, index) =>
    index === 0 || verses[index - 1]?.verse === verse - 1 ? text : `… ${text}`,
  );
  const { book, chapter } = passage;
  return { book, chapter, verseNumbers: verses.map(({ verse }) => verse), text: texts.join(' ') };
}

/** Falls back to the adjacent verses when the chapter has none of those in `passage`. */
export function extractPassageOrNeighbors(passage: Passage, chapterVerses: Verse[]): Excerpt {
  const excerpt = extractPassage(passage, chapterVerses);
  if (excerpt.verseNumbers.length > 0) return excerpt;
  const verseNumbers = passage.verseNumbers.flatMap((verse) => [verse - 1, verse + 1]);
  return extractPassage({ ...passage, verseNumbers }, chapterVerses);
}

/** Names no app, because that could out the sender. */
export function formatQuotation(excerpt: Excerpt): string {
  return `“${excerpt.text}”\n${formatPassage(excerpt)} (ASV)`;
}
