import { SAO_PAULO_CHURCH_FIELDS } from '../../../../../test/support/churchFixtures';
import { buildDirectionsUrl } from '../church';

const CHURCH = { ...SAO_PAULO_CHURCH_FIELDS, id: 'chapel', name: 'Peter & Paul (Centro)' };

it('sends the name and address to Apple Maps on iOS', () => {
  const url = new URL(buildDirectionsUrl({ ...CHURCH, address: 'Rua Exemplo #1' }, 'ios'));

  expect([url.host, ...url.searchParams]).toEqual([
    'maps.apple.com',
    ['daddr', 'Peter & Paul Centro, Rua Exemplo #1, São Paulo, Brazil'],
  ]);
});

it('sends a geo URI without a missing address on Android', () => {
  expect(buildDirectionsUrl(CHURCH, 'android')).toBe(
    'geo:0,0?q=Peter%20%26%20Paul%20Centro%2C%20S%C3%A3o%20Paulo%2C%20Brazil',
  );
});
