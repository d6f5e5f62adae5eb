export type ScreenPrivacyService = object;
