import { BOOK_IDS, type BookId } from './books';

export interface ChapterReference {
  book: BookId;
  chapter: number;
}

export interface VerseReference extends ChapterReference {
  verse: number;
}

export interface Verse extends VerseReference {
  text: string;
}

export interface ChapterText {
  verses: Verse[];
  /** Psalm titles and the letters of Psalm 119. Each stands above its `verse`. */
  headings: Verse[];
}

/** The database key, BBCCCVVV, which sorts in canonical order. */
export function computeVerseId({ book, chapter, verse }: VerseReference): number {
  return (BOOK_IDS.indexOf(book) + 1) * 1_000_000 + chapter * 1000 + verse;
}

export function isSameChapter(first: ChapterReference, second: ChapterReference): boolean {
  return first.book === second.book && first.chapter === second.chapter;
}
