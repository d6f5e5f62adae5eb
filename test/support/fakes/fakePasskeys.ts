import type { PasskeysService } from '@/services/passkeys/passkeys.types';

export function createFakePasskeys() {
  return {} satisfies PasskeysService;
}
