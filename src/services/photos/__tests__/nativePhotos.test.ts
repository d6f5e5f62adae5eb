import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { nativePhotos } from '../nativePhotos';

const PICKED_URI = 'file:///cache/picked.jpg';
const ENCODED_URI = 'file:///cache/encoded.jpg';

const mockDeleteFile = jest.fn();
// A 400 × 300 JPEG with orientation 6, as the manipulator decodes it: upright.
const mockImage = { width: 300, height: 400, saveAsync: jest.fn() };
const mockContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: jest.fn(),
};

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ delete: () => mockDeleteFile(uri) })),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: PICKED_URI, width: 400, height: 300, base64: 'OriginalWithGps' }],
  });
  mockContext.renderAsync.mockResolvedValue(mockImage);
  mockImage.saveAsync.mockResolvedValue({ uri: ENCODED_URI, base64: 'PixelsOnly' });
});

it('opens the picker with a square cropper', async () => {
  await nativePhotos.pickProfilePhoto();

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
  });
});

it('returns the bytes that the manipulator encoded, never those of the picker', async () => {
  const photoUrl = await nativePhotos.pickProfilePhoto();

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(PICKED_URI);
  expect(photoUrl).toBe('data:image/jpeg;base64,PixelsOnly');
});

it('crops the center of the upright image to 256 px', async () => {
  await nativePhotos.pickProfilePhoto();

  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 0,
    originY: 50,
    width: 300,
    height: 300,
  });
  expect(mockContext.resize).toHaveBeenCalledWith({ width: 256, height: 256 });
});

it('lowers the quality until the photo fits in 40,000 characters', async () => {
  mockImage.saveAsync.mockResolvedValueOnce({ uri: ENCODED_URI, base64: 'A'.repeat(40_000) });

  await nativePhotos.pickProfilePhoto();

  expect(mockImage.saveAsync.mock.calls.map(([{ compress }]) => compress)).toEqual([0.85, 0.6]);
});

it('deletes both temporary files', async () => {
  await nativePhotos.pickProfilePhoto();

  expect(mockDeleteFile.mock.calls).toEqual([[ENCODED_URI], [PICKED_URI]]);
});

it('deletes a file that cannot be decoded', async () => {
  mockContext.renderAsync.mockRejectedValue(new Error('unsupported format'));

  await expect(nativePhotos.pickProfilePhoto()).rejects.toMatchObject({ code: 'photo-unreadable' });
  expect(mockDeleteFile.mock.calls).toEqual([[PICKED_URI]]);
});

it('resolves to null after a cancellation', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotos.pickProfilePhoto()).toBeNull();
});
