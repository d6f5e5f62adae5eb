import type { Page } from 'playwright-core';

import { pressButton } from './chromium';

/** Answers the photo picker of the open profile form with `jpeg`. */
export async function choosePhoto(page: Page, jpeg: Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Add a photo'),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpeg });
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
}
