import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import * as contentItems from '@/features/content/domain/contentItems';

import { createMember } from '../support/admin';
import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const getItem = jest.mocked(AsyncStorage.getItem);
const readStoredItem = getItem.getMockImplementation()!;

afterEach(() => getItem.mockImplementation(readStoredItem));

it.each(['{"unterminated', '[{"unexpected":"shape"}]'])(
  'starts when each of its stored values reads %s',
  async (corruptValue) => {
    getItem.mockImplementation(async (key) =>
      /^(device|personal)\/(?!hasSeenWelcome)/.test(key) ? corruptValue : readStoredItem(key),
    );

    await renderApp('/', { member: await createMember({ displayName: 'Ana' }) });

    expect(await screen.findByText(/, Ana$/)).toBeVisible();
  },
);

it('starts as a visitor when the stored sign-in is corrupt', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const app = await renderApp('/talk', { member: await createMember() });
  const signInKey = (await AsyncStorage.getAllKeys()).find((key) =>
    key.startsWith('firebase:authUser'),
  );
  await AsyncStorage.setItem(signInKey!, '{"unterminated');

  await app.restart();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

it('keeps the other screens working after a rendering error in one', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const search = jest.spyOn(contentItems, 'searchContentItems').mockImplementation(() => {
    throw new Error('injected rendering error');
  });
  await renderApp('/pray');
  await screen.findByText('This screen ran into a problem');

  await press('Back');

  expect(await screen.findByText('Today’s word of hope')).toBeVisible();
  search.mockRestore();
  consoleError.mockRestore();
});
