import { parseCoordinates } from '../coordinates';

it.each([
  '40.7375, -73.995',
  ' (40.7375,-73.995) ',
  '40.7375 \u221273.995',
  '40,7375; -73,995',
  '40,7375, -73,995',
  '40.7375° N, 73.995° W',
  '73.995 W 40.7375 N',
  `40°44'15.0"N 73°59'42.0"W`,
  'https://maps.example.org/place/@40.7375,-73.995,17z',
  'https://maps.example.org/?ll=40.7375%2C-73.995',
])('reads %s', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 40.7375, lng: -73.995 });
});

it.each(['', '40,73', '40.7375', '91, 0', '0, 181', 'West 16th Street'])('refuses %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
