import type { BookId } from './books';
import type { ChapterText, Verse } from './verse';

const POETRY_BOOKS: BookId[] = ['Job', 'Ps', 'Prov', 'Song', 'Lam'];
const MIN_PARAGRAPH_LENGTH = 400;
const SENTENCE_END = /[.?!]\)?$/;

export interface Paragraph {
  firstVerseNumber: number;
  heading: string | null;
  verses: Verse[];
}

function isComplete({ verses }: Paragraph): boolean {
  const text = verses.map((verse) => verse.text).join(' ');
  return text.length >= MIN_PARAGRAPH_LENGTH && SENTENCE_END.test(text);
}

/**
 * The source has no paragraph marks, so prose is divided by length at the end of a sentence.
 * `anchorVerseNumber` always starts a paragraph, because nested text has no layout to scroll to.
 */
export function groupParagraphs(
  { verses, headings }: ChapterText,
  anchorVerseNumber: number,
): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  for (const verse of verses) {
    const lastParagraph = paragraphs.at(-1);
    const heading = headings.find((candidate) => candidate.verse === verse.verse)?.text ?? null;
    const mustStartParagraph =
      heading !== null || verse.verse === anchorVerseNumber || POETRY_BOOKS.includes(verse.book);

    if (lastParagraph && !mustStartParagraph && !isComplete(lastParagraph))
      lastParagraph.verses.push(verse);
    else paragraphs.push({ firstVerseNumber: verse.verse, heading, verses: [verse] });
  }
  return paragraphs;
}
