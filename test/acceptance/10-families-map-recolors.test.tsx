import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { processColor } from 'react-native';

import { mapColors } from '@/theme/mapColors';

import { createMember } from '../support/admin';
import { press, pullToRefresh, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const INITIATIVE_NAME = 'Protecting minors from conversion therapy';

async function waitForTexasFill(color: string) {
  await waitFor(() => {
    const texas = screen.queryByTestId('region-US-TX', { includeHiddenElements: true });
    expect(texas?.props.fill.payload >>> 0).toBe(Number(processColor(color)) >>> 0);
  });
}

it('recolors a US state that an editor sets to achieved', async () => {
  const app = await renderApp('/families', { member: await createMember({ role: 'editor' }) });
  await press(INITIATIVE_NAME, 'radio');
  await waitForTexasFill(mapColors.light.none);

  router.push('/editor');
  await press('Map initiatives');
  await press(INITIATIVE_NAME);
  await press('Status by region');
  await screen.findByText('Regions');
  await typeText('Search', 'texas');
  await press('Texas');
  await press('Achieved', 'radio');
  await press('Save');
  await screen.findByText('Regions');
  router.dismiss(4);
  await waitFor(() => expect(app.getPathname()).toBe('/families'));
  pullToRefresh();

  await waitForTexasFill(mapColors.light.achieved);
});
