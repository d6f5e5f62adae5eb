const ACCENTS_AND_INVISIBLE_CHARACTERS = /[\u0300-\u036F]|\p{Default_Ignorable_Code_Point}/gu;
// These scripts put no space between words, so each of their characters is a token.
const UNSPACED_CHARACTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]\p{M}*/gu;
const TOKEN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

export type BlockedWordMatcher = (text: string) => boolean;

function tokenizeText(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLE_CHARACTERS, '')
    .replace(UNSPACED_CHARACTER, ' $& ');
  return foldedText.match(TOKEN) ?? [];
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
