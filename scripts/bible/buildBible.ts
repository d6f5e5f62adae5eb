import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs from 'sql.js';

import { tokenizeWordParts, tokenizeWords } from '@/features/bible/domain/tokens';
import { computeVerseId, type Verse } from '@/features/bible/domain/verse';

import { readCorrectedText } from './errata';
import { runCommand } from '../runCommand';

const OUTPUT_PATH = path.join(__dirname, '../../assets/bible/asv-v1.db');

const VERSE_COLUMNS = `
  id INTEGER PRIMARY KEY,
  book TEXT NOT NULL,
  chapter INTEGER NOT NULL,
  verse INTEGER NOT NULL,
  text TEXT NOT NULL`;

// verse_index is contentless: it stores no text, and its docid is verses.id.
const SCHEMA = `
  CREATE TABLE verses (${VERSE_COLUMNS});
  CREATE TABLE headings (${VERSE_COLUMNS});
  CREATE VIRTUAL TABLE verse_index USING fts4(content="", words, word_parts, matchinfo=fts3);`;

function getColumnValues(verse: Verse) {
  return [computeVerseId(verse), verse.book, verse.chapter, verse.verse, verse.text];
}

runCommand(async () => {
  const { verses, headings } = readCorrectedText();
  const { Database } = await initSqlJs();
  const database = new Database();
  database.run(SCHEMA);

  database.run('BEGIN');
  for (const heading of headings) {
    database.run('INSERT INTO headings VALUES (?, ?, ?, ?, ?)', getColumnValues(heading));
  }
  for (const verse of verses) {
    const words = tokenizeWords(verse.text).join(' ');
    const wordParts = tokenizeWordParts(verse.text).join(' ');
    database.run('INSERT INTO verses VALUES (?, ?, ?, ?, ?)', getColumnValues(verse));
    database.run('INSERT INTO verse_index (docid, words, word_parts) VALUES (?, ?, ?)', [
      computeVerseId(verse),
      words,
      wordParts === words ? '' : wordParts,
    ]);
  }
  database.run("COMMIT; INSERT INTO verse_index (verse_index) VALUES ('optimize'); VACUUM");

  const bytes = database.export();
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, bytes);
  console.log(
    `Wrote ${verses.length} verses and ${headings.length} headings to ${OUTPUT_PATH} (${bytes.length} bytes).`,
  );
});
