import { screen, waitFor, within } from '@testing-library/react-native';

import { createFakeDevice } from '../support/fakes/fakeDevice';
import { press, typeText, waitForTextRemoval } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const QUOTATION =
  '“If someone is gay and is searching for the Lord and has good will, then who am I to judge him?”';
const SOURCE = 'Pope Francis, in-flight press conference, 28 July 2013';
const DETAIL_URL = '/readings/hope-who-am-i-to-judge';

it('lets a visitor pray on a first launch offline', async () => {
  const device = createFakeDevice();
  device.network.setOnline(false);
  await renderApp('/', { device });

  await press('Pray');
  await press('Our Father');

  expect(await screen.findByText('The prayer Jesus taught his disciples.')).toBeVisible();
});

it('shows a word of hope with its source and context', async () => {
  await renderApp(DETAIL_URL);

  expect(await screen.findByText(SOURCE)).toBeVisible();
  expect(screen.getByText(/^Said about gay people on the flight home/)).toBeVisible();
});

it('narrows the list to the words of a search', async () => {
  await renderApp('/hope');
  await screen.findByText('God disowns none of his children');

  await typeText('Search words of hope', 'JUDGE  searching');

  await waitForTextRemoval('God disowns none of his children');
  expect(screen.getByText('Who am I to judge?')).toBeVisible();
});

it('keeps a favorite through a restart', async () => {
  const app = await renderApp(DETAIL_URL);
  await press('Add Who am I to judge? to favorites');
  await screen.findByLabelText('Remove Who am I to judge? from favorites');

  await app.restart('/hope');
  await press('Favorites', 'radio');

  expect(await screen.findByText('Who am I to judge?')).toBeVisible();
  expect(screen.queryByText('God disowns none of his children')).toBeNull();
});

it('shares only the quotation and its source as text', async () => {
  const { device } = await renderApp(DETAIL_URL);

  await press('Share');
  await press('Share as text');

  await waitFor(() =>
    expect(device.sharing.shareText).toHaveBeenCalledWith(`${QUOTATION}\n\n— ${SOURCE}`),
  );
});

it('shares an image that does not name the app', async () => {
  const { device } = await renderApp(DETAIL_URL);

  await press('Share');
  await press('Share as image');

  await waitFor(() => expect(device.sharing.shareViewImage).toHaveBeenCalledTimes(1));
  const texts = within(screen.getByTestId('share-image')).getAllByText(/./);
  expect(texts.map((text) => text.props.children)).toEqual([QUOTATION, SOURCE]);
});
