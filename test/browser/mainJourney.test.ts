import type { Page } from 'playwright-core';
import sharp from 'sharp';

import { listDocuments } from '../support/admin';
import { pressButton, signInByEmail } from '../support/browser/chromium';
import { setUpPreview } from '../support/browser/setUpPreview';

const openPhone = setUpPreview();

async function registerFromTalk(displayName: string): Promise<Page> {
  const page = await openPhone();
  await page.goto('/talk');
  await pressButton(page, 'Sign in');
  await signInByEmail(page, `${displayName.toLowerCase()}@example.org`);
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await pressButton(page, 'Denomination: Choose');
  await page.getByRole('radio', { name: 'Catholic' }).click();
  await page.getByRole('radio', { name: '18 or older' }).click();
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Join Emmaus');
  await page.waitForURL('/talk');
  return page;
}

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
}

it('lets two new members start a discussion and talk live', async () => {
  const ana = await registerFromTalk('Ana');
  const joy = await registerFromTalk('Joy');

  await pressButton(ana, 'New discussion');
  await ana.getByRole('textbox', { name: 'Title' }).fill('Sunday homily');
  await ana.getByRole('textbox', { name: 'Topic' }).fill('Which line stayed with you?');
  await pressButton(ana, 'Start discussion');
  await pressButton(joy, 'Sunday homily');
  await pressButton(joy, 'Join discussion');
  await sendMessage(joy, 'Peace be with you');
  await ana.getByText('Peace be with you').waitFor();
  await sendMessage(ana, 'And with your spirit');
  await joy.getByText('And with your spirit').waitFor();

  expect(await listDocuments('rooms')).toMatchObject([{ title: 'Sunday homily', memberCount: 2 }]);
});

it('lets a visitor share a word of hope as an image', async () => {
  const page = await openPhone();
  await page.goto('/');
  await pressButton(page, 'Words of Hope');
  await pressButton(page, 'Who am I to judge?');
  await pressButton(page, 'Share');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share as image'),
  ]);

  expect(await sharp(await download.path()).metadata()).toMatchObject({
    format: 'png',
    width: 350,
  });
});
