import {
  talkDetailsSchema,
  validateStartTime,
  type TalkDetails,
} from '@emmaus/contracts/liveTalks';
import { HOUR_MS, MINUTE_MS } from '@emmaus/contracts/time';

import { AppError } from '@/core/domain/AppError';
import { getErrorMessage } from '@/core/domain/errorMessages';

const HALF_HOUR_MS = 30 * MINUTE_MS;

/** Calls `getTime` at each validation, because the form can stay open for minutes. */
export function createTalkFormSchema(getTime: () => number) {
  return talkDetailsSchema.extend({
    startsAt: talkDetailsSchema.shape.startsAt.superRefine((startsAt, context) => {
      const errorCode = validateStartTime(startsAt, getTime());
      if (errorCode) context.addIssue(getErrorMessage(new AppError(errorCode)));
    }),
  });
}

/** Starts on the first half hour that is at least an hour after `now`. */
export function getDefaultTalkDetails(now: number): TalkDetails {
  const startsAt = Math.ceil((now + HOUR_MS) / HALF_HOUR_MS) * HALF_HOUR_MS;
  return { topic: '', startsAt, durationMin: 60 };
}
