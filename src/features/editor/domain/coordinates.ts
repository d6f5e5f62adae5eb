import { latitudeSchema, longitudeSchema } from '@emmaus/contracts/curated/fields';
import type { Position } from '@emmaus/contracts/geo';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// Groups: sign, degrees, minutes, seconds, hemisphere.
const ANGLE = String.raw`([+-])?(${NUMBER})(?:\s*[°º](?:\s*(${NUMBER})['′’](?:\s*(${NUMBER})["″”])?)?)?(?:\s*([NSEW]))?`;
const ANGLE_PAIR = new RegExp(String.raw`^\(?${ANGLE}[\s,;]+${ANGLE}\)?$`, 'i');
const PAIR_IN_MAP_LINK = /(?:@|[?&](?:ll|q|coordinate)=)(-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)/i;
// "40,7383" is one number with a decimal comma, not a pair.
const SINGLE_NUMBER = new RegExp(`^[+-]?${NUMBER}$`);

function parseAngle([sign, degrees, minutes, seconds, hemisphere = '']: (
  string | undefined
)[]): number {
  const parseNumber = (text = '0') => Number(text.replace(',', '.'));
  const magnitude = parseNumber(degrees) + parseNumber(minutes) / 60 + parseNumber(seconds) / 3600;
  return Number(magnitude.toFixed(6)) * (sign === '-' || /[SW]/i.test(hemisphere) ? -1 : 1);
}

/** Reads decimal degrees, degrees with minutes and seconds, or a link copied from a maps app. */
export function parseCoordinates(text: string): Position | null {
  const pair = (text.match(PAIR_IN_MAP_LINK)?.slice(1).join(', ') ?? text)
    .trim()
    .replaceAll('\u2212', '-');
  const match = SINGLE_NUMBER.test(pair) ? null : pair.match(ANGLE_PAIR);
  if (!match) return null;

  const angles = [parseAngle(match.slice(1, 6)), parseAngle(match.slice(6, 11))];
  const isLongitudeFirst = /[EW]/i.test(match[5] ?? '');
  if (isLongitudeFirst) angles.reverse();

  const lat = latitudeSchema.safeParse(angles[0]).data;
  const lng = longitudeSchema.safeParse(angles[1]).data;
  return lat === undefined || lng === undefined ? null : { lat, lng };
}
