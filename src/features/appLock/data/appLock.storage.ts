import { z } from 'zod';

import { defineStoredValue } from '@/core/data/storage';

/**
 * How long the app may stay in the background before it locks, or `null` while the lock is off.
 * This decides whether the lock is on, because the PIN in the iOS keychain outlives a reinstall.
 */
export const storedLockTimeoutMs = defineStoredValue(
  'device',
  'lockTimeoutMs',
  z.number().nullable(),
  null,
);
