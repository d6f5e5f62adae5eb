import { screen, waitFor } from '@testing-library/react-native';

import { HOME_SECTIONS } from '@/features/home/presentation/homeSections';

import { createFakeDevice } from '../support/fakes/fakeDevice';
import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

it.each(HOME_SECTIONS)(
  'opens $title for a visitor on a first launch offline',
  async ({ title, href }) => {
    const device = createFakeDevice();
    device.network.setOnline(false);
    const app = await renderApp('/', { device });

    await press(title);

    await waitFor(() => expect(app.getPathname()).toBe(href));
    expect(screen.queryByText(/This link leads nowhere|This screen ran into a problem/)).toBeNull();
  },
);
