import type { PhotosService } from './photos.types';

export const nativePhotos: PhotosService = {};
