import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../support/fakes/fakeDevice';
import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

it('shows the verses of Genesis 1 on a fresh install offline', async () => {
  const device = createFakeDevice();
  device.network.setOnline(false);
  await renderApp('/', { device });

  await press('Bible');
  await press(/choose a book and chapter/);
  await press('Genesis 1');

  expect(
    await screen.findByText(/In the beginning God created the heavens and the earth\./),
  ).toBeVisible();
  expect(screen.getAllByRole('link')).toHaveLength(31);
});
