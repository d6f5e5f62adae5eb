import { z } from 'zod';

import { defineStoredValue } from '@/core/data/storage';

export const storedHasSeenWelcome = defineStoredValue(
  'device',
  'hasSeenWelcome',
  z.boolean(),
  false,
);
