import type { PasskeysService } from '@/services/passkeys/passkeys.types';

export const browserPasskeys: PasskeysService = {};
