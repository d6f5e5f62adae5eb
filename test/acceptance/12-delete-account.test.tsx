import { screen } from '@testing-library/react-native';

import { seedPost } from '../../dev/demo/seedPost';
import { admin, createMember, listDocuments } from '../support/admin';
import { press, signInByEmail } from '../support/interactions';
import { completeProfileSetup, confirmDeletion } from '../support/profileInteractions';
import { renderApp } from '../support/renderApp';

it('starts a new, empty profile after a deletion, with the old posts gone', async () => {
  const ana = await createMember({ displayName: 'Ana', bio: 'Finding my way back' });
  const joy = await createMember({ displayName: 'Joy' });
  await seedPost(admin, { id: 'by-ana', authorId: ana.id, text: 'Pray for me.' });
  await seedPost(admin, { id: 'by-joy', authorId: joy.id, text: 'Peace to all.' });
  await renderApp('/profile', { member: ana });

  await press('Delete account');
  await confirmDeletion();
  await press('Sign in');
  await signInByEmail(ana.email);
  await completeProfileSetup('Anita');
  await screen.findByRole('button', { name: 'Edit profile' });
  await press('Write', 'tab');

  expect(await screen.findByText('Peace to all.')).toBeVisible();
  expect(screen.queryByText('Pray for me.')).toBeNull();
  expect(await listDocuments('posts')).toMatchObject([{ id: 'by-joy' }]);
  expect((await listDocuments('users')).filter(({ id }) => id !== joy.id)).toMatchObject([
    { id: expect.not.stringMatching(ana.id), displayName: 'Anita', bio: null },
  ]);
});
