import { discussionFieldsSchema, getDirectChatId } from '../chat';

describe('getDirectChatId', () => {
  it('gives both orders of a pair the same id', () => {
    expect([getDirectChatId('joy', 'ana'), getDirectChatId('ana', 'joy')]).toEqual([
      'ana_joy',
      'ana_joy',
    ]);
  });
});

describe('discussionFieldsSchema', () => {
  it.each([
    [2, false],
    [3, true],
    [80, true],
    [81, false],
  ])('judges a title of %i characters as valid: %s', (length, isValid) => {
    const fields = { title: 'a'.repeat(length), topic: 'Hope' };

    expect(discussionFieldsSchema.safeParse(fields).success).toBe(isValid);
  });
});
