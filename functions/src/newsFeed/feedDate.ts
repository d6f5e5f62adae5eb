// Some Portuguese and Spanish sites translate the month of an RFC 822 date.
const ENGLISH_MONTHS: Record<string, string> = {
  ene: 'Jan',
  fev: 'Feb',
  abr: 'Apr',
  mai: 'May',
  ago: 'Aug',
  set: 'Sep',
  out: 'Oct',
  dez: 'Dec',
  dic: 'Dec',
};

/** Returns epoch milliseconds, or `null` if `date` is missing or unreadable. */
export function parseFeedDate(date = ''): number | null {
  const englishDate = date
    // The weekday is dropped, because Spanish "mar" (Tuesday) would parse as March.
    .replace(/^[\p{L}.]+,/u, '')
    .replace(/\b[a-z]{3}\b/i, (month) => ENGLISH_MONTHS[month.toLowerCase()] ?? month);
  const time = Date.parse(englishDate);
  return Number.isNaN(time) ? null : time;
}
