import type { ScreenPrivacyService } from '@/services/screenPrivacy/screenPrivacy.types';

export function createFakeScreenPrivacy() {
  return {} satisfies ScreenPrivacyService;
}
