import { File } from 'expo-file-system';

import { createPhotosService } from './createPhotosService';

// The picker and the manipulator both write to the app's cache, never to the photo library.
export const nativePhotos = createPhotosService((uri) => new File(uri).delete());
