import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createMember } from '../support/admin';
import { press, typeText, waitForTextRemoval } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const CHURCH_NAME = 'Example Chapel';

it('lists a church that an editor features in Los Angeles under NY/LA Churches and in the directory', async () => {
  const app = await renderApp('/profile', { member: await createMember({ role: 'editor' }) });
  await press('Editor console');
  await press('Churches');
  await typeText('Search', CHURCH_NAME);
  await press('New church');
  await typeText('Name', CHURCH_NAME);
  await press('Denomination: Choose');
  await press('Catholic', 'radio');
  await waitForTextRemoval('Lutheran');
  await press('Affirming', 'radio');
  await typeText('City', 'Los Angeles');
  await typeText('State or region', 'California');
  await press('Los Angeles', 'radio');
  await typeText('Coordinates', '34,05; -118,24');
  await press('Country: Choose');
  await typeText('Search the list', 'united states');
  await press('United States', 'radio');
  await press('Save');
  await waitFor(() => expect(app.getPathname()).toBe('/editor/content/churches'));

  router.replace('/churches/featured');
  await press('Los Angeles', 'radio');
  expect(await screen.findByText(CHURCH_NAME)).toBeVisible();

  router.replace('/churches');
  await typeText('Search by name or city', 'example chapel');
  expect(await screen.findByText(CHURCH_NAME)).toBeVisible();
});
