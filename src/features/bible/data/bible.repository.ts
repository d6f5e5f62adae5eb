import { AppError } from '@/core/domain/AppError';
import type { DatabaseService, SqlParameter } from '@/services/database/database.types';

import {
  buildPairExpressions,
  buildPhraseExpression,
  buildTermExpressions,
} from './matchExpressions';
import bibleAsset from '../../../../assets/bible/asv-v1.db';
import type { Testament } from '../domain/books';
import { rankClosestVerseIds } from '../domain/closestVerses';
import { extractPassage, type Excerpt, type Passage } from '../domain/passage';
import { parseSearchTerms, type SearchTerm } from '../domain/searchTerms';
import {
  computeVerseId,
  isSameChapter,
  type ChapterReference,
  type ChapterText,
  type Verse,
} from '../domain/verse';

export const SEARCH_PAGE_SIZE = 20;

export interface SearchRequest {
  query: string;
  testament: Testament | 'both';
  limit: number;
}

export interface SearchResult {
  terms: SearchTerm[];
  /** At most `limit`: those with the exact phrase first, and otherwise in canonical order. */
  verses: Verse[];
  totalCount: number;
  /** No verse has every term, and `verses` are the closest. */
  isApproximate: boolean;
}

export const bibleKeys = {
  chapter: ({ book, chapter }: ChapterReference) => ['bible', 'chapter', book, chapter],
  excerpts: (passages: Passage[]) => ['bible', 'excerpts', passages],
  search: (request: SearchRequest) => ['bible', 'search', request],
};

const FIRST_NEW_TESTAMENT_ID = computeVerseId({ book: 'Matt', chapter: 1, verse: 1 });
const LAST_VERSE_ID = computeVerseId({ book: 'Rev', chapter: 22, verse: 21 });
const VERSE_ID_RANGES = {
  both: [0, LAST_VERSE_ID],
  old: [0, FIRST_NEW_TESTAMENT_ID - 1],
  new: [FIRST_NEW_TESTAMENT_ID, LAST_VERSE_ID],
};

async function selectRows<Row>(
  database: DatabaseService,
  sql: string,
  parameters: SqlParameter[],
): Promise<Row[]> {
  try {
    const bible = await database.openAsset(bibleAsset);
    return await bible.selectRows<Row>(sql, parameters);
  } catch (error) {
    throw new AppError('unknown', { cause: error });
  }
}

/** Keeps the order of `verseIds`. */
function readVerses(database: DatabaseService, verseIds: number[]): Promise<Verse[]> {
  return selectRows(
    database,
    `SELECT book, chapter, verse, text FROM json_each(?) AS ids
     JOIN verses ON verses.id = ids.value ORDER BY ids.key`,
    [JSON.stringify(verseIds)],
  );
}

export async function readChapter(
  database: DatabaseService,
  chapter: ChapterReference,
): Promise<ChapterText> {
  const readTable = (table: keyof ChapterText) =>
    selectRows<Verse>(
      database,
      `SELECT book, chapter, verse, text FROM ${table} WHERE id BETWEEN ? AND ? ORDER BY id`,
      [computeVerseId({ ...chapter, verse: 1 }), computeVerseId({ ...chapter, verse: 999 })],
    );
  const [verses, headings] = await Promise.all([readTable('verses'), readTable('headings')]);
  return { verses, headings };
}

export async function readExcerpts(
  database: DatabaseService,
  passages: Passage[],
): Promise<Excerpt[]> {
  const verseIds = passages.flatMap((passage) =>
    passage.verseNumbers.map((verse) => computeVerseId({ ...passage, verse })),
  );
  const verses = await readVerses(database, verseIds);
  return passages.map((passage) =>
    extractPassage(
      passage,
      verses.filter((verse) => isSameChapter(verse, passage)),
    ),
  );
}

const MATCHING_ROWS = 'verse_index WHERE verse_index MATCH ? AND docid BETWEEN ? AND ?';

function createVerseIndex(database: DatabaseService, testament: SearchRequest['testament']) {
  const idRange = VERSE_ID_RANGES[testament];
  return {
    /** One JSON array costs far less to return than thousands of rows. */
    async findAllIds(expression: string): Promise<number[]> {
      const sql = `SELECT json_group_array(docid) AS ids FROM ${MATCHING_ROWS}`;
      const [row] = await selectRows<{ ids: string }>(database, sql, [expression, ...idRange]);
      return row ? JSON.parse(row.ids) : [];
    },
    async findFirstIds(expression: string, limit: number): Promise<number[]> {
      const sql = `SELECT docid AS id FROM ${MATCHING_ROWS} LIMIT ?`;
      const rows = await selectRows<{ id: number }>(database, sql, [expression, ...idRange, limit]);
      return rows.map(({ id }) => id);
    },
  };
}

export async function searchVerses(
  database: DatabaseService,
  { query, testament, limit }: SearchRequest,
): Promise<SearchResult> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return { terms, verses: [], totalCount: 0, isApproximate: false };

  const { findAllIds, findFirstIds } = createVerseIndex(database, testament);
  const termExpressions = buildTermExpressions(terms);
  const matchIds = await findAllIds(termExpressions.join(' AND '));

  if (matchIds.length === 0) {
    const closestIds = rankClosestVerseIds(
      await Promise.all(termExpressions.map(findAllIds)),
      await Promise.all(buildPairExpressions(terms).map(findAllIds)),
    );
    const verses = await readVerses(database, closestIds.slice(0, limit));
    return { terms, verses, totalCount: verses.length, isApproximate: true };
  }

  const phraseIds =
    matchIds.length > 1 ? await findFirstIds(buildPhraseExpression(terms), limit) : [];
  const rankedIds = [...new Set([...phraseIds, ...matchIds.slice(0, limit)])];
  const verses = await readVerses(database, rankedIds.slice(0, limit));
  return { terms, verses, totalCount: matchIds.length, isApproximate: false };
}
