import { formatGreeting } from '../greeting';

const getTimeAtHour = (hour: number) => new Date(2027, 0, 8, hour).getTime();

it.each([
  [2, 'Good evening'],
  [11, 'Good morning'],
  [12, 'Good afternoon'],
  [17, 'Good evening'],
])('greets a visitor at %i:00 with %s', (hour, expectedGreeting) => {
  expect(formatGreeting(getTimeAtHour(hour), undefined, 20)).toBe(expectedGreeting);
});

it('greets a member by first name', () => {
  expect(formatGreeting(getTimeAtHour(19), 'Ana Souza', 20)).toBe('Good evening, Ana');
});

it('shortens the salutation when the line is too short for it', () => {
  expect(formatGreeting(getTimeAtHour(19), 'Maximiliana', 20)).toBe('Hello, Maximiliana');
});

it('leaves out a name that does not fit', () => {
  expect(formatGreeting(getTimeAtHour(19), 'Maximiliana', 15)).toBe('Good evening');
});
