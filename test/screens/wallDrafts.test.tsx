import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { seedPost } from '../../dev/demo/seedPost';
import { admin, createMember, listDocuments } from '../support/admin';
import { interceptRequests } from '../support/connection';
import { press, typeText, waitForTextRemoval } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const DRAFT_NOTICE = 'Draft saved on this phone';

async function writeDraft(text: string) {
  const app = await renderApp('/new-post', { member: await createMember() });
  await press('God', 'radio');
  await press(/This is a question/, 'switch');
  await typeText('Your words', text);
  await screen.findByText(DRAFT_NOTICE);
  return app;
}

describe('the composer', () => {
  it('says that every member can read the post', async () => {
    await renderApp('/new-post', { member: await createMember() });

    expect(await screen.findByText('Every member can read this, with your name.')).toBeVisible();
  });
});

describe('a post draft', () => {
  it('restores its 1,500 characters, addressee and question flag after the process is killed', async () => {
    const text = 'Lord '.repeat(300);
    const app = await writeDraft(text);

    await app.restart();

    expect(await screen.findByLabelText('Your words')).toHaveProp('value', text);
    expect(screen.getByRole('radio', { name: 'God' })).toBeChecked();
    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('is kept when the Bible reader passes a verse', async () => {
    const app = await writeDraft('Stay with us.');

    await app.restart(`/new-post?text=${encodeURIComponent('Jesus wept.')}`);

    expect(await screen.findByLabelText('Your words')).toHaveProp(
      'value',
      'Stay with us.\n\nJesus wept.',
    );
  });

  it('is kept, and not queued, when it is posted offline', async () => {
    const app = await writeDraft('Stay with us.');
    app.device.network.setOnline(false);
    await press('Post');
    await screen.findByText('You are offline. Connect and try again.');

    app.device.network.setOnline(true);
    await waitForTextRemoval('You are offline');
    await app.restart();

    expect(await screen.findByDisplayValue('Stay with us.')).toBeVisible();
    expect(await listDocuments('posts')).toEqual([]);
  });

  it('is stored once when the response is lost and it is posted again after a restart', async () => {
    const app = await writeDraft('Stay with us. ');
    interceptRequests(async (url, sendRequest) => {
      const response = await sendRequest();
      if (url.endsWith('/createPost')) throw new TypeError('Network request failed');
      return response;
    });
    await press('Post');
    await screen.findByText(/Please try again\.$/);

    interceptRequests(null);
    const restartedApp = await app.restart();
    await press('Post');

    await waitFor(() => expect(restartedApp.getPathname()).toBe('/'));
    expect(await listDocuments('posts')).toMatchObject([
      { text: 'Stay with us.', addressee: 'god', isQuestion: true },
    ]);
  });

  it.each([
    ['posted', ['Post']],
    ['discarded', ['Discard draft', 'Discard']],
  ])('is erased from storage once it is %s', async (_description, buttonNames) => {
    await writeDraft('Stay with us.');

    for (const buttonName of buttonNames) await press(buttonName);

    await waitFor(async () => expect(await AsyncStorage.getItem('personal/postDraft')).toBeNull());
  });
});

describe('a reply draft', () => {
  it('is restored after the process is killed', async () => {
    await seedPost(admin, { id: 'post', authorId: 'joy', text: 'Peace' });
    const app = await renderApp('/posts/post', { member: await createMember() });
    await typeText('Write a reply', 'And with you');
    await waitFor(async () =>
      expect(await AsyncStorage.getAllKeys()).toContain('personal/replyDrafts/post'),
    );

    await app.restart();

    expect(await screen.findByDisplayValue('And with you')).toBeVisible();
  });
});
