import { isDeepStrictEqual } from 'node:util';

import { parseDocument } from '@emmaus/contracts/document';
import { moderationSettingsSchema } from '@emmaus/contracts/moderation';
import type { Profile } from '@emmaus/contracts/profile';
import { DAY_MS } from '@emmaus/contracts/time';

import { createBlockedWordMatcher, type BlockedWordMatcher } from './blockedWords';
import { moderationSettingsRef } from './settings';
import { RefusalError } from '../core/RefusalError';

let cache: { blockedWords: string[]; matcher: BlockedWordMatcher } | undefined;

function getMatcher(blockedWords: string[]): BlockedWordMatcher {
  if (!cache || !isDeepStrictEqual(cache.blockedWords, blockedWords)) {
    cache = { blockedWords, matcher: createBlockedWordMatcher(blockedWords) };
  }
  return cache.matcher;
}

/** Reads the settings on every call, so that an editor's change applies to the next request. */
export async function assertMayPublish(author: Profile, texts: string[]): Promise<void> {
  const settings = parseDocument(moderationSettingsSchema, await moderationSettingsRef.get());

  const isNewMember = author.role === 'member' && Date.now() - author.createdAt < DAY_MS;
  if (settings.isNewAccountPostingPaused && isNewMember) {
    throw new RefusalError('posting-paused', 'author.createdAt must be at least 24 h ago');
  }
  if (texts.some(getMatcher(settings.blockedWords))) {
    throw new RefusalError('blocked-word', 'texts contain an entry of blockedWords');
  }
}
