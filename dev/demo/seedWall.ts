import { DAY_MS, HOUR_MS, MINUTE_MS } from '@emmaus/contracts/time';

import { DEMO_MEMBERS } from './members';
import { seedLiveTalk, seedPost, type PostSeed } from './seedPost';
import type { Admin } from '../launcher/emulatorAdmin';

const { ana, eli, joy, mateo, max, ruth, teresa } = DEMO_MEMBERS;

function buildDemoPosts(now: number): PostSeed[] {
  return [
    {
      id: 'demo-post-teresa',
      authorId: teresa.id,
      addressee: 'god',
      text: 'Thank you for my son, exactly as you made him. Give me the right words on Sunday.',
      createdAt: now - 12 * MINUTE_MS,
      prayingUserIds: [ana.id, eli.id, joy.id, mateo.id, max.id, ruth.id],
      replies: [
        { authorId: joy.id, text: 'He is lucky to have you. Praying for Sunday.' },
        {
          authorId: max.id,
          text: 'My mother only said “I know, and dinner is at six.” It was all I needed.',
        },
        { authorId: teresa.id, text: 'That made me laugh and cry at once. Thank you both.' },
      ],
    },
    {
      id: 'demo-post-mateo',
      authorId: mateo.id,
      isQuestion: true,
      text: 'I’m in Los Angeles next week. Would anyone like to go to Mass together?',
      createdAt: now - 70 * MINUTE_MS,
      prayingUserIds: [joy.id, teresa.id],
      replies: [
        { authorId: ruth.id, text: 'Have a look at NY/LA Churches on Home. Safe travels!' },
        { authorId: mateo.id, text: 'Found one near my hotel. Thank you, Ruth.' },
      ],
    },
    {
      id: 'demo-post-ana',
      authorId: ana.id,
      addressee: 'anyone',
      text: 'If you are sitting in the last pew wondering whether you belong: I was there last Sunday too. You do.',
      createdAt: now - 5 * HOUR_MS,
      editedAt: now - 4 * HOUR_MS,
      prayingUserIds: [eli.id, mateo.id, teresa.id],
      replies: [{ authorId: mateo.id, text: 'Last pew, left side. Thank you for this.' }],
    },
    {
      id: 'demo-post-max',
      authorId: max.id,
      addressee: 'pope',
      isQuestion: true,
      text: 'Dear Holy Father,\n\nI am a Lutheran, so forgive the intrusion. My wife is one of yours. She has sung in the same choir for thirty-one years, and on feast days I turn pages for the organist.\n\nNobody has ever been unkind to us. Nobody has ever said our names together, either. When the parish lists its anniversaries, may ours be among them?',
      createdAt: now - DAY_MS - 2 * HOUR_MS,
      prayingUserIds: [ana.id, joy.id, ruth.id, teresa.id],
    },
    {
      id: 'demo-post-ana-prayer',
      authorId: ana.id,
      addressee: 'god',
      text: 'It has been six years. I don’t remember all the words, but I am here.',
      createdAt: now - 6 * DAY_MS,
      prayingUserIds: [joy.id, ruth.id],
    },
  ];
}

export async function seedWall(admin: Admin): Promise<void> {
  const now = Date.now();
  await Promise.all(buildDemoPosts(now).map((post) => seedPost(admin, post)));
  await seedLiveTalk(admin, {
    id: 'demo-talk',
    roomId: 'demo-gospel',
    hostId: joy.id,
    topic: 'The road to Emmaus',
    startsAt: (Math.ceil(now / HOUR_MS) + 1) * HOUR_MS,
    announcement: {
      createdAt: now - 3 * HOUR_MS,
      prayingUserIds: [mateo.id, teresa.id],
      replies: [{ authorId: teresa.id, text: 'I’ll be there. Should we read Luke 24 first?' }],
    },
  });
}
