import type { Browser, BrowserContextOptions } from 'playwright-core';

import { findAccessibilityViolations } from './accessibility';
import type { Scene } from './scene.types';
import { setFontScale, VARIANTS, type Variant } from './variants';
import { DEMO_MEMBERS, type DemoMemberName } from '../../dev/demo/members';
import type { Admin } from '../../dev/launcher/emulatorAdmin';
import { openPhonePage, signInByEmail } from '../support/browser/chromium';

const ANIMATION_DURATION_MS = 450;

export interface CaptureContext {
  browser: Browser;
  admin: Admin;
  variant: Variant;
  /** The browser storage of each member who has signed in since the demo data was loaded. */
  storageStates: Map<DemoMemberName, BrowserContextOptions['storageState']>;
}

async function getStorageState({ browser, storageStates }: CaptureContext, member: DemoMemberName) {
  if (!storageStates.has(member)) {
    const page = await openPhonePage(browser);
    await page.goto('/sign-in');
    await signInByEmail(page, DEMO_MEMBERS[member].email);
    storageStates.set(member, await page.context().storageState());
    await page.context().close();
  }
  return storageStates.get(member);
}

/** Writes `<outputPrefix>.<theme>.png`. A scene that fails is captured too, and its problems are returned. */
export async function captureScene(context: CaptureContext, scene: Scene, outputPrefix: string) {
  const { browser, admin, variant } = context;
  const page = await openPhonePage(browser, {
    viewport: variant.viewport,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    isFirstRun: scene.isFirstRun,
    storageState: scene.member && (await getStorageState(context, scene.member)),
  });
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`uncaught error: ${error.message}`));

  try {
    await setFontScale(page, variant.fontScale);
    await scene.arrange?.(page, admin);
    await page.goto(scene.path);
    await scene.act?.(page, admin);
    await page.getByText(scene.expectedText).filter({ visible: true }).first().waitFor();
  } catch (error) {
    problems.push(String(error));
  }

  const imagePaths: string[] = [];
  for (const colorScheme of variant.colorSchemes) {
    const imagePath = `${outputPrefix}.${colorScheme}.png`;
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: imagePath });
    imagePaths.push(imagePath);
    if (variant === VARIANTS.regular) problems.push(...(await findAccessibilityViolations(page)));
  }
  await page.context().close();
  return { imagePaths, problems };
}
