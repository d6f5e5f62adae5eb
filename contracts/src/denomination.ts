import { z } from 'zod';

export const churchDenominationSchema = z.enum(
  [
    'catholic',
    'episcopal_anglican',
    'lutheran',
    'methodist',
    'presbyterian_reformed',
    'baptist',
    'united_church',
    'metropolitan_community',
    'orthodox',
    'evangelical_pentecostal',
    'nondenominational',
    'other',
  ],
  'Choose a denomination.',
);

export const denominationSchema = z.enum(
  [...churchDenominationSchema.options, 'seeking', 'undisclosed'],
  'Choose one, or “Prefer not to say”.',
);

type Denomination = z.infer<typeof denominationSchema>;

export const DENOMINATION_LABELS: Record<Denomination, string> = {
  catholic: 'Catholic',
  episcopal_anglican: 'Episcopal / Anglican',
  lutheran: 'Lutheran',
  methodist: 'Methodist',
  presbyterian_reformed: 'Presbyterian / Reformed',
  baptist: 'Baptist',
  united_church: 'United Church',
  metropolitan_community: 'Metropolitan Community',
  orthodox: 'Orthodox',
  evangelical_pentecostal: 'Evangelical / Pentecostal',
  nondenominational: 'Nondenominational',
  other: 'Other',
  seeking: 'Still seeking',
  undisclosed: 'Prefer not to say',
};
