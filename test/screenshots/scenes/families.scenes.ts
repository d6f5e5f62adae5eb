import type { Page } from 'playwright-core';

import { pressButton } from '../../support/browser/chromium';
import type { Scene } from '../scene.types';

async function getRegionCenter(page: Page, regionCode: string) {
  const region = await page.getByTestId(`region-${regionCode}`).elementHandle();
  await region?.waitForElementState('stable');
  const box = await region?.boundingBox();
  if (!box) throw new Error(`regionCode ${regionCode} is not drawn`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function pressRegion(page: Page, regionCode: string) {
  const { x, y } = await getRegionCenter(page, regionCode);
  await page.mouse.click(x, y);
}

async function dragRegionToCenter(page: Page, regionCode: string) {
  const { x, y } = await getRegionCenter(page, regionCode);
  const mapBox = (await page.getByRole('group', { name: /^Map/ }).boundingBox())!;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(mapBox.x + mapBox.width / 2, mapBox.y + mapBox.height / 2, { steps: 60 });
  await page.mouse.up();
}

export const scenes: Scene[] = [
  {
    name: 'world',
    path: '/families',
    act: (page) => getRegionCenter(page, 'BR'),
    expectedText: 'Tap a country',
  },
  {
    name: 'country',
    path: '/families',
    act: (page) => pressRegion(page, 'BR'),
    expectedText: 'Brazil',
  },
  {
    name: 'moved',
    path: '/families',
    async act(page) {
      await pressRegion(page, 'DZ');
      await page.getByText('Algeria').waitFor();
      await dragRegionToCenter(page, 'CH');
      await pressButton(page, 'Zoom in');
      await pressButton(page, 'Zoom in');
    },
    expectedText: 'Algeria',
  },
  {
    name: 'state',
    path: '/families',
    async act(page) {
      await page.getByText('Tap a country').waitFor();
      const largeTextPicker = page.getByRole('button', { name: /^Topic/ });
      if (await largeTextPicker.isVisible()) await largeTextPicker.click();
      await page.getByRole('radio', { name: /conversion therapy/ }).click();
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
      await pressRegion(page, 'US-CO');
    },
    expectedText: 'Since March 31, 2026',
  },
  { name: 'list', path: '/families/marriage-equality-world', expectedText: 'Andorra' },
  { name: 'list-states', path: '/families/conversion-therapy-minors-us', expectedText: 'Alabama' },
  {
    name: 'list-to-map',
    path: '/families',
    async act(page) {
      await pressButton(page, 'See every country as a list');
      await page.getByRole('searchbox').fill('malta');
      await page.getByText('Malta').click();
    },
    expectedText: 'About this map',
  },
  {
    name: 'list-no-matches',
    path: '/families/marriage-equality-world',
    act: (page) => page.getByRole('searchbox').fill('atlantis'),
    expectedText: 'No matches',
  },
  {
    name: 'resources',
    path: '/families',
    act: (page) => page.getByRole('radio', { name: 'Resources' }).click(),
    expectedText: 'Favorites',
  },
  {
    name: 'map-unavailable',
    path: '/families',
    arrange: (page) => page.route(/tiles.*\.db/, (route) => route.abort()),
    expectedText: 'Map unavailable',
  },
];
