import { withoutPassage, withPassage, type Bookmark } from '../bookmarks';

const BOOKMARK: Bookmark = { book: 'John', chapter: 3, verseNumbers: [16, 17], createdAt: 1 };

it('replaces a bookmark with a longer one that contains it', () => {
  const passage = { ...BOOKMARK, verseNumbers: [16, 17, 18] };

  expect(withPassage([BOOKMARK], passage, 2)).toEqual([{ ...passage, createdAt: 2 }]);
});

it('keeps the rest of a bookmark when one of its verses is removed', () => {
  expect(withoutPassage([BOOKMARK], { ...BOOKMARK, verseNumbers: [17] })).toEqual([
    { ...BOOKMARK, verseNumbers: [16] },
  ]);
});

it('keeps the same verse numbers in another chapter', () => {
  expect(withoutPassage([BOOKMARK], { ...BOOKMARK, chapter: 4 })).toEqual([BOOKMARK]);
});
