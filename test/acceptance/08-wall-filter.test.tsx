import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../support/admin';
import { press, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

it('shows a post addressed to God under the God filter, and not under the Pope filter', async () => {
  const app = await renderApp('/write', { member: await createMember() });
  await press('New post');
  await typeText('Your words', 'Thank you for this day.');
  await press('God', 'radio');
  await press('Post');
  await waitFor(() => expect(app.getPathname()).toBe('/write'));

  await press('The Pope', 'radio');

  expect(await screen.findByText('No posts to the Pope yet')).toBeVisible();
  expect(screen.queryByText('Thank you for this day.')).toBeNull();

  await press('God', 'radio');

  expect(await screen.findByText('Thank you for this day.')).toBeVisible();
});
