import type { PhotosService } from '@/services/photos/photos.types';

export function createFakePhotos() {
  return {} satisfies PhotosService;
}
