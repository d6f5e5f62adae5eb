import { HOUR_MS } from '@emmaus/contracts/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { seedPost } from '../../dev/demo/seedPost';
import { admin, createMember, listDocuments } from '../support/admin';
import { press, typeText, waitForTextRemoval } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const JOY_POST = { id: 'joy-post', authorId: 'joy', text: 'Peace be with you.' };
const ANA_POST = { id: 'ana-post', authorId: 'ana', text: 'I am here.' };

async function openAsAna(url: string) {
  await createMember({ id: 'joy', displayName: 'Joy' });
  return renderApp(url, { member: await createMember({ id: 'ana', hiddenUserIds: ['blocked'] }) });
}

describe('the wall', () => {
  it('holds another member’s new post back until it is asked for', async () => {
    await seedPost(admin, ANA_POST);
    await openAsAna('/write');
    await screen.findByText(ANA_POST.text);

    await seedPost(admin, JOY_POST);

    await screen.findByText('1 new post');
    expect(screen.queryByText(JOY_POST.text)).toBeNull();
    await press('1 new post');
    expect(await screen.findByText(JOY_POST.text)).toBeVisible();
  });

  it('pages past a full page of hidden posts', async () => {
    await seedPost(admin, { ...JOY_POST, createdAt: Date.now() - HOUR_MS });
    await Promise.all(
      Array.from({ length: 21 }, (_, index) =>
        seedPost(admin, { id: `hidden-${index}`, authorId: 'blocked', text: 'Hidden' }),
      ),
    );

    await openAsAna('/write');

    expect(await screen.findByText(JOY_POST.text)).toBeVisible();
    expect(screen.queryByText('Hidden')).toBeNull();
  });

  it('offers to report a post on a long press', async () => {
    await seedPost(admin, JOY_POST);
    await openAsAna('/write');

    fireEvent(await screen.findByText(JOY_POST.text), 'longPress');

    expect(await screen.findByText('Report post')).toBeOnTheScreen();
  });
});

describe('Praying', () => {
  it('is added by one press and removed by the next', async () => {
    await seedPost(admin, { ...JOY_POST, prayingUserIds: ['joy'] });
    const app = await openAsAna('/write');

    await press('1 praying', 'checkbox');
    await waitFor(async () => expect(await listDocuments('postReactions')).toHaveLength(2));
    await app.restart();
    fireEvent.press(await screen.findByRole('checkbox', { name: '2 praying', checked: true }));

    expect(
      await screen.findByRole('checkbox', { name: '1 praying', checked: false }),
    ).toBeVisible();
    await waitFor(async () => expect(await listDocuments('postReactions')).toHaveLength(1));
  });

  it('is undone when it fails offline', async () => {
    await seedPost(admin, JOY_POST);
    const { device } = await openAsAna('/write');
    await screen.findByText(JOY_POST.text);
    device.network.setOnline(false);
    await screen.findByText('You are offline');

    await press('Praying', 'checkbox');

    await screen.findByText('You are offline. Connect and try again.');
    expect(await screen.findByRole('checkbox', { name: 'Praying', checked: false })).toBeVisible();
  });
});

describe('an own post', () => {
  it('is marked as edited after an edit', async () => {
    await seedPost(admin, ANA_POST);
    await openAsAna('/write');

    await press('Post options');
    await press('Edit post');
    await typeText('Your words', 'I am still here.');
    await press('Save changes');

    expect(await screen.findByText(/ · Edited$/)).toBeVisible();
    expect(screen.getByText('I am still here.')).toBeVisible();
  });

  it('can be deleted but not edited after 24 hours', async () => {
    await seedPost(admin, { ...ANA_POST, createdAt: Date.now() - 24 * HOUR_MS });
    const app = await openAsAna('/posts/ana-post');

    await press('Post options');
    await screen.findByText('Delete post');
    expect(screen.queryByText('Edit post')).toBeNull();
    await press('Delete post');
    await press('Delete');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(await listDocuments('posts')).toEqual([]);
  });

  it('is marked in My posts until its new reply has been opened', async () => {
    await seedPost(admin, { ...ANA_POST, replies: [{ authorId: 'joy', text: 'Welcome' }] });
    await openAsAna('/my-posts');
    await screen.findByText('New replies');

    await press('1 reply');
    await screen.findByText('Welcome');
    await press('Back');

    await screen.findByText('My posts');
    await waitForTextRemoval('New replies');
  });
});

describe('a thread', () => {
  it('shows a sent reply and clears the composer', async () => {
    await seedPost(admin, JOY_POST);
    await openAsAna('/posts/joy-post');

    await typeText('Write a reply', 'And with your spirit.');
    await press('Send');

    expect(await screen.findByText('And with your spirit.')).toBeVisible();
    await waitFor(() => expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue(''));
  });

  it('deletes an own reply', async () => {
    await seedPost(admin, { ...JOY_POST, replies: [{ authorId: 'ana', text: 'Amen' }] });
    await openAsAna('/posts/joy-post');

    await press('Reply options');
    await press('Delete reply');
    await press('Delete');

    expect(await screen.findByText(/^No replies yet/)).toBeVisible();
  });

  it('neither shows nor counts a hidden member’s reply', async () => {
    const replies = [
      { authorId: 'joy', text: 'Amen' },
      { authorId: 'blocked', text: 'Hidden' },
    ];
    await seedPost(admin, { ...JOY_POST, replies });

    await openAsAna('/posts/joy-post');

    expect(await screen.findByText('1 reply')).toBeVisible();
    expect(screen.queryByText('Hidden')).toBeNull();
  });

  it('loads the replies before the latest 40 on request', async () => {
    const replies = Array.from({ length: 41 }, (_, index) => ({
      authorId: 'joy',
      text: `Reply ${index}`,
    }));
    await seedPost(admin, { ...JOY_POST, replies });
    await openAsAna('/posts/joy-post');

    await press('Show earlier replies');

    expect(await screen.findByText('Reply 0')).toBeOnTheScreen();
  });

  it.each(['hidden-post', 'missing-post', 'malformed_id'])(
    'is unavailable for %s',
    async (postId) => {
      await seedPost(admin, { id: 'hidden-post', authorId: 'blocked', text: 'Hidden' });

      await openAsAna(`/posts/${postId}`);

      expect(await screen.findByText('This post is no longer here')).toBeVisible();
    },
  );
});
