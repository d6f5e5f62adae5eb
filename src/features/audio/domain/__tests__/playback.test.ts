import { formatPlaybackTime } from '../playback';

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [725, '12:05'],
  [3723, '1:02:03'],
])('formats %d seconds as %s', (totalSeconds, expectedText) => {
  expect(formatPlaybackTime(totalSeconds)).toBe(expectedText);
});
