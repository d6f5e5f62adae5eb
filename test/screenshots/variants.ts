import type { Page } from 'playwright-core';

export interface Variant {
  viewport: { width: number; height: number };
  fontScale: number;
  colorSchemes: ('light' | 'dark')[];
}

export const VARIANTS: Record<string, Variant> = {
  regular: { viewport: { width: 390, height: 844 }, fontScale: 1, colorSchemes: ['light', 'dark'] },
  narrow: { viewport: { width: 320, height: 640 }, fontScale: 1, colorSchemes: ['light'] },
  'large-text': { viewport: { width: 390, height: 844 }, fontScale: 2, colorSchemes: ['light'] },
};

/** Imitates the system text size, which a browser lacks. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  if (fontScale === 1) return;
  await page.addInitScript(`localStorage.setItem('standIn/fontScale', '${fontScale}')`);
  await page.addInitScript({ path: require.resolve('./scaleText.js') });
}
