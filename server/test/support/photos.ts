import sharp from 'sharp';
import type { TestUser } from './users.ts';

export function buildImage(width = 64, height = 64, background = 'blue') {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

export function uploadPhoto(user: TestUser, bytes: Buffer) {
  return user.put('/me/photo').type('image/jpeg').send(bytes);
}

/** Returns the photo's URL. */
export async function createPhoto(user: TestUser): Promise<string> {
  const response = await uploadPhoto(user, await buildImage().toBuffer()).expect(200);
  return response.body.photoUrl;
}
