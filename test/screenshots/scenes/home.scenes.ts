import type { Scene } from '../scene.types';

export const scenes: Scene[] = [
  { name: 'visitor', path: '/', expectedText: 'Today’s word of hope' },
  { name: 'member', path: '/', member: 'ana', expectedText: ', Ana' },
  {
    name: 'scrolled',
    path: '/',
    member: 'max',
    act: (page) =>
      page.getByRole('button', { name: 'News feed' }).evaluate((tile) => tile.scrollIntoView()),
    expectedText: 'The road to Emmaus',
  },
  { name: 'not-found', path: '/no-such-screen', expectedText: 'This link leads nowhere' },
];
