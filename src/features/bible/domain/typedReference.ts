// Import this only from the search screen, so that the parser is not evaluated before it opens.

import { bcv_parser as PassageParser } from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as english from 'bible-passage-reference-parser/esm/lang/en.js';

import { isBookId } from './books';
import { sortVerseNumbers, type Passage } from './passage';
import { isSameChapter } from './verse';

/** Psalm 119 is the longest chapter. */
const MAX_RANGE_LENGTH = 176;

export interface TypedReference {
  /** One per chapter. The chapter and its verses may be absent from the ASV. */
  passages: Passage[];
  /** The OSIS ids of books outside the ASV's 66. */
  missingBookIds: string[];
}

let parser: PassageParser | undefined;

function getParser(): PassageParser {
  parser ??= new PassageParser(english).set_options({
    testaments: 'ona',
    book_alone_strategy: 'first_chapter',
    osis_compaction_strategy: 'bc',
    // Accepts any chapter and verse number, so that a missing one can be explained.
    passage_existence_strategy: 'b',
  });
  return parser;
}

/** A reference starts the query. "is" and "so" are books too, so one without a number must be all of it. */
function findOsisRanges(query: string): string[] {
  const text = query.replace(/^\W+|\W+$/g, '');
  const candidates: { osis: string; indices: number[] }[] = getParser()
    .parse(text)
    .osis_and_indices();
  const matches = candidates.filter(({ indices }) => {
    const matchedText = text.slice(...indices);
    return matchedText === text || /[a-z].*\d/i.test(matchedText);
  });
  return matches[0]?.indices[0] === 0 ? matches.flatMap(({ osis }) => osis.split(',')) : [];
}

/** A range that leaves its first chapter is reduced to its first verse. */
function parseOsisRange(osisRange: string) {
  const [start = '', end = start] = osisRange.split('-');
  const [book = '', chapter, firstVerse] = start.split('.');
  const lastVerse = end.startsWith(`${book}.${chapter}.`) ? end.split('.')[2] : firstVerse;
  const verseCount = firstVerse
    ? Math.min(Number(lastVerse) - Number(firstVerse) + 1, MAX_RANGE_LENGTH)
    : 0;
  const verseNumbers = Array.from({ length: verseCount }, (_, index) => Number(firstVerse) + index);
  return { book, chapter: Number(chapter), verseNumbers };
}

/** Reads "jn 3:16", "1 Cor 13" or "Rom. 8:28, 38-39". Both arrays are empty for any other query. */
export function parseTypedReference(query: string): TypedReference {
  const passages: Passage[] = [];
  const missingBookIds = new Set<string>();

  for (const { book, chapter, verseNumbers } of findOsisRanges(query).map(parseOsisRange)) {
    if (!isBookId(book)) {
      missingBookIds.add(book);
      continue;
    }
    const passage = passages.find((candidate) => isSameChapter(candidate, { book, chapter }));
    if (passage)
      passage.verseNumbers = sortVerseNumbers([...passage.verseNumbers, ...verseNumbers]);
    else passages.push({ book, chapter, verseNumbers });
  }
  return { passages, missingBookIds: [...missingBookIds] };
}
