import { readFileSync } from 'node:fs';

import { parseTypedReference } from '@/features/bible/domain/typedReference';

import { formatOsisId } from './sourceText';
import { parseTsvRows } from './tsv';
import { CommandError, runCommand } from '../runCommand';

/** Whether search opens `text` at the first verse of `osis`, or names its book as missing. */
function isResolvedAsExpected(text: string, osis: string): boolean {
  const [firstReference = ''] = osis.replace(/^[\w,]+:/, '').split(/[-,]/);
  const [book = '', chapter = '1', verse = '1'] = firstReference.split('.');
  const {
    passages: [passage],
    missingBookIds,
  } = parseTypedReference(text);
  if (!passage) return missingBookIds.includes(book);
  return (
    formatOsisId({ ...passage, verse: passage.verseNumbers[0] ?? 1 }) ===
    `${book}.${chapter}.${verse}`
  );
}

runCommand(async () => {
  const samplePath = process.argv[2];
  if (!samplePath) throw new CommandError('Usage: checkTypedReferences.ts <sample.tsv>');

  const rows = parseTsvRows(readFileSync(samplePath, 'utf8'));
  const failedRows = rows.filter(([, text = '', osis = '']) => !isResolvedAsExpected(text, osis));
  for (const [, text, osis] of failedRows) console.log(`"${text}" does not open ${osis}`);
  console.log(
    `${rows.length - failedRows.length} of ${rows.length} references resolve as expected.`,
  );
});
