import { Stack } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/Toast';
import { QueryProvider } from '@/core/presentation/QueryProvider';
import { AppLockGate } from '@/features/appLock/presentation/AppLockGate';
import { PlaybackProvider } from '@/features/audio/presentation/PlaybackProvider';
import { AccountProvider } from '@/features/auth/presentation/AccountProvider';
import { CuratedContentSync } from '@/features/content/presentation/CuratedContentSync';
import { ReminderSync } from '@/features/liveTalks/presentation/ReminderSync';
import { LocationShareSync } from '@/features/nearby/presentation/LocationShareSync';
import { NewsFeedSync } from '@/features/newsFeed/presentation/NewsFeedSync';
import { WelcomeGate } from '@/features/welcome/presentation/WelcomeGate';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { ThemeProvider } from './ThemeProvider';

function RootStack() {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      <Stack.Screen name="(tabs)" />
      {/* Not a native modal, which would be drawn above the app lock. */}
      <Stack.Screen name="sign-in" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}

export function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <QueryProvider>
            <AccountProvider>
              <CuratedContentSync />
              <NewsFeedSync />
              <LocationShareSync />
              <AppLockGate>
                <PlaybackProvider>
                  <WelcomeGate>
                    <RootStack />
                    <ReminderSync />
                  </WelcomeGate>
                </PlaybackProvider>
                <ToastHost />
              </AppLockGate>
            </AccountProvider>
          </QueryProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
