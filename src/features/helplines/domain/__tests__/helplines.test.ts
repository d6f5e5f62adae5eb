import { LAUNCH_CONTENT } from '../../../../../content/launchContent';
import { groupHelplines, parseTextInstruction } from '../helplines';

function getFirstTitles(ownCountryCode: string | null): string[] {
  return groupHelplines(LAUNCH_CONTENT.helplines, ownCountryCode)
    .slice(0, 3)
    .map(({ title }) => title);
}

describe('groupHelplines', () => {
  it('puts the phone’s own country first', () => {
    expect(getFirstTitles('MX')).toEqual(['Mexico', 'Anywhere in the world', 'Australia']);
  });

  it.each(['JP', null])('starts with the worldwide group for the country %s', (countryCode) => {
    expect(getFirstTitles(countryCode)).toEqual(['Anywhere in the world', 'Australia', 'Brazil']);
  });
});

describe('parseTextInstruction', () => {
  it.each([
    ['Text 988', { phoneNumber: '988', keyword: null }],
    ['Text 0477 13 11 14', { phoneNumber: '0477 13 11 14', keyword: null }],
    ['Text START to 678678', { phoneNumber: '678678', keyword: 'START' }],
    ['text “HOME” to 741-741', { phoneNumber: '741-741', keyword: 'HOME' }],
    ['Chat on the website from 9 to 5', null],
  ])('reads "%s"', (instruction, expectedMessage) => {
    expect(parseTextInstruction(instruction)).toEqual(expectedMessage);
  });
});
