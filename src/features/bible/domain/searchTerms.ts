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

/** Often misremembered: "Come to me" is "Come unto me" in the ASV. */
const CONNECTIVES = new Set(
  'to unto in for with from that which as but it is are was be shall'.split(' '),
);

/** "I", "O" or a word just begun. */
const SINGLE_LETTER = /^[a-z]$/;

export interface SearchTerm {
  /** Only lowercase letters and digits, so it is never FTS syntax. */
  word: string;
  asvWording: string | undefined;
  /** The last word may be incomplete. */
  isPrefix: boolean;
}

/** Connectives are required only in a query that has nothing else. Every term affects the ranking. */
export function selectRequiredTerms(terms: SearchTerm[]): SearchTerm[] {
  const wordTerms = terms.filter(({ word }) => !SINGLE_LETTER.test(word));
  const contentTerms = wordTerms.filter(({ word }) => !CONNECTIVES.has(word));
  return contentTerms.length > 0 ? contentTerms : wordTerms;
}

/** Empty unless the query has a required term. */
export function parseSearchTerms(query: string): SearchTerm[] {
  const terms = tokenizeWords(query).map((word, index, words) => ({
    word,
    asvWording: ASV_WORDINGS.get(word),
    isPrefix: index === words.length - 1 && !SINGLE_LETTER.test(word) && !CONNECTIVES.has(word),
  }));
  return selectRequiredTerms(terms).length > 0 ? terms : [];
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
    const gap = text.slice(endIndex, index);
    // A space between two matches is highlighted with them.
    segments.push({ text: gap, isMatch: gap === ' ' }, { text: word, isMatch: true });
    endIndex = index + word.length;
  }
  return [...segments, { text: text.slice(endIndex), isMatch: false }];
}
