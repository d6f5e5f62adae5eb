import type { PostContent } from '@emmaus/contracts/wall';

import { applyPrefill, EMPTY_POST_DRAFT, getUnsentText, reviseDraft } from '../drafts';

const content: PostContent = { addressee: 'god', text: 'Stay with us.', isQuestion: true };

describe('applyPrefill', () => {
  it('fills a blank draft', () => {
    expect(
      applyPrefill(EMPTY_POST_DRAFT.content, { text: 'Jesus wept.', addressee: 'pope' }),
    ).toEqual({
      addressee: 'pope',
      text: 'Jesus wept.',
      isQuestion: false,
    });
  });

  it('appends the text to a draft, and keeps its other fields', () => {
    expect(applyPrefill(content, { text: 'Jesus wept.', addressee: 'pope' })).toEqual({
      ...content,
      text: 'Stay with us.\n\nJesus wept.',
    });
  });

  it('does not append text that the draft already holds', () => {
    expect(applyPrefill(content, { text: 'Stay with us.\n' })).toEqual(content);
  });
});

describe('reviseDraft', () => {
  it('keeps the client id of unchanged content', () => {
    expect(reviseDraft({ clientId: 'post', content }, { ...content }).clientId).toBe('post');
  });

  it('drops the client id of changed content', () => {
    expect(
      reviseDraft({ clientId: 'post', content }, { ...content, isQuestion: false }).clientId,
    ).toBeNull();
  });
});

describe('getUnsentText', () => {
  it.each([
    ['Amen', ''],
    ['Amen And peace', 'And peace'],
    ['Peace', 'Peace'],
  ])('reduces %j to %j once "Amen" is sent', (draftText, expectedText) => {
    expect(getUnsentText(draftText, 'Amen')).toBe(expectedText);
  });
});
