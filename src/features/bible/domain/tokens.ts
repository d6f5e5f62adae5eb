// The index and the query share these functions, so a change here needs a rebuilt database.

import { foldText } from '@/core/domain/search';

/** Translations differ most in these: "faith, hope and love" must find "faith, hope, love". */
const STOP_WORDS = new Set(['the', 'a', 'an', 'and', 'of']);

/** "Beth-lehem" gives "bethlehem", and "Jehovah’s" gives "jehovahs". */
export function tokenizeWords(text: string): string[] {
  const words = foldText(text).match(/[a-z0-9]+/g) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word));
}

/** "burnt-offering" gives "burnt" and "offering". */
export function tokenizeWordParts(text: string): string[] {
  return tokenizeWords(text.replace(/[-’]/g, ' '));
}
