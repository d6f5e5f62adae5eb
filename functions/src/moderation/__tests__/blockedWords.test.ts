import { createBlockedWordMatcher } from '../blockedWords';

const containsBlockedWord = createBlockedWordMatcher([
  'ass',
  'free money',
  'free coins',
  'herético',
  'дурак',
  '笨蛋',
  'कम',
  'a.*z',
]);

describe('createBlockedWordMatcher', () => {
  it.each([
    ['a word between spaces', 'what an ass he is'],
    ['upper case', 'ASS'],
    ['a word beside punctuation', '(ass!)'],
    ['a word beside an emoji', '❤️ass❤️'],
    ['a zero-width space inside the word', 'a\u200Bss'],
    ['a soft hyphen inside the word', 'a\u00ADss'],
    ['full-width letters', 'ａｓｓ'],
    ['mathematical bold letters', '𝐚𝐬𝐬'],
    ['a missing accent', 'heretico'],
    ['an added accent', 'áss'],
    ['Cyrillic in upper case', 'Ты ДУРАК.'],
    ['a word in a script without spaces', '你是笨蛋吗'],
    ['a phrase across a line break', 'FREE\nmoney'],
    ['the second phrase with the same first word', 'free coins'],
  ])('matches %s', (_description, text) => {
    expect(containsBlockedWord(text)).toBe(true);
  });

  it.each([
    ['the end of a longer word', 'Sunday Mass'],
    ['the start of a longer word', 'Francis of Assisi'],
    ['the start of a longer Cyrillic word', 'дураки'],
    ['a Devanagari word that differs by a vowel sign', 'काम'],
    ['the first word of a phrase', 'The truth shall make you free'],
    ['the words of a phrase apart', 'free of money'],
    ['an entry as a regular expression', 'abcz'],
    ['empty text', ''],
  ])('does not match %s', (_description, text) => {
    expect(containsBlockedWord(text)).toBe(false);
  });

  it('ignores an entry that has no letter or digit', () => {
    expect(createBlockedWordMatcher(['***'])('Amen ***')).toBe(false);
  });
});
