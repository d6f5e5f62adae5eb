export { RootLayout as default } from '@/shell/RootLayout';

// Puts the tabs under a screen that a link or a notification opens.
export const unstable_settings = { anchor: '(tabs)' };
