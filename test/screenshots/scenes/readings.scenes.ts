import { pressButton } from '../../support/browser/chromium';
import type { Scene } from '../scene.types';

export const scenes: Scene[] = [
  {
    name: 'hope',
    path: '/hope',
    act: (page) => pressButton(page, 'Add Who am I to judge? to favorites'),
    expectedText: 'Who am I to judge?',
  },
  {
    name: 'word-of-hope',
    path: '/readings/hope-who-am-i-to-judge',
    expectedText: 'Read the source',
  },
  {
    name: 'share',
    path: '/readings/hope-who-am-i-to-judge',
    act: (page) => pressButton(page, 'Share'),
    expectedText: 'Share as image',
  },
  { name: 'pray', path: '/pray', expectedText: 'Favorites' },
  {
    name: 'prayer',
    path: '/pray',
    act: (page) =>
      page
        .getByRole('button', { name: /^(?!Add|Back)/ })
        .first()
        .click(),
    expectedText: 'Source',
  },
  {
    name: 'no-matches',
    path: '/pray',
    act: (page) => page.getByRole('searchbox').fill('zeppelin'),
    expectedText: 'No matches',
  },
  {
    name: 'no-favorites',
    path: '/pray',
    act: (page) => page.getByRole('radio', { name: 'Favorites' }).click(),
    expectedText: 'No favorites yet',
  },
  { name: 'removed', path: '/readings/unknown', expectedText: 'This is no longer here' },
];
