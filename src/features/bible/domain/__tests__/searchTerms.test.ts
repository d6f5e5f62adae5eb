import { parseSearchTerms, splitByMatches } from '../searchTerms';

it.each([
  [
    'the Lord is my shep',
    'Jehovah is my shepherd; the end.',
    ['Jehovah', ' ', 'is', ' ', 'my', ' ', 'shepherd'],
  ],
  ['Bethlehem', '(the same is Beth-lehem).', ['Beth-lehem']],
  ["Jehovah's", 'Jehovah said, It is Jehovah’s passover.', ['Jehovah’s']],
  ['offering', 'for a burnt-offering', ['burnt-offering']],
  ['love one', 'Beloved, love one another, as I loved', ['love', ' ', 'one']],
])('highlights "%s" in "%s"', (query, text, expectedWords) => {
  const matches = splitByMatches(text, parseSearchTerms(query)).filter(({ isMatch }) => isMatch);

  expect(matches.map((segment) => segment.text)).toEqual(expectedWords);
});

it('keeps every character of the text', () => {
  const text = 'Love (saith he)—and love.';

  const segments = splitByMatches(text, parseSearchTerms('love'));

  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});
