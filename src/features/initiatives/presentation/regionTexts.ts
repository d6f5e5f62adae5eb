export const REGION_TEXTS = {
  country: {
    prompt: 'Tap a country',
    listLink: 'See every country as a list',
    listTitle: 'Countries and territories',
    searchLabel: 'Search countries',
  },
  us_state: {
    prompt: 'Tap a state',
    listLink: 'See every state as a list',
    listTitle: 'US states',
    searchLabel: 'Search states',
  },
};
