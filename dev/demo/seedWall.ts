import type { Admin } from '../launcher/emulatorAdmin';

export async function seedWall(_admin: Admin): Promise<void> {}
