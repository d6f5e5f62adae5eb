import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

describe('About', () => {
  it.each([
    ['Community guidelines', 'Never out anyone'],
    ['Privacy notice', 'Who else handles your data'],
    ['Child safety', 'Our child-safety contact'],
    ['Credits', 'Coastlines and borders'],
  ])('opens "%s" for a visitor', async (title, expectedHeading) => {
    await renderApp('/about');

    await press(title);

    expect(await screen.findByText(expectedHeading)).toBeVisible();
  });

  it('writes to the configured operator address', async () => {
    await renderApp('/about');

    await press('Write to us');

    expect(Linking.openURL).toHaveBeenLastCalledWith('mailto:operator@example.org');
  });

  it('copies the address on a phone without a mail app', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no handler for mailto:'));
    await renderApp('/about');

    await press('Write to us');

    await screen.findByText('No mail app opened, so we copied the address.');
    expect(setStringAsync).toHaveBeenCalledWith('operator@example.org');
  });
});
