import { getTalkState, talkDetailsSchema, validateStartTime } from '../liveTalks';
import { DAY_MS, MINUTE_MS } from '../time';

const NOW = Date.UTC(2027, 2, 10, 17);

describe('validateStartTime', () => {
  it.each([
    ['1 ms under 10 minutes', 10 * MINUTE_MS - 1, 'start-too-soon'],
    ['10 minutes', 10 * MINUTE_MS, null],
    ['30 days', 30 * DAY_MS, null],
    ['1 ms over 30 days', 30 * DAY_MS + 1, 'start-too-late'],
  ])('classifies a start %s ahead', (_description, leadTimeMs, expectedCode) => {
    expect(validateStartTime(NOW + leadTimeMs, NOW)).toBe(expectedCode);
  });
});

describe('getTalkState', () => {
  it.each([
    ['scheduled', 999, 'scheduled'],
    ['scheduled', 1000, 'live'],
    ['scheduled', 2000, 'ended'],
    ['live', 999, 'live'],
    ['live', 2000, 'ended'],
    ['cancelled', 1500, 'cancelled'],
  ] as const)('reads a %s talk from 1000 to 2000 at %d as %s', (state, now, expectedState) => {
    expect(getTalkState({ state, startsAt: 1000, endsAt: 2000 }, now)).toBe(expectedState);
  });
});

describe('talkDetailsSchema', () => {
  it.each([
    [14, false],
    [15, true],
    [180, true],
    [181, false],
    [30.5, false],
  ])('reports a duration of %d minutes as valid: %s', (durationMin, isValid) => {
    expect(talkDetailsSchema.safeParse({ topic: 'Hope', startsAt: NOW, durationMin }).success).toBe(
      isValid,
    );
  });
});
