import { DAY_MS, HOUR_MS, MINUTE_MS } from '@emmaus/contracts/time';

import { DEMO_MEMBERS } from './members';
import { seedDirectChat, seedDiscussion, type MessageSeed } from './seedRoom';
import type { Admin } from '../launcher/emulatorAdmin';

const { ana, eli, joy, mateo, max, ruth, teresa } = DEMO_MEMBERS;

/** Messages one minute apart, the last of them `ageMs` ago. */
function createMessages(ageMs: number, lines: [{ id: string }, string][]): MessageSeed[] {
  const firstSentAt = Date.now() - ageMs - (lines.length - 1) * MINUTE_MS;
  return lines.map(([sender, text], index) => ({
    senderId: sender.id,
    text,
    sentAt: firstSentAt + index * MINUTE_MS,
  }));
}

export async function seedChat(admin: Admin): Promise<void> {
  await Promise.all([
    seedDiscussion(admin, {
      id: 'demo-gospel',
      title: 'This week’s Gospel',
      topic: 'Read Sunday’s passage together and share what stayed with you.',
      memberIds: [joy.id, ana.id, mateo.id, teresa.id],
      messages: createMessages(2 * MINUTE_MS, [
        [joy, 'Welcome, everyone. Which line stayed with you this week?'],
        [mateo, 'That he walked beside them even while they were heading the wrong way.'],
        [ana, 'I needed that. I went back to Mass on Sunday after six years.'],
        [teresa, 'Welcome home, Ana.'],
      ]),
    }),
    seedDiscussion(admin, {
      id: 'demo-family',
      title: 'Telling our families',
      topic: 'What helped, what didn’t, and what we wish we had known.',
      memberIds: [teresa.id, ana.id, eli.id, mateo.id, ruth.id],
      unreadMemberIds: [ana.id],
      messages: [
        ...createMessages(DAY_MS + HOUR_MS, [
          [mateo, 'I wrote a letter first. It gave my father time to think before he answered.'],
          [ruth, 'And there is no deadline. Your safety comes first.'],
        ]),
        ...createMessages(3 * HOUR_MS, [
          [teresa, 'Speaking as a mom: my first words were not my best ones.'],
          [teresa, 'I am so glad my son gave me a second try.'],
        ]),
      ],
    }),
    seedDiscussion(admin, {
      id: 'demo-hymns',
      title: 'Hymns, psalms and songs that carried us through the years when we could not pray',
      topic: 'Any language and any tradition. Tell us the song, and where you first heard it.',
      memberIds: [max.id, mateo.id, joy.id],
      messages: createMessages(2 * DAY_MS, [
        [max, 'My grandmother sang in the kitchen, always half a tone flat. I miss it every day.'],
        [mateo, 'Pescador de Hombres, every time.'],
        [joy, 'Psalm 23, the way my old choir sang it in Hebrew.'],
        [joy, 'שלום לכולם!'],
      ]),
    }),
    seedDiscussion(admin, {
      id: 'demo-night-prayer',
      title: 'Night prayer',
      topic: 'A quiet place to end the day.',
      memberIds: [ruth.id],
    }),
    seedDirectChat(admin, {
      memberIds: [mateo.id, ana.id],
      unreadMemberIds: [ana.id],
      messages: [
        ...createMessages(DAY_MS, [
          [mateo, 'It was good to read that you went back. How did it feel?'],
          [ana, 'Terrifying for ten minutes. Then like home.'],
        ]),
        ...createMessages(25 * MINUTE_MS, [
          [mateo, 'A few of us get coffee after the 11:30 on Sunday.'],
          [mateo, 'Come along if you like. No pressure at all.'],
        ]),
      ],
    }),
    seedDirectChat(admin, {
      memberIds: [ana.id, max.id],
      unreadMemberIds: [max.id],
      messages: createMessages(3 * DAY_MS, [
        [ana, 'Hello! I would love to hear about the tomatoes.'],
      ]),
    }),
  ]);
}
