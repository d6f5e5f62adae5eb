import fc from 'fast-check';

import { createFakeDatabase } from '../../../../../test/support/fakes/fakeDatabase';
import { readChapter, searchVerses, type SearchRequest } from '../bible.repository';

const database = createFakeDatabase();

function runSearch(query: string, overrides: Partial<SearchRequest> = {}) {
  return searchVerses(database, { query, testament: 'both', limit: 1000, ...overrides });
}

async function findReferences(query: string, overrides?: Partial<SearchRequest>) {
  const { verses } = await runSearch(query, overrides);
  return verses.map(({ book, chapter, verse }) => `${book} ${chapter}:${verse}`);
}

describe('readChapter', () => {
  it('returns a Psalm title apart from the verses', async () => {
    const { headings, verses } = await readChapter(database, { book: 'Ps', chapter: 23 });

    expect(headings).toEqual([{ book: 'Ps', chapter: 23, verse: 1, text: 'A Psalm of David.' }]);
    expect(verses[0]?.text).toBe('Jehovah is my shepherd; I shall not want.');
  });

  it('has a letter above every eighth verse of Psalm 119', async () => {
    const { headings } = await readChapter(database, { book: 'Ps', chapter: 119 });

    expect(headings.map(({ verse }) => verse)).toEqual(
      Array.from({ length: 22 }, (_, index) => index * 8 + 1),
    );
  });
});

describe('searchVerses', () => {
  it.each([
    ["Jehovah's", 'Jehovah’s'],
    ['fear NOT', 'fear not'],
    ['"earth', 'earth'],
    ['love AND', 'love'],
    ['Beth-el', 'Bethel'],
    ['green pastures h', 'green pastures'],
  ])('matches %s like %s', async (query, equivalentQuery) => {
    const references = await findReferences(query);

    expect(references).not.toEqual([]);
    expect(references).toEqual(await findReferences(equivalentQuery));
  });

  it.each(['100%', '3:16', '', '李明', 'constructor'])('finds nothing for "%s"', async (query) => {
    expect(await findReferences(query)).toEqual([]);
  });

  it('accepts any mixture of words and FTS syntax', async () => {
    const unit = fc.constantFrom(
      ...' "\'*()-:^%_\\\0',
      ' OR ',
      ' NOT ',
      ' NEAR/2 ',
      'lord',
      'words',
      'forever',
      'é',
    );

    await fc.assert(
      fc.asyncProperty(fc.string({ unit }), async (query) => {
        await runSearch(query, { limit: 1 });
      }),
      { seed: 1 },
    );
  });

  it('finds both spellings of Bethlehem', async () => {
    const { verses } = await runSearch('Bethlehem');

    const spellings = new Set(verses.map(({ text }) => text.match(/Beth-?lehem/)?.[0]));
    expect(spellings).toEqual(new Set(['Beth-lehem', 'Bethlehem']));
  });

  it.each([
    ['The Lord is my shepherd', 'Ps 23:1'],
    ['faith, hope and love', '1Cor 13:13'],
    ['Come to me, all that labor', 'Matt 11:28'],
    ['burnt offerings', 'Gen 8:20'],
    ['Jesus wep', 'Matt 26:75'],
  ])('finds "%s" first in %s', async (query, expectedReference) => {
    expect(await findReferences(query, { limit: 1 })).toEqual([expectedReference]);
  });

  it('ranks the exact phrase above earlier verses with the same words', async () => {
    expect(await findReferences('God is love', { limit: 2 })).toEqual(['1John 4:8', '1John 4:16']);
  });

  it('ranks a whole word above the words that start with it', async () => {
    expect(await findReferences('Eve', { limit: 5 })).toEqual([
      'Gen 3:20',
      'Gen 4:1',
      '2Cor 11:3',
      '1Tim 2:13',
      'Gen 1:5',
    ]);
  });

  it('counts the matches beyond limit', async () => {
    const { verses, totalCount } = await runSearch('Melchizedek', { limit: 2 });

    expect([verses.length, totalCount]).toEqual([2, 10]);
  });

  it('searches one testament', async () => {
    expect(await findReferences('Melchizedek', { testament: 'old' })).toEqual([
      'Gen 14:18',
      'Ps 110:4',
    ]);
  });

  it('offers the closest verses for the wording of another translation', async () => {
    const result = await runSearch('I can do all things through Christ who strengthens me', {
      limit: 1,
    });

    expect(result).toMatchObject({
      isApproximate: true,
      verses: [{ book: 'Phil', chapter: 4, verse: 13 }],
    });
  });
});
