import {
  decodePassage,
  encodePassage,
  extractPassage,
  extractPassageOrNeighbors,
  formatPassage,
  getAdjacentChapter,
  type Passage,
} from '../passage';

const ROMANS_8: Passage = { book: 'Rom', chapter: 8, verseNumbers: [28, 37, 38, 39] };

it('formats consecutive verses as a range', () => {
  expect(formatPassage(ROMANS_8)).toBe('Romans 8:28, 37–39');
});

it('cites one psalm in the singular', () => {
  expect(formatPassage({ book: 'Ps', chapter: 23 })).toBe('Psalm 23');
});

it('decodes an encoded passage', () => {
  expect(decodePassage(encodePassage(ROMANS_8))).toEqual(ROMANS_8);
});

it.each([undefined, 'Tob.4', 'John.22', 'John.0', 'toString.1', 'John.3.x'])(
  'decodes %s as null',
  (value) => {
    expect(decodePassage(value)).toBeNull();
  },
);

it('steps from Malachi 4 to Matthew 1', () => {
  expect(getAdjacentChapter({ book: 'Mal', chapter: 4 }, 1)).toEqual({ book: 'Matt', chapter: 1 });
});

it('steps back from Exodus 1 to Genesis 50', () => {
  expect(getAdjacentChapter({ book: 'Exod', chapter: 1 }, -1)).toEqual({
    book: 'Gen',
    chapter: 50,
  });
});

it('has no chapter after Revelation 22', () => {
  expect(getAdjacentChapter({ book: 'Rev', chapter: 22 }, 1)).toBeNull();
});

it('marks skipped verses in an excerpt with an ellipsis', () => {
  const verses = [28, 29, 37, 38].map((verse) => ({ ...ROMANS_8, verse, text: `v${verse}` }));

  expect(extractPassage(ROMANS_8, verses).text).toBe('v28 … v37 v38');
});

it('offers the verses around an omitted one', () => {
  const verses = [35, 36, 38].map((verse) => ({ ...ROMANS_8, verse, text: `v${verse}` }));

  expect(
    extractPassageOrNeighbors({ ...ROMANS_8, verseNumbers: [37] }, verses).verseNumbers,
  ).toEqual([36, 38]);
});
