import { blockMemberContract } from '@emmaus/contracts/blocks';
import { getOrCreateDirectChatContract } from '@emmaus/contracts/chat';
import { screen } from '@testing-library/react-native';

import { seedPost } from '../../dev/demo/seedPost';
import { admin } from '../support/admin';
import { createMemberClient, type MemberClient } from '../support/client';
import { press, waitForTextRemoval } from '../support/interactions';
import { renderApp } from '../support/renderApp';

describe('acceptance check 4: Ana blocks Ben', () => {
  let ana: MemberClient;
  let ben: MemberClient;

  beforeEach(async () => {
    ana = await createMemberClient({ displayName: 'Ana' });
    ben = await createMemberClient({ displayName: 'Ben' });
  });

  it('hides the profile and the posts of Ben from Ana', async () => {
    await seedPost(admin, { id: 'by-ben', authorId: ben.id, text: 'An unkind post' });
    await seedPost(admin, { id: 'by-ana', authorId: ana.id, text: 'Peace be with you' });
    await renderApp('/write', { member: ana });
    await screen.findByText('An unkind post');

    await press('Ben');
    await press('Block');
    await screen.findByText('Block Ben?');
    await press('Block');

    expect(await screen.findByText('This member is unavailable')).toBeVisible();
    await waitForTextRemoval('Block Ben?');
    await press('Go back');
    expect(await screen.findByText('Peace be with you')).toBeVisible();
    expect(screen.queryByText('An unkind post')).toBeNull();
  });

  it('takes the Message button from Ben while he views the profile of Ana', async () => {
    await renderApp(`/members/${ana.id}`, { member: ben });
    await screen.findByRole('button', { name: 'Message' });

    await ana.call(blockMemberContract, { userId: ben.id });

    expect(await screen.findByText('This member is unavailable')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
  });

  it('refuses Ben a direct chat with Ana', async () => {
    await ana.call(blockMemberContract, { userId: ben.id });

    await expect(ben.call(getOrCreateDirectChatContract, { userId: ana.id })).rejects.toMatchObject(
      {
        code: 'direct-chat-unavailable',
      },
    );
  });
});
