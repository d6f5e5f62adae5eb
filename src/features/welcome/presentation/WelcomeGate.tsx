import type { ReactNode } from 'react';

import { CoveredView } from '@/components/CoveredView';
import { SplashCover } from '@/components/SplashCover';
import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';

import { storedHasSeenWelcome } from '../data/welcome.storage';
import { WelcomeScreen } from './screens/WelcomeScreen';

/** The welcome is a cover and not a route, so that a link that opens the app keeps its destination. */
export function WelcomeGate({ children }: { children: ReactNode }) {
  const { value: hasSeenWelcome, isLoaded, updateValue } = useStoredValue(storedHasSeenWelcome);

  function renderCover(): ReactNode {
    if (!isLoaded) return <SplashCover />;
    return hasSeenWelcome ? null : <WelcomeScreen onFinish={() => updateValue(() => true)} />;
  }

  return <CoveredView cover={renderCover()}>{children}</CoveredView>;
}
