import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { dismissBrowser } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { ScreenPrivacyService } from './screenPrivacy.types';

const MAX_BLUR_INTENSITY = 1;

const iosScreenPrivacy: ScreenPrivacyService = {
  // The blur is native, so it is applied even when JavaScript is too busy to draw its own cover.
  protectAppSwitcher() {
    void enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    return () => void disableAppSwitcherProtectionAsync();
  },
  closeInAppBrowser() {
    // Rejects when no browser is open.
    dismissBrowser().catch(() => {});
  },
};

const androidScreenPrivacy: ScreenPrivacyService = {
  // Android takes its snapshot before the app is told that it has left the foreground. Only
  // FLAG_SECURE blanks that snapshot, and it blocks screenshots too.
  protectAppSwitcher() {
    void preventScreenCaptureAsync();
    // Rejects once the activity is destroyed, but still lets the next activity set the flag.
    return () => void allowScreenCaptureAsync().catch(() => {});
  },
  // A Custom Tab is the browser's own activity, which expo-web-browser cannot close.
  closeInAppBrowser() {},
};

export const nativeScreenPrivacy = Platform.OS === 'ios' ? iosScreenPrivacy : androidScreenPrivacy;
