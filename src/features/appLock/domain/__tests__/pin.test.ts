import { DAY_MS, MINUTE_MS } from '@emmaus/contracts/time';

import { getRetryDelayMs } from '../pin';

const lastFailureAt = Date.UTC(2027, 0, 8);

describe('getRetryDelayMs', () => {
  it.each([
    [4, 0],
    [5, 1],
    [6, 5],
    [7, 15],
    [8, 60],
    [100, 60],
  ])('after %i failures is %i minutes', (failureCount, expectedMinutes) => {
    expect(getRetryDelayMs({ failureCount, lastFailureAt }, lastFailureAt)).toBe(
      expectedMinutes * MINUTE_MS,
    );
  });

  it('counts down from the last failure', () => {
    const now = lastFailureAt + 2 * MINUTE_MS;

    expect(getRetryDelayMs({ failureCount: 6, lastFailureAt }, now)).toBe(3 * MINUTE_MS);
  });

  it('does not grow when the clock is set back', () => {
    expect(getRetryDelayMs({ failureCount: 6, lastFailureAt }, lastFailureAt - DAY_MS)).toBe(0);
  });
});
