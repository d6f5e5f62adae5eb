import type { Admin } from '../launcher/emulatorAdmin';

export async function seedChat(_admin: Admin): Promise<void> {}
