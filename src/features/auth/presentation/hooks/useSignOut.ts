import { showErrorToast } from '@/core/presentation/showErrorToast';
import { useServices } from '@/services/ServicesContext';

import { useErasePersonalData } from './useErasePersonalData';
import { endSession } from '../../data/auth.repository';

export function useSignOut() {
  const { backend } = useServices();
  const erasePersonalData = useErasePersonalData();

  async function signOut(): Promise<void> {
    await endSession(backend);
  }

  /** Never rejects. Resolves once the personal data is erased, a visitor's too. */
  async function forceSignOut(): Promise<void> {
    await endSession(backend).catch(showErrorToast);
    await erasePersonalData();
  }

  return { signOut, forceSignOut };
}
