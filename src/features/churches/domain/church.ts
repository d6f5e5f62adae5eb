import type { Church } from '@emmaus/contracts/curated/collections';

import { getRegionName } from '@/features/map/domain/regionNames';

export const WELCOME_KINDS = {
  affirming: {
    value: 'affirming',
    label: 'Affirming',
    description:
      'Affirms LGBTQ people and their relationships as part of the whole life of the church.',
  },
  friendly: {
    value: 'friendly',
    label: 'Friendly',
    description:
      'Openly welcomes LGBTQ people, though its teaching may limit marriage or ministry.',
  },
} as const satisfies Record<Church['welcome'], object>;

export const WELCOME_OPTIONS = Object.values(WELCOME_KINDS);

/** "Santa Monica, California" in the United States, and "Toronto, Canada" elsewhere. */
export function formatLocality({ city, region, countryCode }: Church): string {
  return `${city}, ${countryCode === 'US' ? region : getRegionName(countryCode)}`;
}

/** Opens the system's maps app. It leaves out the coordinates, because most are estimates. */
export function buildDirectionsUrl(church: Church, platform: string): string {
  const { name, address, city, region, countryCode } = church;
  const parts = new Set([name, address, city, region, getRegionName(countryCode)].filter(Boolean));
  // In a geo: URI, parentheses delimit a label.
  const destination = encodeURIComponent([...parts].join(', ').replace(/[()]/g, ''));
  return platform === 'android'
    ? `geo:0,0?q=${destination}`
    : `https://maps.apple.com/?daddr=${destination}`;
}

export function getServiceTimesTitle({ denomination }: Church): string {
  return denomination === 'catholic' ? 'Mass times' : 'Service times';
}

/** The times, or where to find them. */
export function describeServiceTimes({ serviceTimes, website }: Church): string {
  if (serviceTimes) return serviceTimes;
  return website
    ? 'See the church’s website for current times.'
    : 'Ask the church for current times.';
}
