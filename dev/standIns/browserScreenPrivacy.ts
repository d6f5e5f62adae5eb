import type { ScreenPrivacyService } from '@/services/screenPrivacy/screenPrivacy.types';

export const browserScreenPrivacy: ScreenPrivacyService = {};
