import { z } from 'zod';

import { defineContract } from './callable';
import { idSchema, timestampSchema } from './document';
import { createRequiredTextSchema } from './text';
import { DAY_MS, MINUTE_MS } from './time';

export const TALK_TOPIC_MAX_LENGTH = 80;
export const MAX_LEAD_TIME_MS = 30 * DAY_MS;
const MIN_LEAD_TIME_MS = 10 * MINUTE_MS;

/** `liveTalks/{id}`. */
export const liveTalkSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  hostId: z.string(),
  postId: z.string(),
  topic: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  durationMin: z.number(),
  state: z.enum(['scheduled', 'live', 'ended', 'cancelled']),
});

export type LiveTalk = z.infer<typeof liveTalkSchema>;
export type LiveTalkState = LiveTalk['state'];

/** The states that are not final. */
export const ACTIVE_TALK_STATES: readonly LiveTalkState[] = ['scheduled', 'live'];

/** The state at `now`. The stored state lags it by up to a minute. */
export function getTalkState(
  talk: Pick<LiveTalk, 'state' | 'startsAt' | 'endsAt'>,
  now: number,
): LiveTalkState {
  if (!ACTIVE_TALK_STATES.includes(talk.state)) return talk.state;
  if (now >= talk.endsAt) return 'ended';
  return now >= talk.startsAt ? 'live' : talk.state;
}

export function validateStartTime(
  startsAt: number,
  now: number,
): 'start-too-soon' | 'start-too-late' | null {
  if (startsAt - now < MIN_LEAD_TIME_MS) return 'start-too-soon';
  return startsAt - now > MAX_LEAD_TIME_MS ? 'start-too-late' : null;
}

/** The fields of a live talk that its host chooses. `startsAt` is in epoch milliseconds. */
export const talkDetailsSchema = z.object({
  topic: createRequiredTextSchema({
    maxLength: TALK_TOPIC_MAX_LENGTH,
    emptyMessage: 'Say what you’ll talk about.',
  }),
  startsAt: z.int(),
  durationMin: z.int().min(15).max(180),
});

export type TalkDetails = z.infer<typeof talkDetailsSchema>;

/** The app chooses `liveTalkId`, which is also the id of the announcement on the wall. */
export const scheduleLiveTalkContract = defineContract(
  'scheduleLiveTalk',
  // idSchema excludes the composite id of a direct chat.
  talkDetailsSchema.extend({ liveTalkId: idSchema, roomId: idSchema }),
  z.null(),
);

export const cancelLiveTalkContract = defineContract(
  'cancelLiveTalk',
  z.object({ liveTalkId: idSchema }),
  z.null(),
);
