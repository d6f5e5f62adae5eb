import { DEMO_MEMBERS } from './members';
import { seedChat } from './seedChat';
import { seedLocationShares } from './seedLocationShares';
import { seedMeetups } from './seedMeetups';
import { seedMember } from './seedMember';
import { seedReports } from './seedReports';
import { seedWall } from './seedWall';
import { loadLaunchContent } from '../../scripts/content/loadLaunchContent';
import type { Admin } from '../launcher/emulatorAdmin';

export async function seedDemoData(admin: Admin): Promise<void> {
  await loadLaunchContent(admin.firestore);
  await Promise.all(Object.values(DEMO_MEMBERS).map((member) => seedMember(admin, member)));
  await seedChat(admin);
  await seedWall(admin);
  await seedLocationShares(admin);
  await seedMeetups(admin);
  await seedReports(admin);
}
