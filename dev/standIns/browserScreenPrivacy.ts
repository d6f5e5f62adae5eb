import type { ScreenPrivacyService } from '@/services/screenPrivacy/screenPrivacy.types';

/** A browser has neither an app switcher nor an in-app browser. */
export const browserScreenPrivacy: ScreenPrivacyService = {
  protectAppSwitcher: () => () => {},
  closeInAppBrowser() {},
};
