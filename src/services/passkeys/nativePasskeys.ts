import type { PasskeysService } from './passkeys.types';

export const nativePasskeys: PasskeysService = {};
