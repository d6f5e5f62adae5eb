import { createSearchFilter } from '../search';

const ROWS = ['São Paulo', 'Beth-lehem', 'St. John’s', 'Łódź', '100% welcome'].map((name) => ({
  name,
}));
const filterRows = createSearchFilter((row: { name: string }) => [row.name]);

it.each([
  ['sao paulo', 'São Paulo'],
  [' PAULO  são ', 'São Paulo'],
  ['Bethlehem', 'Beth-lehem'],
  ["st john's", 'St. John’s'],
  ['"lodz', 'Łódź'],
  ['100%', '100% welcome'],
])('matches %j with %s', (query, name) => {
  expect(filterRows(ROWS, query)).toEqual([{ name }]);
});

it('keeps every row for a blank query', () => {
  expect(filterRows(ROWS, '  ')).toEqual(ROWS);
});
