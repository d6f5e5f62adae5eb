import { emailSchema, signInCodeSchema } from '../signIn';

it.each(['Maria@Example.org ', '\u202Amaria@example.org\u202C', 'maria＠example.org'])(
  'normalizes the address %j',
  (email) => {
    expect(emailSchema.parse(email)).toBe('maria@example.org');
  },
);

it('refuses an address with a second header line', () => {
  expect(emailSchema.safeParse('maria@example.org\r\nBcc: other@example.org').success).toBe(false);
});

it.each([' 042 917\n', '042-917', '０４２９１７'])('normalizes the code %j', (code) => {
  expect(signInCodeSchema.parse(code)).toBe('042917');
});
