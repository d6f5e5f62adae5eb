import { applyErratum, findErrata } from '../errata';

describe('applyErratum', () => {
  it('replaces whole words only', () => {
    expect(applyErratum('although thou I walk', { wrongWords: 'thou', rightWords: 'though' })).toBe(
      'although though I walk',
    );
  });

  it.each(['I walk', 'thou I walk, for thou art'])(
    'rejects "%s", where wrongWords is not unique',
    (text) => {
      expect(() => applyErratum(text, { wrongWords: 'thou', rightWords: 'though' })).toThrow(
        'wrongWords "thou" must occur exactly once',
      );
    },
  );
});

describe('findErrata', () => {
  it('ignores case and sentence punctuation', () => {
    expect(findErrata('a son. And she', 'a son: and she')).toEqual([]);
  });

  it('adds context to a word that occurs twice', () => {
    expect(
      findErrata('Yea, thou I walk, for thou art', 'Yea, though I walk, for thou art'),
    ).toEqual([{ wrongWords: 'Yea, thou I', rightWords: 'Yea, though I' }]);
  });

  it('reports a missing word and a surplus word in order', () => {
    expect(
      findErrata('he went to city and all the land', 'he went to the city and the land'),
    ).toEqual([
      { wrongWords: 'to city', rightWords: 'to the city' },
      { wrongWords: 'and all the', rightWords: 'and the' },
    ]);
  });
});
