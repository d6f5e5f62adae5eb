import { captureRef } from 'react-native-view-shot';

import { showToast } from '@/components/Toast';
import type { SharingService } from '@/services/sharing/sharing.types';

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** A desktop browser has no share sheet: text goes to the clipboard, and files are downloaded. */
export const browserSharing: SharingService = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast('Copied. On a phone, this opens the share sheet.');
  },
  async shareViewImage(viewRef) {
    downloadFile('card.png', await captureRef(viewRef, { result: 'data-uri' }));
  },
  async shareJsonFile(fileName, json) {
    downloadFile(fileName, URL.createObjectURL(new Blob([json], { type: 'application/json' })));
  },
  // The app keeps no copy of a download.
  async deleteSharedFiles() {},
};
