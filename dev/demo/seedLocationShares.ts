import type { Admin } from '../launcher/emulatorAdmin';

export async function seedLocationShares(_admin: Admin): Promise<void> {}
