import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { createFakeDevice } from '../support/fakes/fakeDevice';
import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: () => [{ regionCode: 'IE' }],
}));

const openUrl = jest.mocked(Linking.openURL);

beforeEach(() => openUrl.mockReset().mockResolvedValue(undefined));

describe('Need help now?', () => {
  it('opens from Home without a connection, with the phone’s own country first', async () => {
    const device = createFakeDevice();
    device.network.setOnline(false);
    await renderApp('/', { device });

    await press('Need help now?');

    const callButtons = await screen.findAllByLabelText(/^Call /);
    expect(callButtons[0]).toHaveTextContent('Call 116 123');
  });

  it('dials a number without its spaces', async () => {
    await renderApp('/help');

    await press('Call 1800 247 247');

    expect(openUrl.mock.calls).toEqual([['tel:1800247247']]);
  });

  it('starts a text message with the helpline’s keyword', async () => {
    await renderApp('/help');

    await press('Text HELP to 51444');

    const expectedUrl = Platform.OS === 'ios' ? 'sms:51444&body=HELP' : 'sms:51444?body=HELP';
    expect(openUrl.mock.calls).toEqual([[expectedUrl]]);
  });

  it('gives the number on a device that cannot call', async () => {
    openUrl.mockRejectedValue(new Error('no handler for tel:'));
    await renderApp('/help');

    await press('Call 1800 247 247');

    expect(await screen.findByText(/dial 1800 247 247 from any phone/)).toBeOnTheScreen();
  });
});
