import { onlineManager } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';

import { showToast } from '@/components/Toast';

import { showErrorToast } from './showErrorToast';

/** Opens an http or https `url` in the in-app browser. */
export function openWebLink(url: string): void {
  if (!onlineManager.isOnline()) return showToast('Needs connection', 'error');
  // A separate Android task would leave the page in the app switcher.
  openBrowserAsync(url, { createTask: false }).catch(showErrorToast);
}
