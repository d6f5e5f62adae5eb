import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function swipeToLastSlide() {
  const contentOffset = { x: 2 * Dimensions.get('window').width };
  fireEvent.scroll(await screen.findByTestId('welcome-pager'), { nativeEvent: { contentOffset } });
}

describe('the welcome', () => {
  it('does not return after it is skipped', async () => {
    const app = await renderApp('/', { isFirstRun: true });
    await press('Skip');
    await screen.findByText('Today’s word of hope');

    await app.restart();

    expect(await screen.findByText('Today’s word of hope')).toBeVisible();
  });

  it('ends at the destination of the link that opened the app', async () => {
    await renderApp('/help', { isFirstRun: true });

    await swipeToLastSlide();
    await press('Get started');

    expect(await screen.findByText('Need help now?')).toBeVisible();
  });

  it('offers the app lock on the last slide', async () => {
    await renderApp('/', { isFirstRun: true });

    await swipeToLastSlide();
    await press('Set a PIN first');

    expect(await screen.findByText('Lock with a PIN')).toBeVisible();
  });
});
