import { MINUTE_MS } from '@emmaus/contracts/time';
import { isSameDay } from 'date-fns/isSameDay';

import { AppError, getErrorCode, type AppErrorCode } from './AppError';
import { formatClockTime } from './formatTime';

const ERROR_MESSAGES: Record<AppErrorCode, string> = {
  offline: 'You are offline. Connect and try again.',
  unreachable: 'We couldn’t reach the server. Please try again.',
  timeout: 'That took too long. Please try again.',
  'permission-denied': 'This isn’t available to you.',
  'storage-failed': 'This phone couldn’t save that. Free some space and try again.',
  'passkey-missing': 'This phone has no passkey for Emmaus. You can use an emailed code instead.',
  'passkey-exists': 'This phone already has a passkey for your account.',
  'passkey-unavailable':
    'This phone couldn’t use a passkey. Check that it has a screen lock and a password manager.',
  'photo-unreadable': 'We couldn’t use that photo. Please choose another.',
  unknown: 'Something went wrong. Please try again.',

  'invalid-input': 'Something in that wasn’t right. Check it and try again.',
  'sign-in-required': 'We couldn’t confirm your sign-in. Try again, or sign in once more.',
  'profile-required': 'Finish your profile first.',
  suspended: 'This account is suspended.',
  'editor-required': 'Only editors can do that.',
  'not-owner': 'Only its author can change that.',
  'not-found': 'That is no longer here.',
  'rate-limited': 'You’ve reached the limit for now.',
  contention: 'It’s busy right now. Please try again.',

  'code-incorrect': 'That code isn’t right. Check the email and try again.',
  'code-expired': 'That code no longer works. Ask for a new one.',
  'email-not-sent': 'We couldn’t send the email. Check the address and try again.',
  'profile-exists': 'This account already has a profile.',
  'passkey-rejected': 'That passkey didn’t work. You can use an emailed code instead.',
  'passkey-limit-reached': 'You have as many passkeys as an account can hold. Remove one first.',

  'not-room-member': 'Join this discussion first.',
  'member-unavailable': 'This member is unavailable.',
  'direct-chat-unavailable': 'This member can’t receive direct messages.',
  'direct-chats-off': 'Turn on “Allow direct messages” in Profile first.',
  'adults-only': 'This is for members who are 18 or older.',
  'awaiting-reply': 'You can send more once they answer.',
  'cannot-target-self': 'You can’t do that to your own account.',
  'edit-window-closed': 'A post can be edited for 24 hours only.',
  'start-too-soon': 'Choose a start at least 10 minutes from now.',
  'start-too-late': 'Choose a start within the next 30 days.',
  'talk-ended': 'This live talk has already ended.',
  'sharing-required': 'Share your location to see who is near.',

  'blocked-word': 'That includes a word our community doesn’t allow. Please reword it.',
  'posting-paused': 'Posting is paused for accounts under a day old. Please come back tomorrow.',
  'revision-conflict': 'Another editor changed this while you were working, so yours wasn’t saved.',
  'already-reviewed': 'Another editor has already handled this.',
};

function describeRetryTime(retryAt: number, now: number): string {
  // Rounded up, so that a retry at the stated minute is admitted.
  const retryMinute = Math.ceil(retryAt / MINUTE_MS) * MINUTE_MS;
  const day = isSameDay(retryMinute, now) ? '' : 'tomorrow ';
  return `You can try again ${day}at ${formatClockTime(retryMinute)}.`;
}

export function getErrorMessage(error: unknown, now = Date.now()): string {
  const message = ERROR_MESSAGES[getErrorCode(error)];
  return error instanceof AppError && error.retryAt !== null
    ? `${message} ${describeRetryTime(error.retryAt, now)}`
    : message;
}
