import type { BookId } from '../books';
import { groupParagraphs } from '../paragraphs';

const LONG_CLAUSE = 'word '.repeat(80);

function getParagraphStarts(book: BookId, texts: string[], anchorVerseNumber = 1) {
  const verses = texts.map((text, index) => ({ book, chapter: 1, verse: index + 1, text }));
  return groupParagraphs({ verses, headings: [] }, anchorVerseNumber).map(
    (paragraph) => paragraph.firstVerseNumber,
  );
}

it('ends a long paragraph only at the end of a sentence', () => {
  expect(getParagraphStarts('Gen', [`${LONG_CLAUSE};`, 'end.', 'Short.', 'Short.'])).toEqual([
    1, 3,
  ]);
});

it('starts a paragraph at the anchor verse', () => {
  expect(getParagraphStarts('Gen', ['One,', 'two,', 'three.'], 2)).toEqual([1, 2]);
});

it('gives each verse of poetry its own paragraph', () => {
  expect(getParagraphStarts('Ps', ['One,', 'two,', 'three.'])).toEqual([1, 2, 3]);
});
