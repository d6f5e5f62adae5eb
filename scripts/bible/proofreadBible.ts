import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { findErrata, readCorrectedText } from './errata';
import { formatOsisId } from './sourceText';
import { parseTsvRows } from './tsv';
import { CommandError, runCommand } from '../runCommand';

/** Prints one line for `errata.tsv` per difference from a reference text, and a summary to stderr. */
runCommand(async () => {
  const referencePath = process.argv[2];
  if (!referencePath) throw new CommandError('Usage: proofreadBible.ts <reference.tsv.gz>');

  const referenceRows = parseTsvRows(gunzipSync(readFileSync(referencePath)).toString());
  const referenceTexts = new Map(referenceRows.map((row) => [row.slice(0, 3).join('.'), row[3]]));
  const { verses } = readCorrectedText();
  if (referenceTexts.size !== verses.length) {
    throw new CommandError(
      `Expected ${verses.length} verses in ${referencePath}; found ${referenceTexts.size}`,
    );
  }

  let differingVerseCount = 0;
  for (const verse of verses) {
    const osisId = formatOsisId(verse);
    const referenceText = referenceTexts.get(osisId);
    if (!referenceText) throw new CommandError(`${referencePath} lacks ${osisId}`);

    const errata = findErrata(verse.text, referenceText);
    if (errata.length > 0) differingVerseCount++;
    for (const { wrongWords, rightWords } of errata)
      console.log([osisId, wrongWords, rightWords].join('\t'));
  }
  console.error(`${differingVerseCount} of ${verses.length} verses differ from the reference.`);
  return differingVerseCount === 0 ? 0 : 1;
});
