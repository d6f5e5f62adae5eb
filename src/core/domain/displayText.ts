const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
const RIGHT_TO_LEFT_CHARACTER =
  /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** "1 reply", "1,200 replies". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Prepares a member's text for use inside a sentence, so that it cannot reorder the words around it. */
export function isolateText(text: string): string {
  const plainText = text.replace(DIRECTION_CONTROLS, '');
  return RIGHT_TO_LEFT_CHARACTER.test(plainText) ? `\u2068${plainText}\u2069` : plainText;
}

/** The first letter or digit of `name`, or an empty string. */
export function getInitial(name: string): string {
  return name.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase() ?? '';
}
