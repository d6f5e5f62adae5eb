import type { Page } from 'playwright-core';

import type { DemoMemberName } from '../../dev/demo/members';
import type { Admin } from '../../dev/launcher/emulatorAdmin';

/** One screen in one state. A file in `scenes/` exports them as `scenes`, and starts from the demo data. */
export interface Scene {
  name: string;
  path: string;
  /** The default is a visitor. */
  member?: DemoMemberName;
  isFirstRun?: boolean;
  /** Runs before the page opens. What it changes in Firestore stays for the file's later scenes. */
  arrange?: (page: Page, admin: Admin) => Promise<unknown>;
  /** Brings the open page into the state. */
  act?: (page: Page, admin: Admin) => Promise<unknown>;
  /** The capture waits for this text, and fails without it. */
  expectedText: string | RegExp;
}
