import { createOptionalTextSchema, createRequiredTextSchema } from '../text';

const nameSchema = createRequiredTextSchema({ minLength: 2, maxLength: 8, emptyMessage: 'Empty.' });

function getMessages(text: string) {
  return nameSchema.safeParse(text).error?.issues.map(({ message }) => message);
}

describe('required text', () => {
  it.each(['李明', 'José', 'Jose\u0301', 'مريم', 'ab🏳️‍🌈'])('keeps %s as typed', (text) => {
    expect(nameSchema.parse(text)).toBe(text);
  });

  it('counts UTF-16 units', () => {
    expect(getMessages('abc🏳️‍🌈')).toEqual(['Use at most 8 characters.']);
  });

  it.each(['', '  \n', '\u200B\u200D', '\u3164\u3164', '\u2800\u00A0\uFE0F'])(
    'refuses %j as empty',
    (text) => {
      expect(getMessages(text)).toEqual(['Empty.']);
    },
  );

  it('turns a line break in single-line text into a space', () => {
    expect(nameSchema.parse('Ana\r\nLee')).toBe('Ana Lee');
  });

  it('replaces half of a surrogate pair', () => {
    expect(nameSchema.parse('Ana\uD83D')).toBe('Ana\uFFFD');
  });
});

it.each([undefined, null, ' \u200B'])('reads the optional text %j as null', (text) => {
  expect(createOptionalTextSchema({ maxLength: 8 }).parse(text)).toBeNull();
});
