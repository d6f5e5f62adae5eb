import { tokenizeWordParts, tokenizeWords } from './tokens';

/** What the ASV has where the translations that people know by heart have the key. */
const ASV_WORDINGS = new Map([
  ['lord', 'jehovah'],
  ['lords', 'jehovahs'],
  ['yahweh', 'jehovah'],
  ['ghost', 'spirit'],
  ['savior', 'saviour'],
  ['judea', 'judaea'],
  ['forever', 'for ever'],
  ['everyone', 'every one'],
  ['you', 'thee'],
  ['your', 'thy'],
]);

const MIN_QUERY_LENGTH = 2;

export interface SearchTerm {
  /** Only lowercase letters and digits, so it is never FTS syntax. */
  word: string;
  asvWording: string | undefined;
  /** The last word may be incomplete. */
  isPrefix: boolean;
}

export function parseSearchTerms(query: string): SearchTerm[] {
  const words = tokenizeWords(query);
  if (words.join('').length < MIN_QUERY_LENGTH) return [];
  return words.map((word, index) => ({
    word,
    asvWording: ASV_WORDINGS.get(word),
    isPrefix: index === words.length - 1,
  }));
}

function matchesToken({ word, asvWording, isPrefix }: SearchTerm, token: string): boolean {
  return (
    (isPrefix ? token.startsWith(word) : token === word) || token === asvWording?.split(' ').at(-1)
  );
}

/** Splits `text` into the words that match a term and the text between them. */
export function splitByMatches(
  text: string,
  terms: SearchTerm[],
): { text: string; isMatch: boolean }[] {
  const segments = [];
  let endIndex = 0;
  for (const { 0: word, index } of text.matchAll(/[a-z][a-z’-]*/gi)) {
    const tokens = [...tokenizeWords(word), ...tokenizeWordParts(word)];
    if (!tokens.some((token) => terms.some((term) => matchesToken(term, token)))) continue;
    segments.push(
      { text: text.slice(endIndex, index), isMatch: false },
      { text: word, isMatch: true },
    );
    endIndex = index + word.length;
  }
  return [...segments, { text: text.slice(endIndex), isMatch: false }];
}
