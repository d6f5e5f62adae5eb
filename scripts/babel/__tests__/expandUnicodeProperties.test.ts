import { runInNewContext } from 'node:vm';

import { transformSync } from '@babel/core';

// The plugin's Unicode tables can be of another version than Node's, so the sample has only old
// characters: Latin to Cyrillic, punctuation, a Han character, a lone surrogate and two astral ones.
const SAMPLE_TEXT = [
  ...Array.from({ length: 0x500 }, (_, index) => index),
  ...Array.from({ length: 0x60 }, (_, index) => 0x2000 + index),
  ...[0x4e00, 0xd800, 0x1d400, 0x1f600],
]
  .map((codePoint) => String.fromCodePoint(codePoint))
  .join(' ');

function transformCode(code: string): string {
  const plugins = [require.resolve('../expandUnicodeProperties')];
  return transformSync(code, { configFile: false, plugins })!.code!;
}

describe.each([
  String.raw`/\p{L}+/giu`,
  String.raw`/[^\p{Cc}\p{Cf}\p{Z}\p{M}\u3164]/gu`,
  String.raw`/[\s\p{Cf}-]/gu`,
  String.raw`/\p{Cs}/gu`,
  String.raw`/\[|(?<![\p{L}\p{N}]) \P{L}/gu`,
  String.raw`new RegExp('[\\p{Mn}\\p{Mc}]', 'gu')`,
])('%s', (code) => {
  it('keeps no property escape', () => {
    expect(transformCode(code)).not.toMatch(/p\{/i);
  });

  it('matches what the original matches', () => {
    const findMatches = (source: string) => SAMPLE_TEXT.match(runInNewContext(source))?.join('|');

    expect(findMatches(transformCode(code))).toBe(findMatches(code));
  });
});

it('leaves other literals alone', () => {
  expect(transformCode('/[a-z]+/u;')).toBe('/[a-z]+/u;');
});
