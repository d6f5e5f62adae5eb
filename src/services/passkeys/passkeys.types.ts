export type PasskeysService = object;
