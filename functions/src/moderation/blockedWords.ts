const ACCENTS_AND_INVISIBLE_CHARACTERS = /[\u0300-\u036F]|\p{Default_Ignorable_Code_Point}/gu;
// These scripts put no space between words, so each of their characters is a token.
const UNSPACED_CHARACTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]\p{M}*/gu;
const SEPARATOR = /[^\p{L}\p{N}\p{M}]\p{M}*/gu;
const NON_ASCII_RUN = /[\u0080-\uFFFF]+/g;
const FOLDED_TOKEN = /[a-z0-9\u0080-\uFFFF]+/g;

export type BlockedWordMatcher = (text: string) => boolean;

/** Leaves only word characters and spaces. */
function foldNonAsciiRun(run: string): string {
  return run
    .normalize('NFKD')
    .replace(ACCENTS_AND_INVISIBLE_CHARACTERS, '')
    .replace(SEPARATOR, ' ')
    .replace(UNSPACED_CHARACTER, ' $& ');
}

/** Unicode property classes are slow, so they are applied only to the text outside ASCII. */
function tokenizeText(text: string): string[] {
  return text.replace(NON_ASCII_RUN, foldNonAsciiRun).toLowerCase().match(FOLDED_TOKEN) ?? [];
}

/**
 * Matches whole words and phrases, ignoring case, accents, punctuation and invisible characters. A
 * text costs one lookup per token, whatever the length of `blockedWords`.
 */
export function createBlockedWordMatcher(blockedWords: string[]): BlockedWordMatcher {
  const phrasesByFirstToken = new Map<string, string[][]>();
  for (const phrase of blockedWords.map(tokenizeText)) {
    const [firstToken] = phrase;
    if (firstToken === undefined) continue;
    phrasesByFirstToken.set(firstToken, [...(phrasesByFirstToken.get(firstToken) ?? []), phrase]);
  }

  return function containsBlockedWord(text) {
    const tokens = tokenizeText(text);
    const isPhraseAt = (phrase: string[], startIndex: number) =>
      phrase.every((token, offset) => token === tokens[startIndex + offset]);
    return tokens.some((token, index) =>
      phrasesByFirstToken.get(token)?.some((phrase) => isPhraseAt(phrase, index)),
    );
  };
}
