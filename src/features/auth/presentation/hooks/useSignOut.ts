import { showErrorToast } from '@/core/presentation/showErrorToast';
import { useStopSharing } from '@/features/nearby/presentation/hooks/useStopSharing';
import { useServices } from '@/services/ServicesContext';

import { useErasePersonalData } from './useErasePersonalData';
import { endSession } from '../../data/auth.repository';

export function useSignOut() {
  const { backend } = useServices();
  const stopSharing = useStopSharing();
  const erasePersonalData = useErasePersonalData();

  /** Rejects, and stays signed in, while the member's position may still be visible to others. */
  async function signOut(): Promise<void> {
    await stopSharing();
    await endSession(backend);
  }

  /** Never rejects. Resolves once the personal data is erased, a visitor's too. */
  async function forceSignOut(): Promise<void> {
    // A position that cannot be withdrawn now expires on the server.
    await stopSharing().catch(() => undefined);
    await endSession(backend).catch(showErrorToast);
    await erasePersonalData();
  }

  return { signOut, forceSignOut };
}
