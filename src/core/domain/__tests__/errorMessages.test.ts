import { AppError } from '../AppError';
import { getErrorMessage } from '../errorMessages';

const NOW = new Date(2027, 0, 8, 19, 0).getTime();

it('rounds the end of a rate limit up to the minute', () => {
  const error = new AppError('rate-limited', {
    retryAt: new Date(2027, 0, 8, 19, 30, 1).getTime(),
  });

  expect(getErrorMessage(error, NOW)).toBe(
    'You’ve reached the limit for now. You can try again at 7:31 PM.',
  );
});

it('says when a rate limit ends on the next day', () => {
  const error = new AppError('rate-limited', { retryAt: new Date(2027, 0, 9, 8, 0).getTime() });

  expect(getErrorMessage(error, NOW)).toBe(
    'You’ve reached the limit for now. You can try again tomorrow at 8:00 AM.',
  );
});

it('does not show the text of an unexpected error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
