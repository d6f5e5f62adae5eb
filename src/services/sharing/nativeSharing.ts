import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharingService } from './sharing.types';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const nativeSharing: SharingService = {
  // expo-sharing accepts only files.
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareViewImage(viewRef) {
    // The result is a file URL on Android and a bare path on iOS.
    const imagePath = (await captureRef(viewRef, { format: 'png' })).replace('file://', '');
    await shareAsync(`file://${imagePath}`, { mimeType: 'image/png', UTI: 'public.png' });
  },
  // The file outlives this call, because on Android the receiving app can read it later.
  async shareJsonFile(fileName, json) {
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
