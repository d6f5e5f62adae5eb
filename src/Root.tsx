import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import type { Services } from '@/services/services.types';
import { ServicesContext } from '@/services/ServicesContext';
import { fontAssets } from '@/theme/fontAssets';

// The router's own discovery cannot reach this directory from the dev project.
const routes = require.context('./app', true, /\.tsx$/);

void preventAutoHideAsync();

export function Root({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
