import { transformSync } from '@babel/core';

function transformCode(code: string) {
  return transformSync(code, {
    configFile: false,
    plugins: [require.resolve('../deferUnicodeRegExps')],
  })?.code;
}

it('builds an equal expression at run time from a literal with a property escape', () => {
  expect(transformCode(String.raw`/\p{L}+\/\d/giu;`)).toBe(
    String.raw`new RegExp("\\p{L}+\\/\\d", "giu");`,
  );
});

it('leaves other literals alone', () => {
  expect(transformCode('/[a-z]+/u;')).toBe('/[a-z]+/u;');
});
