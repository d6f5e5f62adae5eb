import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharingService } from './sharing.types';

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
  async shareJsonFile(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
