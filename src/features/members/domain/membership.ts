import { format } from 'date-fns/format';

/** "Member since January 2027". */
export function formatMemberSince(createdAt: number): string {
  return `Member since ${format(createdAt, 'MMMM yyyy')}`;
}
