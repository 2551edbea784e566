import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { buildImage, createPhoto, uploadPhoto } from '../support/photos.ts';
import { db } from '../support/testServer.ts';
import { createClient, createWorker } from '../support/users.ts';

const jpegBytes = await buildImage(800, 600).toBuffer();

async function uploadAndDownloadPhoto(bytes: Buffer) {
  const upload = await uploadPhoto(await createWorker(), bytes).expect(200);
  return createClient().get(upload.body.photoUrl).expect(200);
}

describe('PUT /me/photo', () => {
  it('serves the photo without a token and with immutable cache headers', async () => {
    const response = await uploadAndDownloadPhoto(jpegBytes);

    expect(response.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  it.each(['jpeg', 'png', 'webp'] as const)(
    'converts a %s to a 512-pixel square JPEG',
    async (format) => {
      const response = await uploadAndDownloadPhoto(
        await buildImage(800, 600).toFormat(format).toBuffer(),
      );

      expect(await sharp(response.body).metadata()).toMatchObject({
        format: 'jpeg',
        width: 512,
        height: 512,
      });
    },
  );

  it('strips the EXIF metadata', async () => {
    const bytes = await buildImage()
      .withExif({ IFD3: { GPSLatitude: '41/1 55/1 24/1' } })
      .toBuffer();

    const response = await uploadAndDownloadPhoto(bytes);

    expect((await sharp(response.body).metadata()).exif).toBeUndefined();
  });

  it('applies the EXIF orientation', async () => {
    // White in the top left corner; orientation 3 is a rotation by 180 degrees.
    const bytes = await buildImage(64, 64, 'black')
      .composite([{ input: await buildImage(32, 32, 'white').toBuffer(), top: 0, left: 0 }])
      .withMetadata({ orientation: 3 })
      .toBuffer();

    const response = await uploadAndDownloadPhoto(bytes);

    const pixels = await sharp(response.body).greyscale().raw().toBuffer();
    expect([pixels.at(0), pixels.at(-1)]).toEqual([0, 255]);
  });

  it.each([
    ['text', Buffer.from('not an image')],
    ['an empty body', Buffer.alloc(0)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', jpegBytes.subarray(0, jpegBytes.length / 2)],
  ])('rejects %s and keeps the previous photo', async (_description, bytes) => {
    const worker = await createWorker();
    const photoUrl = await createPhoto(worker);

    const response = await uploadPhoto(worker, bytes);

    expect(response.body).toMatchObject({ status: 400, code: 'photo_invalid' });
    expect((await worker.get('/me')).body.photoUrl).toBe(photoUrl);
  });

  it('keeps one photo after concurrent uploads', async () => {
    const worker = await createWorker();

    await Promise.all([createPhoto(worker), createPhoto(worker), createPhoto(worker)]);

    expect(await db.selectFrom('photos').select('id').execute()).toHaveLength(1);
  });
});

describe('DELETE /me/photo', () => {
  it('removes the photo from the profile and from its URL', async () => {
    const worker = await createWorker();
    const photoUrl = await createPhoto(worker);

    const response = await worker.delete('/me/photo');

    expect(response.body.photoUrl).toBeNull();
    await createClient().get(photoUrl).expect(404);
  });
});
