import type { Browser, Page } from 'playwright-core';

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
  /** The localStorage, as JSON, of each member who has signed in since the demo data was loaded. */
  storageStates: Map<DemoMemberName, string>;
}

async function getStorageState({ browser, storageStates }: CaptureContext, member: DemoMemberName) {
  if (!storageStates.has(member)) {
    const page = await openPhonePage(browser);
    await page.goto('/sign-in');
    await signInByEmail(page, DEMO_MEMBERS[member].email);
    storageStates.set(member, await page.evaluate<string>('JSON.stringify(localStorage)'));
    await page.context().close();
  }
  return storageStates.get(member);
}

/** Runs in the page itself, because Playwright's `storageState` can be lost on a loaded machine. */
function restoreStorage(page: Page, storageJson: string | undefined) {
  return page.addInitScript(
    `if (!sessionStorage.isRestored) Object.assign(localStorage, ${storageJson}); sessionStorage.isRestored = true;`,
  );
}

/** Writes `<outputPrefix>.<theme>.png`. A scene that fails is captured too, and its problems are returned. */
export async function captureScene(context: CaptureContext, scene: Scene, outputPrefix: string) {
  const { browser, admin, variant } = context;
  const page = await openPhonePage(browser, {
    viewport: variant.viewport,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    isFirstRun: scene.isFirstRun,
  });
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`uncaught error: ${error.message}`));

  try {
    if (scene.member) await restoreStorage(page, await getStorageState(context, scene.member));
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
