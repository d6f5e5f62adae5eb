import { convertFromPhoneTime, convertToPhoneTime } from '../wallClock';

const PHONE_TIME = new Date(2027, 2, 14, 19, 0).getTime();
const LONDON_TIME = Date.parse('2027-03-14T19:00Z');

it('reads a picked time as a time in the zone of the group', () => {
  expect(convertFromPhoneTime(PHONE_TIME, 'Europe/London')).toBe(LONDON_TIME);
});

it('gives the picker the time in the zone of the group', () => {
  expect(convertToPhoneTime(LONDON_TIME, 'Europe/London')).toBe(PHONE_TIME);
});
