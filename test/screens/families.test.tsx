import { screen, waitFor, within } from '@testing-library/react-native';

import { createFakeDevice } from '../support/fakes/fakeDevice';
import { press, typeText, waitForTextRemoval } from '../support/interactions';
import { renderApp } from '../support/renderApp';

/** Every test is a first launch with no connection, so it sees only the bundled content. */
function openOffline(url: string, device = createFakeDevice()) {
  device.network.setOnline(false);
  return renderApp(url, { device });
}

async function findSelectedRegionCard() {
  return within(await screen.findByTestId('selected-region'));
}

describe('the Families map', () => {
  it('shows the status and date of a pressed country', async () => {
    const { device } = await openOffline('/families');

    await device.map.pressAt({ lat: -15.8, lng: -47.9 });

    await screen.findByText('Brazil');
    expect(screen.getByTestId('selected-region')).toHaveTextContent(
      ['Brazil', 'Achieved', 'Same-sex couples can marry', 'Since May 16, 2013'].join(''),
    );
  });

  it('shows "No data" for a country with no row', async () => {
    const { device } = await openOffline('/families');
    await device.map.pressAt({ lat: 28, lng: 2 });
    expect(await (await findSelectedRegionCard()).findByText('No data')).toBeVisible();
  });

  it('shows 2015-06-26 as June 26 west of UTC', async () => {
    await openOffline('/families?initiativeId=marriage-equality-us&selectedCode=US-TX');
    expect(await screen.findByText('Since June 26, 2015')).toBeVisible();
  });

  it('shows the as-of date of the chosen initiative', async () => {
    await openOffline('/families');
    await press('Adopting together', 'radio');
    expect(await screen.findByText(/^As of January 23, 2025\./)).toBeVisible();
  });

  it('ignores unknown route parameters', async () => {
    await openOffline('/families?initiativeId=unknown&selectedCode=constructor&focusedCode=US-TX');
    expect(await screen.findByText('Tap a country')).toBeVisible();
  });

  it('switches to the resources', async () => {
    await openOffline('/families');
    await press('Resources', 'radio');
    expect(await screen.findByText('Family Acceptance Project')).toBeVisible();
  });
});

describe('the list of regions', () => {
  it.each(['Malta', 'Andorra'])('finds %s and selects it on the map', async (name) => {
    const app = await openOffline('/families');
    await press('See every country as a list');

    await typeText('Search countries', name.toLowerCase());
    await press(name);

    await waitFor(() => expect(app.getPathname()).toBe('/families'));
    expect(await (await findSelectedRegionCard()).findByText(name)).toBeVisible();
  });

  it('filters by status', async () => {
    await openOffline('/families/marriage-equality-world');
    await screen.findByText('Andorra');

    await press('Proposed', 'radio');

    await waitForTextRemoval('Andorra');
    expect(await screen.findByText('Poland')).toBeVisible();
  });

  it('works while the map is unavailable', async () => {
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const device = createFakeDevice();
    device.database.setAvailable(false);
    await openOffline('/families', device);
    await screen.findByText('Map unavailable');

    await press('See every country as a list');

    expect(await screen.findByText('Andorra')).toBeVisible();
    consoleError.mockRestore();
  });

  it('says that an unknown initiative is gone', async () => {
    await openOffline('/families/unknown');
    expect(await screen.findByText('This is no longer here')).toBeVisible();
  });
});
