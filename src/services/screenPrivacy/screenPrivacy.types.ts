export interface ScreenPrivacyService {
  /** Has the system obscure the app in the app switcher. Returns a function that undoes it. */
  protectAppSwitcher(): () => void;
  /** The in-app browser is drawn above every view of the app, the lock screen included. */
  closeInAppBrowser(): void;
}
