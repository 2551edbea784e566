import sharp from 'sharp';
import type { Database } from '../../db/database.ts';
import type { UserSession } from '../../http/authentication.ts';
import { ApiError } from '../../http/errors.ts';
import { findPhotoJpeg, setUserPhoto } from './photoQueries.ts';
import type { Me } from './schemas.ts';
import { getMe } from './service.ts';

const MAX_PIXEL_COUNT = 50_000_000;
const PHOTO_SIZE_PIXELS = 512;

// Uploads are untrusted, so every other decoder, such as SVG and TIFF, is disabled.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// No image is processed twice, so the operation cache would only hold memory.
sharp.cache(false);

function throwInvalidPhoto(cause?: unknown): never {
  throw new ApiError('photo_invalid', 'body must be a complete JPEG, PNG or WebP image', { cause });
}

/** Returns an upright, square JPEG. sharp drops all metadata, including the GPS position. */
async function convertToProfileJpeg(bytes: Buffer): Promise<Buffer> {
  if (bytes.length === 0) throwInvalidPhoto();
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwInvalidPhoto);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `photo (${width} x ${height}) must have at most ${MAX_PIXEL_COUNT} pixels`,
    );
  }
  return image
    .resize(PHOTO_SIZE_PIXELS, PHOTO_SIZE_PIXELS)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwInvalidPhoto);
}

/** Removes the photo when `bytes` is null. */
export async function replacePhoto(
  db: Database,
  session: UserSession,
  bytes: Buffer | null,
): Promise<Me> {
  const jpeg = bytes && (await convertToProfileJpeg(bytes));
  await db.transaction().execute((transaction) => setUserPhoto(transaction, session.userId, jpeg));
  return getMe(db, session.accountId);
}

export async function getPhoto(db: Database, photoId: string): Promise<Buffer> {
  const jpeg = await findPhotoJpeg(db, photoId);
  if (!jpeg) throw new ApiError('not_found', `photo ${photoId} does not exist`);
  return jpeg;
}
