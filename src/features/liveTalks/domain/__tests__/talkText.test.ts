import { formatTalkTime } from '../talkText';

const talk = { startsAt: Date.parse('2027-03-14T23:00Z'), endsAt: Date.parse('2027-03-15T00:00Z') };

it.each([
  ['scheduled', '2027-03-10T17:00Z', 'Mar 14, 7:00 PM'],
  ['scheduled', '2027-03-13T17:00Z', 'tomorrow, 7:00 PM'],
  ['scheduled', '2027-03-14T17:00Z', 'today, 7:00 PM'],
  ['live', '2027-03-14T23:10Z', 'until 8:00 PM'],
] as const)('formats a %s talk at %s as "%s"', (state, now, expectedText) => {
  expect(formatTalkTime(talk, state, Date.parse(now))).toBe(expectedText);
});
