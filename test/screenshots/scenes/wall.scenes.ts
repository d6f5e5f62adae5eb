import type { Page } from 'playwright-core';

import { seedPost } from '../../../dev/demo/seedPost';
import { pressButton } from '../../support/browser/chromium';
import type { Scene } from '../scene.types';

const FIRST_POST_TEXT = 'Thank you for my son';

async function disconnectAfterText(page: Page, text: string) {
  await page.getByText(text).first().waitFor();
  await page.context().setOffline(true);
}

async function openFirstPostMenu(page: Page) {
  await page.getByRole('button', { name: 'Post options' }).first().click();
}

const wall = { path: '/write', member: 'ana' } as const;
const composer = { path: '/new-post', member: 'ana' } as const;

export const scenes: Scene[] = [
  { name: 'feed', ...wall, expectedText: 'The road to Emmaus' },
  {
    name: 'filtered',
    ...wall,
    act: (page) => page.getByRole('radio', { name: 'The Pope' }).click(),
    expectedText: 'Maximiliana',
  },
  { name: 'visitor', path: '/write', expectedText: 'Write what is on your heart' },
  {
    name: 'offline',
    ...wall,
    act: (page) => disconnectAfterText(page, 'Teresa'),
    expectedText: 'You are offline',
  },
  { name: 'menu', ...wall, act: openFirstPostMenu, expectedText: 'Report post' },
  { name: 'thread', path: '/posts/demo-post-teresa', member: 'ana', expectedText: 'Maximiliana' },
  {
    name: 'thread-empty',
    path: '/posts/demo-post-max',
    member: 'ana',
    expectedText: 'No replies yet',
  },
  { name: 'thread-missing', path: '/posts/missing', member: 'ana', expectedText: 'no longer here' },
  { name: 'my-posts', path: '/my-posts', member: 'ana', expectedText: 'New replies' },
  {
    name: 'my-posts-empty',
    path: '/my-posts',
    member: 'eli',
    expectedText: 'You haven’t posted yet',
  },
  {
    name: 'delete',
    path: '/my-posts',
    member: 'ana',
    async act(page) {
      await openFirstPostMenu(page);
      await pressButton(page, 'Delete post');
    },
    expectedText: 'Delete this post?',
  },
  { name: 'edit', path: '/posts/demo-post-ana/edit', member: 'ana', expectedText: 'Save changes' },
  {
    name: 'composer-error',
    ...composer,
    act: (page) => pressButton(page, 'Post'),
    expectedText: 'Write a few words first.',
  },
  {
    name: 'composer-offline',
    ...composer,
    async act(page) {
      await disconnectAfterText(page, 'Your words');
      await page.getByRole('radio', { name: 'God' }).click();
      await page
        .getByRole('textbox', { name: 'Your words' })
        .fill('Stay with us, for it is nearly evening.');
    },
    expectedText: 'Draft saved on this phone',
  },
  {
    name: 'new-posts',
    ...wall,
    async act(page, admin) {
      await page.getByText(FIRST_POST_TEXT).waitFor();
      await seedPost(admin, {
        id: 'unusual-text',
        authorId: 'demo-max',
        addressee: 'anyone',
        text: `السلام معكم جميعا\n愿你平安 🏳️‍🌈\n${'Alleluia'.repeat(12)}\nPe${'\u0301\u0316'.repeat(40)}ace`,
      });
    },
    expectedText: '1 new post',
  },
  { name: 'unusual-text', ...wall, expectedText: 'Alleluia' },
];
