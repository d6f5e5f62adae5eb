import type { Admin } from '../launcher/emulatorAdmin';

export async function seedReports(_admin: Admin): Promise<void> {}
