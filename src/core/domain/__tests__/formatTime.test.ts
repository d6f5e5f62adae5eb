import { formatTimeAgo } from '../formatTime';

const NOW = new Date(2027, 0, 8, 19, 0).getTime();

it.each([
  [new Date(2027, 0, 8, 19, 0, 30), 'Just now'],
  [new Date(2027, 0, 8, 18, 48), '12 min ago'],
  [new Date(2027, 0, 8, 18, 0), '1 hour ago'],
  [new Date(2027, 0, 7, 9, 0), 'Yesterday'],
  [new Date(2027, 0, 2), 'Jan 2'],
  [new Date(2026, 11, 25), 'Dec 25, 2026'],
])('formats %s as %s', (time, expectedText) => {
  expect(formatTimeAgo(time.getTime(), NOW)).toBe(expectedText);
});
