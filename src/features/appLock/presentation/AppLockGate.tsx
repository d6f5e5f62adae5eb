import { useEffect, useState, type ReactNode } from 'react';

import { CoveredView } from '@/components/CoveredView';
import { ModalCoverContext } from '@/components/ModalCoverContext';
import { SplashCover } from '@/components/SplashCover';
import { useSignOut } from '@/features/auth/presentation/hooks/useSignOut';
import { useServices } from '@/services/ServicesContext';

import { useLockSettings } from './hooks/useLockSettings';
import { useLockState } from './hooks/useLockState';
import { LockScreen } from './screens/LockScreen';

/** Covers the app while it is locked, and whenever it is not in the foreground. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const { screenPrivacy } = useServices();
  const { isLoaded } = useLockSettings();
  useEffect(() => screenPrivacy.protectAppSwitcher(), [screenPrivacy]);
  return isLoaded ? <AppLock>{children}</AppLock> : <SplashCover />;
}

function AppLock({ children }: { children: ReactNode }) {
  const { lockTimeoutMs, disableLock } = useLockSettings();
  const { isActive, isLocked, setIsLocked } = useLockState(lockTimeoutMs);
  const { forceSignOut } = useSignOut();
  // No screen is mounted before the first unlock. A later lock only covers the screens, so that
  // they keep their navigation state and typed text.
  const [areScreensMounted, setAreScreensMounted] = useState(!isLocked);

  function unlockApp(): void {
    setAreScreensMounted(true);
    setIsLocked(false);
  }

  async function resetApp(): Promise<void> {
    setAreScreensMounted(false);
    // The lock is removed last, so that an interrupted reset exposes nothing.
    await forceSignOut();
    await disableLock();
    unlockApp();
  }

  function renderCover(): ReactNode {
    if (!isActive) return <SplashCover />;
    return isLocked ? <LockScreen onUnlock={unlockApp} onReset={resetApp} /> : null;
  }

  const cover = renderCover();
  return (
    <ModalCoverContext value={cover}>
      <CoveredView cover={cover}>{areScreensMounted && children}</CoveredView>
    </ModalCoverContext>
  );
}
