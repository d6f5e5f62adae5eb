import sharp from 'sharp';

import { createMember, readDocument } from '../support/admin';
import { choosePhoto } from '../support/browser/choosePhoto';
import { pressButton, signInByEmail } from '../support/browser/chromium';
import { setUpPreview } from '../support/browser/setUpPreview';
import { waitUntil } from '../support/waitUntil';

const openPhone = setUpPreview();

/** Its left half is black and its right half white, so orientation 6 shows black above white. */
function createRotatedJpegWithGps(): Promise<Buffer> {
  return sharp({ create: { width: 400, height: 600, channels: 3, background: 'black' } })
    .extend({ right: 400, background: 'white' })
    .withMetadata({ orientation: 6 })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 45/1 0/1' } })
    .jpeg()
    .toBuffer();
}

async function uploadPhoto(jpeg: Buffer): Promise<Buffer> {
  const { id, email } = await createMember();
  const page = await openPhone();
  await page.goto('/settings/profile');
  await pressButton(page, 'Sign in');
  await signInByEmail(page, email);
  await choosePhoto(page, jpeg);
  await pressButton(page, 'Save');

  const photoUrl: string = await waitUntil(
    async () => (await readDocument(`users/${id}`))?.photoUrl,
  );
  return Buffer.from(photoUrl.replace('data:image/jpeg;base64,', ''), 'base64');
}

describe('a JPEG with GPS tags and orientation 6', () => {
  let originalJpeg: Buffer;
  let storedJpeg: Buffer;
  beforeAll(async () => {
    originalJpeg = await createRotatedJpegWithGps();
    storedJpeg = await uploadPhoto(originalJpeg);
  });

  it('loses its EXIF data', () => {
    expect([originalJpeg.includes('Exif'), storedJpeg.includes('Exif')]).toEqual([true, false]);
  });

  it('is stored as a square of 256 px', async () => {
    expect(await sharp(storedJpeg).metadata()).toMatchObject({
      format: 'jpeg',
      width: 256,
      height: 256,
    });
  });

  it('is stored upright', async () => {
    const quadrants = await sharp(storedJpeg)
      .resize(2, 2)
      .threshold()
      .extractChannel(0)
      .raw()
      .toBuffer();

    expect([...quadrants]).toEqual([0, 0, 255, 255]);
  });
});
