import type { PhotosService } from '@/services/photos/photos.types';

export const browserPhotos: PhotosService = {};
