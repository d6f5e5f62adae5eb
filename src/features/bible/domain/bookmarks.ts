import type { Passage } from './passage';
import { isSameChapter, type ChapterReference } from './verse';

export interface Bookmark extends Passage {
  createdAt: number;
}

export function getBookmarkedVerseNumbers(
  bookmarks: Bookmark[],
  chapter: ChapterReference,
): number[] {
  return bookmarks.flatMap((bookmark) =>
    isSameChapter(bookmark, chapter) ? bookmark.verseNumbers : [],
  );
}

/** Removes the verses of `passage` from every bookmark, and drops those that become empty. */
export function withoutPassage(bookmarks: Bookmark[], passage: Passage): Bookmark[] {
  return bookmarks.flatMap((bookmark) => {
    if (!isSameChapter(bookmark, passage)) return [bookmark];
    const verseNumbers = bookmark.verseNumbers.filter(
      (verse) => !passage.verseNumbers.includes(verse),
    );
    return verseNumbers.length > 0 ? [{ ...bookmark, verseNumbers }] : [];
  });
}

/** The newest bookmark is first, and a verse is in at most one. */
export function withPassage(
  bookmarks: Bookmark[],
  passage: Passage,
  createdAt: number,
): Bookmark[] {
  const { book, chapter, verseNumbers } = passage;
  return [{ book, chapter, verseNumbers, createdAt }, ...withoutPassage(bookmarks, passage)];
}
