import { z } from 'zod';
import { create } from 'zustand';

import { defineStoredValue, readStoredValue, writeStoredValue } from '@/core/data/storage';

const settingsSchema = z.object({ appearance: z.enum(['system', 'light', 'dark']) });

export type Settings = z.infer<typeof settingsSchema>;

const storedSettings = defineStoredValue('device', 'settings', settingsSchema, {
  appearance: 'system',
});

export const useSettingsStore = create<Settings>(() => storedSettings.defaultValue);

export async function loadSettings(): Promise<void> {
  useSettingsStore.setState(await readStoredValue(storedSettings));
}

export async function updateSettings(changes: Partial<Settings>): Promise<void> {
  useSettingsStore.setState(changes);
  await writeStoredValue(storedSettings, useSettingsStore.getState());
}
