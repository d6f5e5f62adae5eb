import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { LAUNCH_CONTENT } from '../../content/launchContent';
import { admin, Timestamp } from '../support/admin';
import { createFakeDevice } from '../support/fakes/fakeDevice';
import { press, typeText, waitForTextRemoval } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function renderSeek(device = createFakeDevice()) {
  await renderApp('/library/seek', { device });
  await screen.findByText('Outreach');
}

function getListedTitles(): string[] {
  return screen
    .getAllByLabelText(/ (to|from) favorites$/)
    .map(({ props }) => props.accessibilityLabel.replace(/^\w+ | \w+ favorites$/g, ''));
}

beforeEach(() => jest.mocked(openBrowserAsync).mockClear());

describe('a resource list', () => {
  it.each([
    ['blogs', 'Bondings 2.0'],
    ['listen', 'Vatican Radio in English'],
    ['watch', 'Owning Our Faith'],
    ['music', 'Amazing Grace'],
  ])('starts %s with "%s"', async (section, expectedTitle) => {
    await renderApp(`/library/${section}`);
    await screen.findByText(expectedTitle);

    expect(getListedTitles()[0]).toBe(expectedTitle);
  });

  it('shows the source, summary, context, type, region and site of an item', async () => {
    await admin.firestore.doc('contentItems/seek-outreach').set({
      ...LAUNCH_CONTENT.contentItems.find(({ id }) => id === 'seek-outreach'),
      body: 'A summary.',
      context: 'A context.',
      updatedAt: Timestamp.now(),
    });

    await renderSeek();

    expect(await screen.findByRole('button', { name: 'A context.' })).toHaveTextContent(
      [
        'Outreach',
        'America Media',
        'A summary.',
        'A context.',
        'Website',
        'US',
        'outreach.faith',
      ].join(''),
    );
  });

  it('searches the summaries', async () => {
    await renderSeek();

    await typeText('Search groups', '1969 LITURGIES');

    await waitForTextRemoval('Outreach');
    expect(getListedTitles()).toEqual(['DignityUSA']);
  });

  it('filters by region', async () => {
    await renderSeek();

    await press('Region');
    await press('Australia', 'radio');

    await waitForTextRemoval('Outreach');
    expect(getListedTitles()).toEqual(['Acceptance', 'Rainbow Catholics InterAgency']);
  });

  it('filters by favorites', async () => {
    await renderSeek();
    await press('Add DignityUSA to favorites');
    await screen.findByLabelText('Remove DignityUSA from favorites');

    await press('Favorites', 'radio');

    await waitForTextRemoval('Outreach');
    expect(getListedTitles()).toEqual(['DignityUSA']);
  });

  it('clears a search that has no matches', async () => {
    await renderSeek();
    await typeText('Search groups', 'zeppelin');

    await press('Clear filters');

    expect(await screen.findByText('Outreach')).toBeOnTheScreen();
  });

  it('opens a link in the in-app browser', async () => {
    await renderSeek();

    await press('Outreach');

    expect(jest.mocked(openBrowserAsync).mock.lastCall?.[0]).toBe('https://outreach.faith');
  });

  it('says "Needs connection" for a link while offline', async () => {
    const device = createFakeDevice();
    device.network.setOnline(false);
    await renderSeek(device);

    await press('Outreach');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(openBrowserAsync).not.toHaveBeenCalled();
  });

  it('is not found for an unknown section', async () => {
    await renderApp('/library/constructor');

    expect(await screen.findByText('This link leads nowhere')).toBeVisible();
  });
});
