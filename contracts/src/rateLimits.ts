import { DAY_MS, HOUR_MS } from './time';

export const RATE_LIMITS = {
  /** Includes live-talk announcements. */
  posts: { maxCount: 10, windowMs: HOUR_MS },
  messages: { maxCount: 60, windowMs: HOUR_MS },
  replies: { maxCount: 60, windowMs: HOUR_MS },
  /** Reactions, joins, blocks and post edits together. */
  interactions: { maxCount: 120, windowMs: HOUR_MS },
  discussions: { maxCount: 5, windowMs: DAY_MS },
  groupProposals: { maxCount: 5, windowMs: DAY_MS },
  directChats: { maxCount: 20, windowMs: DAY_MS },
  reports: { maxCount: 20, windowMs: DAY_MS },
  nearbySearches: { maxCount: 150, windowMs: DAY_MS },
  dataExports: { maxCount: 10, windowMs: DAY_MS },
  signInEmailsPerAddress: { maxCount: 5, windowMs: HOUR_MS },
  signInEmailsPerIp: { maxCount: 60, windowMs: HOUR_MS },
  wrongCodesPerAddress: { maxCount: 15, windowMs: DAY_MS },
  passkeyChallengesPerIp: { maxCount: 120, windowMs: HOUR_MS },
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;
