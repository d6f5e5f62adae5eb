import type { Admin } from '../launcher/emulatorAdmin';

export async function seedMeetups(_admin: Admin): Promise<void> {}
