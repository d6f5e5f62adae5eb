import { screen, waitFor } from '@testing-library/react-native';

import { createMember, listDocuments, readDocument } from '../support/admin';
import { PRAYER_FIELDS, storeCuratedDocument, storeProposal } from '../support/curatedFixtures';
import { press, typeText, waitForTextRemoval } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openAsEditor(url: string) {
  return renderApp(url, { member: await createMember({ role: 'editor' }) });
}

async function openExamplePrayer() {
  await storeCuratedDocument('contentItems/example', PRAYER_FIELDS);
  const app = await openAsEditor('/editor/content/prayer');
  await press('Example prayer');
  await screen.findByText('Edit prayer');
  return app;
}

it('keeps a member out of the console', async () => {
  await renderApp('/editor', { member: await createMember() });

  expect(await screen.findByText('For editors only')).toBeVisible();
});

describe('a content form', () => {
  it('stores a link that was typed with stray spaces and no scheme', async () => {
    await openAsEditor('/editor/content/blogs/form');

    await typeText('Title', ' Example blog ');
    await typeText('Summary', 'An example.');
    await typeText('Link', ' example.org/blog ');
    await press('Save');

    await screen.findByText('Saved.');
    expect(await listDocuments('contentItems')).toMatchObject([
      { section: 'blogs', title: 'Example blog', url: 'https://example.org/blog' },
    ]);
  });

  it('refuses audio over http under its field', async () => {
    await openAsEditor('/editor/content/music/form');

    await typeText('Audio link (optional)', 'http://example.org/hymn.mp3');
    await press('Save');

    expect(await screen.findByText('Enter a link that starts with https://.')).toBeVisible();
  });

  it('stores a worldwide helpline', async () => {
    await openAsEditor('/editor/content/helplines/form');

    await typeText('Name', 'Example line');
    await typeText('Whom it helps, and when', 'Anyone');
    await typeText('Website', 'example.org');
    await press('Save');

    await screen.findByText('Saved.');
    expect(await listDocuments('helplines')).toMatchObject([
      { name: 'Example line', countryCode: null, phone: null },
    ]);
  });

  it('shows an edit in the list after the save', async () => {
    const app = await openExamplePrayer();

    await typeText('Title', 'Renamed prayer');
    await press('Save');

    await waitFor(() => expect(app.getPathname()).toBe('/editor/content/prayer'));
    expect(await screen.findByText('Renamed prayer')).toBeVisible();
  });

  it('refuses to save over another editor’s change, and keeps the input', async () => {
    await openExamplePrayer();
    await typeText('Title', 'My title');
    await storeCuratedDocument('contentItems/example', {
      ...PRAYER_FIELDS,
      title: 'Their title',
      revision: 2,
    });

    await press('Save');

    await screen.findByText(/^Another editor saved a newer version/);
    expect(screen.getByDisplayValue('My title')).toBeVisible();
    expect(await readDocument('contentItems/example')).toMatchObject({ title: 'Their title' });
  });

  it('replaces another editor’s change on request', async () => {
    await openExamplePrayer();
    await typeText('Title', 'My title');
    await storeCuratedDocument('contentItems/example', {
      ...PRAYER_FIELDS,
      title: 'Their title',
      revision: 2,
    });
    await press('Save');

    await press('Replace their version');

    await screen.findByText('Saved.');
    expect(await readDocument('contentItems/example')).toMatchObject({
      title: 'My title',
      revision: 3,
    });
  });

  it('deletes an item after a confirmation', async () => {
    await openExamplePrayer();

    await press('Delete prayer');
    await press('Delete');

    await screen.findByText('Deleted.');
    await waitForTextRemoval('Example prayer');
    expect(await readDocument('contentItems/example')).toMatchObject({ isDeleted: true });
  });

  it('asks before discarding typed text', async () => {
    await openExamplePrayer();

    await typeText('Title', 'Unsaved title');
    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});

describe('a proposed group', () => {
  async function openProposal() {
    await storeProposal('proposal', (await createMember()).id);
    const app = await openAsEditor('/editor');
    await screen.findByText('1');
    await press('Proposed groups');
    await press('Example supper group');
    return app;
  }

  it('is listed with the editor’s changes once approved', async () => {
    await openProposal();

    await typeText('Name', 'Omaha supper group');
    await press('Approve');

    await screen.findByText('Nothing is waiting');
    expect(await listDocuments('meetupGroups')).toMatchObject([{ name: 'Omaha supper group' }]);
  });

  it('is rejected with a reason', async () => {
    await openProposal();

    await press('Reject');
    await typeText('Reason', 'It is already listed.');
    await press('Reject group');

    await screen.findByText('Nothing is waiting');
    expect(await readDocument('groupProposals/proposal')).toMatchObject({
      rejectionReason: 'It is already listed.',
    });
  });
});
