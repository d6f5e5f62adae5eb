import { parseBlockedWordsInput } from '../blockedWordsForm';

describe('parseBlockedWordsInput', () => {
  it('splits a pasted list at commas and line breaks', () => {
    expect(parseBlockedWordsInput(' Lottery,\r\nfree   MONEY\n', [])).toEqual({
      words: ['lottery', 'free money'],
    });
  });

  it('drops repeated entries and those already listed', () => {
    expect(parseBlockedWordsInput('casino, Casino, lottery', ['lottery'])).toEqual({
      words: ['casino'],
    });
  });

  it.each([
    [' , ', 'Enter a word or a phrase.'],
    ['casino, ***', 'Each entry needs a letter or a digit.'],
    ['a'.repeat(61), 'Use at most 60 characters.'],
    ['LOTTERY', 'That’s already on the list.'],
  ])('rejects %j', (input, errorMessage) => {
    expect(parseBlockedWordsInput(input, ['lottery'])).toEqual({ errorMessage });
  });

  it('rejects the 501st entry', () => {
    const blockedWords = Array.from({ length: 500 }, (_, index) => `word${index}`);

    expect(parseBlockedWordsInput('casino', blockedWords)).toEqual({
      errorMessage: 'The list holds 500 entries. Remove some first.',
    });
  });
});
