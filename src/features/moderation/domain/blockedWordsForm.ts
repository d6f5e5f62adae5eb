import { blockedWordSchema, MAX_BLOCKED_WORD_COUNT } from '@emmaus/contracts/moderation';

const ENTRY_SEPARATOR = /[,;\n،、，]/;

type BlockedWordsInput = { words: string[] } | { errorMessage: string };

/** Reads a typed or pasted list, and returns the entries that `blockedWords` lacks. */
export function parseBlockedWordsInput(input: string, blockedWords: string[]): BlockedWordsInput {
  const entries = input.split(ENTRY_SEPARATOR).filter((entry) => entry.trim() !== '');
  const result = blockedWordSchema.array().min(1, 'Enter a word or a phrase.').safeParse(entries);
  if (!result.success) return { errorMessage: result.error.issues[0]?.message ?? '' };

  const words = [...new Set(result.data)].filter((word) => !blockedWords.includes(word));
  if (words.length === 0) return { errorMessage: 'That’s already on the list.' };
  if (blockedWords.length + words.length > MAX_BLOCKED_WORD_COUNT) {
    return { errorMessage: `The list holds ${MAX_BLOCKED_WORD_COUNT} entries. Remove some first.` };
  }
  return { words };
}
