import { createPhotosService } from '@/services/photos/createPhotosService';

/** The web builds of the picker and the manipulator return object URLs, and have no cropper. */
export const browserPhotos = createPhotosService((uri) => URL.revokeObjectURL(uri));
