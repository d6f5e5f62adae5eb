import { screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import { ScreenList } from '@/components/screen/ScreenList';

import { createMember, listDocuments } from '../support/admin';
import { SAO_PAULO_CHURCH_FIELDS } from '../support/churchFixtures';
import { storeCuratedDocument } from '../support/curatedFixtures';
import { createFakeDevice } from '../support/fakes/fakeDevice';
import { press, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const SEARCH_LABEL = 'Search by name or city';
const ST_MONICA = 'St. Monica Catholic Community';
const ST_MONICA_URL = '/churches/st-monica-santa-monica';

describe('on a first launch offline', () => {
  beforeEach(async () => {
    const device = createFakeDevice();
    device.network.setOnline(false);
    await renderApp('/', { device });
  });

  it('shows the times and ministries of New York churches', async () => {
    await press('NY/LA Churches');

    expect(
      await screen.findByText('Sat 5 pm; Sun 9 am, 11:30 am, 5 pm (as of 2016)'),
    ).toBeVisible();
    expect(screen.getByText('AIDS memorial altar')).toBeVisible();
  });

  it('switches to the 20 churches of Los Angeles', async () => {
    await press('NY/LA Churches');
    await screen.findByText('21 churches');

    await press('Los Angeles', 'radio');

    expect(await screen.findByText('20 churches')).toBeVisible();
  });

  it('opens a church from the directory, with the year of its information', async () => {
    await press('Church Directory');
    await typeText(SEARCH_LABEL, 'saint monica');

    await press(ST_MONICA);

    expect(await screen.findByText(/^This information is from 2016\./)).toBeVisible();
  });
});

describe('directory', () => {
  it('finds São Paulo by "sao paulo"', async () => {
    await storeCuratedDocument('churches/example-chapel', SAO_PAULO_CHURCH_FIELDS);
    await renderApp('/churches');

    await typeText(SEARCH_LABEL, 'sao paulo');

    expect(await screen.findByText('São Paulo, Brazil')).toBeVisible();
  });

  it('narrows to a region of the chosen country', async () => {
    await renderApp('/churches');

    await press('Country');
    await press('Canada', 'radio');
    await press('State or region');
    await press('Quebec', 'radio');

    await screen.findByText('1 church');
    expect(screen.getByText('Église Saint-Pierre-Apôtre')).toBeVisible();
  });

  it('clears the region when the country changes', async () => {
    await renderApp('/churches');
    await press('State or region');
    await press('Alabama', 'radio');

    await press('Country');
    await press('Canada', 'radio');

    expect(await screen.findByText('6 churches')).toBeVisible();
  });

  it('clears filters that match nothing', async () => {
    await renderApp('/churches');
    await typeText(SEARCH_LABEL, 'zeppelin');

    await press('Clear filters');

    expect(await screen.findByText('139 churches')).toBeVisible();
  });

  it('explains "affirming" and "friendly"', async () => {
    await renderApp('/churches');

    await press('Affirming or friendly?');

    expect(await screen.findByText(/^Affirms LGBTQ people/)).toBeVisible();
    expect(screen.getByText(/^Openly welcomes LGBTQ people/)).toBeVisible();
  });

  it('sorts the nearest first without sharing the position', async () => {
    const device = createFakeDevice();
    device.location.setPosition({ lat: 34.023, lng: -118.497 });
    await renderApp('/churches', { device, member: await createMember() });

    await press('Show nearest first');

    // FlashList positions its rows absolutely, so their order in the tree is not the visible one.
    await waitFor(() =>
      expect(screen.UNSAFE_getByType(ScreenList).props.data[0]?.name).toBe(ST_MONICA),
    );
    expect(await listDocuments('locationShares')).toEqual([]);
  });
});

describe('church', () => {
  it('opens the system maps with the name and address', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp(ST_MONICA_URL);

    await press('Directions');

    const expectedPrefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';
    expect(openUrl).toHaveBeenLastCalledWith(
      expectedPrefix +
        encodeURIComponent(
          `${ST_MONICA}, 725 California Avenue, Santa Monica, California, United States`,
        ),
    );
  });

  it('says so when the phone has no maps app', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
    await renderApp(ST_MONICA_URL);

    await press('Directions');

    expect(await screen.findByText('This phone has no maps app to open.')).toBeOnTheScreen();
  });

  it('points to the website when it has no times', async () => {
    await renderApp('/churches/st-camillus-los-angeles');

    await press('See the church’s website for current times.');

    expect(openBrowserAsync).toHaveBeenLastCalledWith(
      'https://www3.stcamilluscenter.org/',
      expect.anything(),
    );
  });

  it('explains an unknown id', async () => {
    await renderApp('/churches/unknown');

    expect(await screen.findByText('This is no longer here')).toBeVisible();
  });
});
