import {
  moderationSettingsSchema,
  updateModerationSettingsContract,
  type ModerationSettingsChange,
} from '@emmaus/contracts/moderation';
import { doc } from 'firebase/firestore';

import { createDocumentSource } from '@/core/data/liveSource';
import { callFunction } from '@/core/data/request';
import type { Backend } from '@/services/backend';

export function createModerationSettingsSource({ firestore }: Backend) {
  return createDocumentSource(
    ['moderationSettings'],
    doc(firestore, 'moderationSettings', 'current'),
    moderationSettingsSchema,
  );
}

export async function updateModerationSettings(
  backend: Backend,
  change: ModerationSettingsChange,
): Promise<void> {
  await callFunction(backend, updateModerationSettingsContract, change);
}
