import type { ScreenPrivacyService } from '@/services/screenPrivacy/screenPrivacy.types';

export function createFakeScreenPrivacy(): jest.Mocked<ScreenPrivacyService> {
  return { protectAppSwitcher: jest.fn(() => () => {}), closeInAppBrowser: jest.fn() };
}
