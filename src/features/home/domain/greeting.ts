import { isolateText } from '@/core/domain/displayText';

/** A longer first name would not fit on the title's one line. */
const MAX_NAME_LENGTH = 8;

function getSalutation(hour: number): string {
  if (hour >= 4 && hour < 12) return 'Good morning';
  if (hour >= 12 && hour < 17) return 'Good afternoon';
  return 'Good evening';
}

export function formatGreeting(now: number, displayName?: string): string {
  const salutation = getSalutation(new Date(now).getHours());
  const firstName = displayName?.split(' ')[0];
  if (!firstName) return salutation;
  return `${firstName.length > MAX_NAME_LENGTH ? 'Hello' : salutation}, ${isolateText(firstName)}`;
}
