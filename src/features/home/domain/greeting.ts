import { isolateText } from '@/core/domain/displayText';

function getSalutation(hour: number): string {
  if (hour >= 4 && hour < 12) return 'Good morning';
  if (hour >= 12 && hour < 17) return 'Good afternoon';
  return 'Good evening';
}

/** The most personal greeting that fits in `maxLength` characters, so that no name is cut off. */
export function formatGreeting(
  now: number,
  displayName: string | undefined,
  maxLength: number,
): string {
  const salutation = getSalutation(new Date(now).getHours());
  const firstName = displayName?.split(' ')[0];
  if (!firstName) return salutation;
  const greetings = [salutation, 'Hello'].map((opening) => `${opening}, ${isolateText(firstName)}`);
  return greetings.find((greeting) => greeting.length <= maxLength) ?? salutation;
}
