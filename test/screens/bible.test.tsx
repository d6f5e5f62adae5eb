import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { readStoredValue } from '@/core/data/storage';
import { storedReadingPosition } from '@/features/bible/data/bible.storage';
import { themes } from '@/theme';

import { createMember } from '../support/admin';
import { createFakeDevice } from '../support/fakes/fakeDevice';
import { press, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const PSALM_23_URL = '/bible?passage=Ps.23';
const FIRST_VERSE = /Jehovah is my shepherd/;
const FIRST_VERSE_QUOTATION = '“Jehovah is my shepherd; I shall not want.”\nPsalm 23:1 (ASV)';
const SEARCH_LABEL = 'Words or a reference';

describe('reader', () => {
  it('opens a chapter from the book picker', async () => {
    await renderApp('/bible?passage=Jude.1');

    await press(/choose a book and chapter/);
    await press('Old Testament', 'radio');
    await press('Ruth');
    await press('Ruth 1');

    expect(await screen.findByText(/whither thou goest, I will go/)).toBeVisible();
  });

  it('resumes at the last chapter after a restart', async () => {
    const app = await renderApp(PSALM_23_URL);
    await press('Next chapter');
    await screen.findByText(/The earth is Jehovah’s/);

    await app.restart('/bible');

    expect(await screen.findByText(/The earth is Jehovah’s/)).toBeVisible();
  });

  it('stores the verse that is scrolled to the top', async () => {
    await renderApp(PSALM_23_URL);
    const verses = await screen.findAllByRole('link');
    verses.forEach((verse, index) =>
      fireEvent(verse, 'layout', { nativeEvent: { layout: { y: index * 500 } } }),
    );

    fireEvent.scroll(screen.getByTestId('chapter'), {
      nativeEvent: { contentOffset: { y: 1500 } },
    });

    await waitFor(async () =>
      expect(await readStoredValue(storedReadingPosition)).toEqual({
        book: 'Ps',
        chapter: 23,
        verse: 4,
      }),
    );
  });

  it('keeps a larger text size through a restart', async () => {
    const app = await renderApp(PSALM_23_URL);
    await press('Text size');
    await press('Larger text');
    await screen.findByText('110%');

    await app.restart();
    await press('Text size');

    expect(await screen.findByText('110%')).toBeVisible();
  });

  it('ignores a passage parameter that names no chapter', async () => {
    await renderApp('/bible?passage=Ps.999');

    expect(await screen.findByText(/In the beginning God created/)).toBeVisible();
  });

  it('retries a database that failed to open', async () => {
    const device = createFakeDevice();
    device.database.setAvailable(false);
    await renderApp(PSALM_23_URL, { device });
    await screen.findByText('This didn’t load');

    device.database.setAvailable(true);
    await press('Try again');

    expect(await screen.findByText(FIRST_VERSE)).toBeVisible();
  });
});

describe('selected verses', () => {
  it('are copied with their reference', async () => {
    await renderApp(PSALM_23_URL);
    await press(FIRST_VERSE, 'link');

    await press('Copy');

    expect(setStringAsync).toHaveBeenCalledWith(FIRST_VERSE_QUOTATION);
  });

  it('are shared without the name of the app', async () => {
    const { device } = await renderApp(`${PSALM_23_URL}.1`);

    await press('Share');

    expect(device.sharing.shareText).toHaveBeenCalledWith(FIRST_VERSE_QUOTATION);
  });

  it('start a post', async () => {
    await renderApp(`${PSALM_23_URL}.1`, { member: await createMember() });

    await press('Write');

    expect(await screen.findByDisplayValue(FIRST_VERSE_QUOTATION)).toBeVisible();
  });

  it('are listed as one bookmark after a restart', async () => {
    const app = await renderApp(`${PSALM_23_URL}.2`);
    await press(FIRST_VERSE, 'link');
    await press('Bookmark');
    await screen.findByText('Psalm 23:1–2 bookmarked');

    await app.restart('/bible/bookmarks');

    expect(await screen.findByRole('button', { name: 'Psalm 23:1–2' })).toHaveTextContent(
      FIRST_VERSE,
    );
  });

  it('leave the bookmarks list when removed there', async () => {
    await renderApp(`${PSALM_23_URL}.1`);
    await press('Bookmark');
    await press('Bookmarks');

    await press('Remove Psalm 23:1 from bookmarks');

    expect(await screen.findByText('No bookmarks yet')).toBeVisible();
  });
});

describe('search', () => {
  async function searchFor(query: string) {
    await renderApp('/bible/search');
    await typeText(SEARCH_LABEL, query);
  }

  it('highlights "Jehovah" for "The Lord is my shepherd"', async () => {
    await searchFor('The Lord is my shepherd');

    const [firstMatch] = await screen.findAllByText('Jehovah');

    expect(firstMatch).toHaveStyle({ backgroundColor: themes.light.colors.warningMuted });
  });

  it('opens a match in its chapter', async () => {
    await searchFor('still waters');

    await press('Psalm 23:2');

    expect(await screen.findByText('A Psalm of David.')).toBeVisible();
  });

  it('opens a submitted reference with its verses selected', async () => {
    await searchFor('Ps. 23:1-2');

    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');

    await screen.findByLabelText('Clear selection');
    expect(screen.getByText('Psalm 23:1–2')).toBeVisible();
  });

  it.each([
    ['Tobit 4', 'Tobit isn’t in this translation'],
    ['Acts 8:37', 'This translation omits Acts 8:37'],
    ['3 John 15', '3 John 1 ends at verse 14 here'],
    ['Daniel 13', 'Daniel has 12 chapters here'],
    ['100%', 'Nothing here matches “100%”.'],
  ])('explains why "%s" has no text', async (query, expectedText) => {
    await searchFor(query);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});
