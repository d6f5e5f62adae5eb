import { readFileSync } from 'node:fs';
import path from 'node:path';

import { diffArrays } from 'diff';

import { formatOsisId, readSourceText, type BibleText } from './sourceText';
import { parseTsvRows } from './tsv';

const ERRATA_PATH = path.join(__dirname, 'errata.tsv');

export interface Erratum {
  wrongWords: string;
  rightWords: string;
}

function occursOnce(text: string, words: string): boolean {
  const firstIndex = ` ${text} `.indexOf(` ${words} `);
  return firstIndex >= 0 && firstIndex === ` ${text} `.lastIndexOf(` ${words} `);
}

export function applyErratum(text: string, { wrongWords, rightWords }: Erratum): string {
  if (!occursOnce(text, wrongWords)) {
    throw new Error(`wrongWords "${wrongWords}" must occur exactly once in "${text}"`);
  }
  return ` ${text} `.replace(` ${wrongWords} `, ` ${rightWords} `).trim();
}

/** Drops case and sentence punctuation, which vary between printings. */
function getSpelling(words: string[]): string {
  return words
    .join(' ')
    .toLowerCase()
    .replace(/[^a-z’-]+/g, ' ')
    .trim();
}

/** Adds neighboring words until neither side is empty and `wrongWords` occurs once. */
function createErratum(
  words: string[],
  startIndex: number,
  endIndex: number,
  replacement: string[],
): Erratum {
  for (let contextLength = 0; contextLength <= words.length; contextLength++) {
    const before = words.slice(Math.max(0, startIndex - contextLength), startIndex);
    const after = words.slice(endIndex, endIndex + contextLength);
    const wrongWords = [...before, ...words.slice(startIndex, endIndex), ...after].join(' ');
    const rightWords = [...before, ...replacement, ...after].join(' ');
    if (rightWords && occursOnce(words.join(' '), wrongWords)) return { wrongWords, rightWords };
  }
  throw new Error(`An erratum cannot delete the whole text "${words.join(' ')}"`);
}

/** The errata that, applied in order, give `text` the spelling of `referenceText`. */
export function findErrata(text: string, referenceText: string): Erratum[] {
  const words = text.split(' ');
  const changes = diffArrays(words, referenceText.split(' '));
  let startIndex = 0;

  for (const [changeIndex, change] of changes.entries()) {
    // diffArrays reports a replacement as a removal followed by an addition.
    const nextChange = changes[changeIndex + 1];
    const isInsertion = change.added && !changes[changeIndex - 1]?.removed;
    const removedWords = change.removed ? change.value : [];
    const replacementWords = change.removed && nextChange?.added ? nextChange.value : [];
    const addedWords = isInsertion ? change.value : replacementWords;

    if (getSpelling(removedWords) !== getSpelling(addedWords)) {
      const erratum = createErratum(
        words,
        startIndex,
        startIndex + removedWords.length,
        addedWords,
      );
      return [erratum, ...findErrata(applyErratum(text, erratum), referenceText)];
    }
    if (!change.added) startIndex += change.count;
  }
  return [];
}

/** The source text with `errata.tsv` applied. A Psalm title's reference is `Ps.<chapter>.title`. */
export function readCorrectedText(): BibleText {
  const { verses, headings } = readSourceText();
  const rowsByReference = new Map([
    ...verses.map((verse) => [formatOsisId(verse), verse] as const),
    ...headings
      .filter((heading) => heading.verse === 1)
      .map((heading) => [`${heading.book}.${heading.chapter}.title`, heading] as const),
  ]);

  for (const [reference = '', wrongWords = '', rightWords = ''] of parseTsvRows(
    readFileSync(ERRATA_PATH, 'utf8'),
  )) {
    const row = rowsByReference.get(reference);
    if (!row) throw new Error(`errata.tsv names the unknown reference "${reference}"`);
    row.text = applyErratum(row.text, { wrongWords, rightWords });
  }
  return { verses, headings };
}
