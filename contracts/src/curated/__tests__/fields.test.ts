import { latitudeSchema, secureUrlSchema, webUrlSchema } from '../fields';

describe('webUrlSchema', () => {
  it.each([
    [' example.org/page ', 'https://example.org/page'],
    ['example.org:8443/page', 'https://example.org:8443/page'],
    ['Http://example.org', 'http://example.org'],
  ])('reads %j as %s', (text, expectedUrl) => {
    expect(webUrlSchema.parse(text)).toBe(expectedUrl);
  });

  it.each([
    'javascript:alert(1)',
    'file:///notes.txt',
    'mailto:ana@example.org',
    'tel:988',
    'our website',
  ])('refuses %s', (text) => {
    expect(webUrlSchema.safeParse(text).success).toBe(false);
  });
});

it('refuses audio over http', () => {
  expect(secureUrlSchema.safeParse('http://example.org/hymn.mp3').success).toBe(false);
});

describe('latitudeSchema', () => {
  it.each([-8.05, '-8.05', ' -8,05 ', '\u22128.05'])('reads %j as -8.05', (value) => {
    expect(latitudeSchema.parse(value)).toBe(-8.05);
  });

  it.each(['', 'north', 91])('refuses %j', (value) => {
    expect(latitudeSchema.safeParse(value).error?.issues[0]?.message).toBe(
      'Enter a number from -90 to 90.',
    );
  });
});
