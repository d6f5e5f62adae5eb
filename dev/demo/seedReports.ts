import { DAY_MS, HOUR_MS, MINUTE_MS } from '@emmaus/contracts/time';

import { DEMO_MEMBERS } from './members';
import { seedBlock } from './seedBlock';
import { seedMember } from './seedMember';
import { seedPost } from './seedPost';
import { seedReport, type ReportSeed } from './seedReport';
import { seedDirectChat } from './seedRoom';
import type { Admin } from '../launcher/emulatorAdmin';

const { joy, mateo, max, sam, teresa } = DEMO_MEMBERS;

const SPAMMER = {
  id: 'demo-victor',
  email: 'victor@example.org',
  displayName: 'Victor',
  bio: 'Ask me how to double your savings in a week.',
};
const POST_TEXT = 'Blessings! I can double your savings in one week. Message me to begin.';
const MESSAGE_TEXT = 'Dear friend, send me $200 today and I will return $400 on Sunday.';

export async function seedReports(admin: Admin): Promise<void> {
  const now = Date.now();
  const joinedAt = now - 9 * DAY_MS;
  await seedMember(admin, { ...SPAMMER, createdAt: joinedAt });
  const post = { id: 'demo-post-victor', authorId: SPAMMER.id, text: POST_TEXT };
  await seedPost(admin, { ...post, createdAt: joinedAt + HOUR_MS });
  const roomId = await seedDirectChat(admin, {
    memberIds: [SPAMMER.id, max.id],
    messages: [
      { id: 'demo-message-victor', senderId: SPAMMER.id, text: MESSAGE_TEXT, sentAt: now - DAY_MS },
    ],
  });
  await seedBlock(admin, max, SPAMMER);

  const spammerFields = { authorId: SPAMMER.id, isAuthorFlagged: true };
  const postFields = { ...spammerFields, targetId: post.id, content: { text: POST_TEXT } };
  const reports: Omit<ReportSeed, 'id'>[] = [
    { ...postFields, reporterId: mateo.id },
    { ...postFields, reporterId: teresa.id, details: 'He asked me for my bank details, too.' },
    {
      ...spammerFields,
      reporterId: max.id,
      targetType: 'message',
      targetId: 'demo-message-victor',
      parentId: roomId,
      content: { text: MESSAGE_TEXT },
    },
    {
      ...spammerFields,
      reporterId: joy.id,
      targetType: 'user',
      targetId: SPAMMER.id,
      content: { title: SPAMMER.displayName, text: SPAMMER.bio },
    },
    // Its author has deleted this post, so only the copy remains.
    {
      reporterId: joy.id,
      authorId: sam.id,
      targetId: 'demo-post-sam',
      reason: 'outing',
      content: { text: 'I know which parish you go to, and I think your pastor should know.' },
    },
  ];
  for (const [index, report] of reports.entries()) {
    const createdAt = now - (reports.length - index) * 25 * MINUTE_MS;
    await seedReport(admin, { ...report, id: `demo-report-${index}`, createdAt });
  }
}
