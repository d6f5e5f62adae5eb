import { z } from 'zod';

import { defineStoredValue } from '@/core/data/storage';

/** The favorite content items. `refId` is the item's id. */
export const storedFavorites = defineStoredValue(
  'personal',
  'favorites',
  z.array(z.object({ refId: z.string(), createdAt: z.number() })),
  [],
);
