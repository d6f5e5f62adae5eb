import { pressButton } from '../../support/browser/chromium';
import type { Scene } from '../scene.types';

const XAVIER_PATH = '/churches/st-francis-xavier-new-york';

export const scenes: Scene[] = [
  { name: 'new-york', path: '/churches/featured', expectedText: '21 churches' },
  {
    name: 'los-angeles',
    path: '/churches/featured',
    act: (page) => page.getByRole('radio', { name: 'Los Angeles' }).click(),
    expectedText: '20 churches',
  },
  {
    name: 'featured-cards',
    path: '/churches/featured',
    act: (page) => page.getByText('Directions').first().scrollIntoViewIfNeeded(),
    expectedText: 'Directions',
  },
  { name: 'directory', path: '/churches', expectedText: '139 churches' },
  {
    name: 'nearest',
    path: '/churches',
    act: (page) => pressButton(page, 'Show nearest first'),
    expectedText: 'under 1 km',
  },
  {
    name: 'search',
    path: '/churches',
    act: (page) => page.getByRole('searchbox').fill('sydney'),
    expectedText: 'Show on map',
  },
  {
    name: 'no-matches',
    path: '/churches',
    act: (page) => page.getByRole('searchbox').fill('zeppelin'),
    expectedText: 'No matches',
  },
  {
    name: 'welcome-filter',
    path: '/churches',
    act: (page) => pressButton(page, 'Welcome'),
    expectedText: 'Openly welcomes',
  },
  {
    name: 'welcome-explained',
    path: '/churches',
    act: (page) => pressButton(page, 'Affirming or friendly?'),
    expectedText: 'These are our labels',
  },
  { name: 'detail', path: XAVIER_PATH, expectedText: 'Mass times' },
  {
    name: 'detail-end',
    path: XAVIER_PATH,
    act: (page) => page.getByText('The pin is approximate').scrollIntoViewIfNeeded(),
    expectedText: 'The pin is approximate',
  },
  {
    name: 'detail-sparse',
    path: '/churches/williamsburg-baptist',
    expectedText: 'Ask the church for current times.',
  },
];
