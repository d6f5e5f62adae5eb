import { PHOTO_URL_MAX_LENGTH } from '@emmaus/contracts/profile';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { AppError } from '@/core/domain/AppError';

import type { PhotosService } from './photos.types';

const PHOTO_SIZE = 256;
/** Tried in order, until the photo fits in `photoUrl`. */
const JPEG_QUALITIES = [0.85, 0.6, 0.35, 0.1];

/** Takes the size from the decoded image, because the picker's can ignore the EXIF orientation. */
async function renderSquare(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  const side = Math.min(width, height);
  const originX = Math.floor((width - side) / 2);
  const originY = Math.floor((height - side) / 2);
  return context
    .crop({ originX, originY, width: side, height: side })
    .resize({ width: PHOTO_SIZE, height: PHOTO_SIZE })
    .renderAsync();
}

/**
 * Android's picker copies EXIF data, GPS tags included, so each photo is encoded again from its
 * pixels. `deleteFile` receives every temporary copy.
 */
export function createPhotosService(deleteFile: (uri: string) => void): PhotosService {
  async function encodePhotoUrl(image: ImageRef): Promise<string> {
    for (const compress of JPEG_QUALITIES) {
      const file = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
      deleteFile(file.uri);
      const photoUrl = `data:image/jpeg;base64,${file.base64}`;
      if (photoUrl.length <= PHOTO_URL_MAX_LENGTH) return photoUrl;
    }
    throw new RangeError(`photoUrl exceeds ${PHOTO_URL_MAX_LENGTH} characters at every quality`);
  }

  async function pickPhoto(): Promise<string | null> {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsEditing: true,
      aspect: [1, 1],
    });
    const uri = assets?.[0]?.uri;
    if (!uri) return null;
    try {
      return await encodePhotoUrl(await renderSquare(uri));
    } finally {
      deleteFile(uri);
    }
  }

  return {
    pickProfilePhoto: () =>
      pickPhoto().catch((cause: unknown) => {
        throw new AppError('photo-unreadable', { cause });
      }),
  };
}
