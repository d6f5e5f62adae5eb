import { BOOK_IDS, BOOKS } from '@/features/bible/domain/books';
import type { Verse } from '@/features/bible/domain/verse';

import bibleAsset from '../../../assets/bible/asv-v1.db';
import { createFakeDatabase } from '../../../test/support/fakes/fakeDatabase';
import { readCorrectedText } from '../errata';

async function selectRows<Row>(sql: string, ...parameters: string[]) {
  return (await createFakeDatabase().openAsset(bibleAsset)).selectRows<Row>(sql, parameters);
}

it('has 66 books, 1,189 chapters and 31,086 verses', async () => {
  expect(
    await selectRows(`SELECT count(DISTINCT book) AS bookCount, count(DISTINCT id / 1000) AS chapterCount,
      count(*) AS verseCount FROM verses`),
  ).toEqual([{ bookCount: 66, chapterCount: 1189, verseCount: 31_086 }]);
});

it('has the chapter counts that the book picker offers', async () => {
  expect(
    await selectRows(
      'SELECT book, max(chapter) AS chapterCount FROM verses GROUP BY book ORDER BY id',
    ),
  ).toEqual(BOOK_IDS.map((book) => ({ book, chapterCount: BOOKS[book].chapterCount })));
});

it('was built from the current errata', async () => {
  const storedVerses = await selectRows<Verse>('SELECT text FROM verses ORDER BY id');

  const staleVerses = readCorrectedText().verses.filter(
    ({ text }, index) => text !== storedVerses[index]?.text,
  );

  expect(staleVerses).toEqual([]);
});

it.each([
  ['Ps.23.4', 'Yea, though I walk'],
  ['Rom.3.5', 'if our unrighteousness commendeth'],
  ['John.20.25', 'and put my finger into the print of the nails, and put my hand'],
  ['Rev.19.16', 'King of Kings'],
])('corrects %s to "%s"', async (osisId, expectedWords) => {
  const [verse] = await selectRows<Verse>(
    "SELECT text FROM verses WHERE book || '.' || chapter || '.' || verse = ?",
    osisId,
  );

  expect(verse?.text).toContain(expectedWords);
});

it('has 116 Psalm titles and 22 Hebrew letters as headings', async () => {
  expect(
    await selectRows(
      'SELECT sum(chapter != 119) AS titleCount, sum(chapter = 119) AS letterCount FROM headings',
    ),
  ).toEqual([{ titleCount: 116, letterCount: 22 }]);
});

it('leaves no Psalm number or italics markup in a verse', async () => {
  expect(await selectRows('SELECT text FROM verses WHERE text GLOB ?', "*[0-9`']*")).toEqual([]);
});
