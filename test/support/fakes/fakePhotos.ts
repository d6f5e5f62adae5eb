import type { PhotosService } from '@/services/photos/photos.types';

/** The person cancels the picker, unless a test sets another result. */
export function createFakePhotos(): jest.Mocked<PhotosService> {
  return { pickProfilePhoto: jest.fn().mockResolvedValue(null) };
}
