import type { CuratedCollection } from '@emmaus/contracts/curated/collections';
import { z } from 'zod';

import { defineStoredValue, readStoredValue, writeStoredValue } from '@/core/data/storage';

import {
  curatedChangeSchema,
  syncCursorSchema,
  type CuratedReplica,
} from '../domain/curatedChanges';

// Android cannot read a value over about 2 MB, and the schemas allow a row of about 14 KB.
const CHUNK_ROW_COUNT = 125;

const EMPTY_REPLICA: CuratedReplica = { cursor: null, changes: [] };

const manifestSchema = z.object({
  cursor: syncCursorSchema.nullable(),
  chunkCount: z.int().min(0).max(10_000),
});
const chunkSchema = z.array(curatedChangeSchema);

function getStoredManifest(collection: CuratedCollection) {
  return defineStoredValue('device', `curated/${collection}`, manifestSchema, {
    cursor: null,
    chunkCount: 0,
  });
}

function getStoredChunk(collection: CuratedCollection, chunkIndex: number) {
  return defineStoredValue('device', `curated/${collection}/${chunkIndex}`, chunkSchema, []);
}

/** A replica with an unreadable chunk reads as empty, so the next sync downloads all of it again. */
export async function readReplica(collection: CuratedCollection): Promise<CuratedReplica> {
  const { cursor, chunkCount } = await readStoredValue(getStoredManifest(collection));
  const chunks = await Promise.all(
    Array.from({ length: chunkCount }, (_, index) =>
      readStoredValue(getStoredChunk(collection, index)),
    ),
  );
  return chunks.some((chunk) => chunk.length === 0)
    ? EMPTY_REPLICA
    : { cursor, changes: chunks.flat() };
}

/** Rows keep their indexes and the cursor is written last, so an interrupted write loses nothing. */
export async function writeReplica(
  collection: CuratedCollection,
  { cursor, changes }: CuratedReplica,
): Promise<void> {
  const chunkCount = Math.ceil(changes.length / CHUNK_ROW_COUNT);
  for (let index = 0; index < chunkCount; index += 1) {
    const chunk = changes.slice(index * CHUNK_ROW_COUNT, (index + 1) * CHUNK_ROW_COUNT);
    await writeStoredValue(getStoredChunk(collection, index), chunk);
  }
  await writeStoredValue(getStoredManifest(collection), { cursor, chunkCount });
}
