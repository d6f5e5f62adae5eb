import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Each `share` method opens the system share sheet. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareViewImage(viewRef: RefObject<View | null>): Promise<void>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** Deletes the app's copy of every file that `shareJsonFile` wrote. */
  deleteSharedFiles(): Promise<void>;
}
