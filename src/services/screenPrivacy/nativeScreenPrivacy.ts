import type { ScreenPrivacyService } from './screenPrivacy.types';

export const nativeScreenPrivacy: ScreenPrivacyService = {};
