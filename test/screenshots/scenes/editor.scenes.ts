import type { Page } from 'playwright-core';

import { pressButton } from '../../support/browser/chromium';
import type { Scene } from '../scene.types';

const CHURCH_ID = 'st-francis-xavier-new-york';
const CHURCH_FORM_PATH = `/editor/content/churches/form?itemId=${CHURCH_ID}`;

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

function openFirstProposal(page: Page) {
  return page.getByRole('button', { name: / · / }).first().click();
}

const editorScenes: Scene[] = [
  { name: 'console', path: '/editor', expectedText: /^\d+$/ },
  { name: 'list', path: '/editor/content/churches', expectedText: '139 entries' },
  { name: 'church', path: CHURCH_FORM_PATH, expectedText: 'Edit church' },
  {
    name: 'church-position',
    path: CHURCH_FORM_PATH,
    act: (page) => scrollToText(page, 'Coordinates'),
    expectedText: 'OpenStreetMap',
  },
  {
    name: 'form-errors',
    path: '/editor/content/blogs/form',
    act: (page) => pressButton(page, 'Save'),
    expectedText: 'Enter a title.',
  },
  {
    name: 'delete',
    path: CHURCH_FORM_PATH,
    act: (page) => pressButton(page, 'Delete church'),
    expectedText: 'Delete this church?',
  },
  {
    name: 'group-meeting',
    path: '/editor/content/groups/form?itemId=dignity-new-york',
    async act(page) {
      await page.getByRole('switch').click();
      await scrollToText(page, 'Date');
    },
    expectedText: 'In America/New_York.',
  },
  {
    name: 'initiative',
    path: '/editor/content/initiatives/form?itemId=marriage-equality-us',
    expectedText: 'Status by region',
  },
  {
    name: 'statuses',
    path: '/editor/content/statuses-marriage-equality-us',
    expectedText: 'Alabama',
  },
  {
    name: 'new-status',
    path: '/editor/content/statuses-marriage-equality-world/form',
    expectedText: 'New status',
  },
  {
    name: 'conflict',
    path: CHURCH_FORM_PATH,
    async act(page, { firestore, Timestamp }) {
      await page.getByRole('textbox', { name: 'Name' }).fill('St. Francis Xavier');
      await firestore
        .doc(`churches/${CHURCH_ID}`)
        .update({ revision: 1, updatedAt: Timestamp.now() });
      await pressButton(page, 'Save');
    },
    expectedText: 'Replace their version',
  },
  { name: 'proposals', path: '/editor/proposals', expectedText: 'United States' },
  { name: 'proposal', path: '/editor/proposals', act: openFirstProposal, expectedText: 'Approve' },
  {
    name: 'rejection',
    path: '/editor/proposals',
    async act(page) {
      await openFirstProposal(page);
      await pressButton(page, 'Reject');
    },
    expectedText: 'Reject this group?',
  },
];

export const scenes: Scene[] = [
  ...editorScenes.map((scene): Scene => ({ ...scene, member: 'ruth' })),
  { name: 'not-an-editor', path: '/editor', member: 'ana', expectedText: 'For editors only' },
];
