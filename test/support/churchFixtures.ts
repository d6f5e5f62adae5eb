import type { CuratedFields } from '@emmaus/contracts/curated/collections';

export const SAO_PAULO_CHURCH_FIELDS: CuratedFields<'churches'> = {
  name: 'Example Chapel',
  denomination: 'catholic',
  welcome: 'friendly',
  description: null,
  address: null,
  city: 'São Paulo',
  region: 'São Paulo',
  countryCode: 'BR',
  lat: -23.55,
  lng: -46.63,
  coordinateSource: 'estimate',
  serviceTimes: null,
  outreach: [],
  isFeaturedCity: 'none',
  website: null,
  sourceYear: null,
};
