import { pressButton } from '../../support/browser/chromium';
import type { Scene } from '../scene.types';

function createSearchScene(name: string, query: string, expectedText: string): Scene {
  return {
    name: `search-${name}`,
    path: '/bible/search',
    act: (page) => page.getByRole('searchbox').fill(query),
    expectedText,
  };
}

export const scenes: Scene[] = [
  { name: 'reader', path: '/bible?passage=Ps.23', expectedText: 'A Psalm of David.' },
  {
    name: 'selection',
    path: '/bible',
    act: (page) => page.getByRole('link', { name: 'Let there be light:' }).click(),
    expectedText: 'Genesis 1:3',
  },
  {
    name: 'passage',
    path: '/bible?passage=1Thess.5.16,17,18',
    expectedText: '1 Thessalonians 5:16–18',
  },
  {
    name: 'chapter-end',
    path: '/bible?passage=Acts.8.39',
    act: (page) => pressButton(page, 'Bookmark'),
    expectedText: 'Acts 8:39 bookmarked',
  },
  {
    name: 'books',
    path: '/bible?passage=John.3',
    act: (page) => pressButton(page, /choose a book/),
    expectedText: 'Romans',
  },
  {
    name: 'text-size',
    path: '/bible',
    act: (page) => pressButton(page, 'Text size'),
    expectedText: '100%',
  },
  {
    name: 'bookmarks',
    path: '/bible',
    async act(page) {
      for (const passage of ['Rom.8.38,39', 'Ps.139.14', '1John.4.18']) {
        await page.goto(`/bible?passage=${passage}`);
        await pressButton(page, 'Bookmark');
        await page.getByText('bookmarked').waitFor();
      }
      await page.goto('/bible/bookmarks');
    },
    expectedText: 'Romans 8:38–39',
  },
  { name: 'no-bookmarks', path: '/bible/bookmarks', expectedText: 'No bookmarks yet' },
  {
    name: 'error',
    path: '/bible',
    arrange: (page) => page.route(/asv-v1.*\.db/, (route) => route.abort()),
    expectedText: 'This didn’t load',
  },
  createSearchScene('start', '', 'Places to begin'),
  createSearchScene('matches', 'The Lord is my shepherd', 'Psalm 23:1'),
  createSearchScene(
    'closest',
    'I can do all things through Christ who strengthens me',
    'Closest verses',
  ),
  {
    name: 'search-second-page',
    path: '/bible/search',
    async act(page) {
      await page.getByRole('searchbox').fill('Bethlehem');
      await page.getByText('Genesis 35:19').hover();
      for (let step = 0; step < 60 && !(await page.getByText('Micah 5:2').isVisible()); step++) {
        await page.mouse.wheel(0, 400);
        await page.waitForTimeout(100);
      }
    },
    expectedText: 'Micah 5:2',
  },
  createSearchScene('reference', 'Rom. 8:38-39', 'For I am persuaded'),
  createSearchScene('missing', 'Tobit 4; Acts 8:37', 'This translation omits'),
  createSearchScene('no-matches', 'zeppelin', 'No matches'),
];
