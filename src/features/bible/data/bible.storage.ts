import { z } from 'zod';

import { defineStoredValue } from '@/core/data/storage';

import { BOOK_IDS } from '../domain/books';
import { hasChapter } from '../domain/passage';

const chapterShape = { book: z.enum(BOOK_IDS), chapter: z.int() };

/** The verse at the top of the reader when it was last used. */
export const storedReadingPosition = defineStoredValue(
  'personal',
  'bible/readingPosition',
  z.object({ ...chapterShape, verse: z.int() }).refine(hasChapter),
  { book: 'Gen', chapter: 1, verse: 1 },
);

export const storedBookmarks = defineStoredValue(
  'personal',
  'bible/bookmarks',
  z.array(z.object({ ...chapterShape, verseNumbers: z.array(z.int()), createdAt: z.number() })),
  [],
);

export const storedTextSizePercent = defineStoredValue(
  'device',
  'bible/textSizePercent',
  z.int().positive(),
  100,
);
