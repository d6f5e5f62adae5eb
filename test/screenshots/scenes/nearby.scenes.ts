import type { Position } from '@emmaus/contracts/geo';
import type { Page } from 'playwright-core';

import { pressButton } from '../../support/browser/chromium';
import type { Scene } from '../scene.types';

const ANA_ON_NEAR = { path: '/near', member: 'ana' } as const;

const setAccess = (access: string) => (page: Page) =>
  page.addInitScript(`localStorage.setItem('standIn/locationAccess', '${access}')`);

const setPosition = (position: Position | null) => (page: Page) =>
  page.addInitScript(`localStorage.setItem('standIn/position', '${JSON.stringify(position)}')`);

const startSharing = (page: Page) => pressButton(page, 'Start sharing');

async function loadMembers(page: Page) {
  await startSharing(page);
  await page.getByText('Mateo').waitFor();
}

// Scenes that leave a row of Ana's on the server come last.
export const scenes: Scene[] = [
  { name: 'visitor', path: '/near', expectedText: 'Find friends near you' },
  { name: 'under-18', path: '/near', member: 'eli', expectedText: 'Friends Near is for adults' },
  { ...ANA_ON_NEAR, name: 'not-asked', expectedText: 'Your phone will ask' },
  {
    name: 'other-phone',
    path: '/near',
    member: 'mateo',
    arrange: setAccess('granted'),
    expectedText: 'Hide me now',
  },
  { ...ANA_ON_NEAR, name: 'denied', arrange: setAccess('denied'), expectedText: 'Open settings' },
  {
    ...ANA_ON_NEAR,
    name: 'services-off',
    arrange: setAccess('services-off'),
    expectedText: 'Open settings',
  },
  {
    ...ANA_ON_NEAR,
    name: 'no-position',
    arrange: setPosition(null),
    act: startSharing,
    expectedText: 'We couldn’t find your area',
  },
  {
    ...ANA_ON_NEAR,
    name: 'restricted',
    arrange: setPosition({ lat: 4.1755, lng: 73.5093 }),
    act: startSharing,
    expectedText: 'Sharing is paused',
  },
  { ...ANA_ON_NEAR, name: 'list', act: loadMembers, expectedText: 'New to Brooklyn' },
  {
    ...ANA_ON_NEAR,
    name: 'list-end',
    async act(page) {
      await loadMembers(page);
      await page
        .getByText('Start one that meets regularly')
        .evaluate((element) => element.scrollIntoView());
    },
    expectedText: 'Get together',
  },
  {
    ...ANA_ON_NEAR,
    name: 'list-cluster',
    async act(page) {
      await loadMembers(page);
      await page.getByRole('button', { name: /^2 / }).click();
    },
    expectedText: '2 members in this area',
  },
  {
    ...ANA_ON_NEAR,
    name: 'nobody',
    arrange: setPosition({ lat: 41.88, lng: -87.63 }),
    act: startSharing,
    expectedText: 'Nobody within 25 km yet',
  },
  {
    ...ANA_ON_NEAR,
    name: 'nobody-suggestions',
    arrange: setPosition({ lat: 41.88, lng: -87.63 }),
    async act(page) {
      await startSharing(page);
      await page
        .getByText('Nearest groups')
        .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    },
    expectedText: 'Dignity/Chicago',
  },
  {
    ...ANA_ON_NEAR,
    name: 'loading',
    arrange: (page) => page.route('**/findNearbyMembers', () => {}),
    act: startSharing,
    expectedText: '100 km',
  },
  {
    ...ANA_ON_NEAR,
    name: 'error',
    arrange: (page) => page.route('**/findNearbyMembers', (route) => route.abort()),
    act: startSharing,
    expectedText: 'This didn’t load',
  },
  {
    ...ANA_ON_NEAR,
    name: 'offline',
    async act(page) {
      await loadMembers(page);
      await page.context().setOffline(true);
    },
    expectedText: 'You are offline',
  },
  {
    ...ANA_ON_NEAR,
    name: 'not-yet-hidden',
    async act(page) {
      await loadMembers(page);
      await page.context().setOffline(true);
      await page.getByRole('switch').click();
    },
    expectedText: 'Not yet hidden',
  },
];
