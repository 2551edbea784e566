import type { Database } from '../../db/database.ts';

export async function findPhotoJpeg(db: Database, photoId: string): Promise<Buffer | undefined> {
  const photo = await db
    .selectFrom('photos')
    .select('jpeg')
    .where('id', '=', photoId)
    .executeTakeFirst();
  return photo?.jpeg;
}

/**
 * Deletes the user's photo, and stores `jpeg`, if given, under a new id, since a photo's URL is
 * cached as immutable.
 */
export async function setUserPhoto(
  transaction: Database,
  userId: string,
  jpeg: Buffer | null,
): Promise<void> {
  // Lock the user row so that concurrent uploads cannot leave an unreferenced photo.
  const user = await transaction
    .selectFrom('users')
    .select('photoId')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) return;

  await transaction.deleteFrom('photos').where('id', '=', user.photoId).execute();
  if (!jpeg) return;
  const photo = await transaction
    .insertInto('photos')
    .values({ jpeg })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('users')
    .set({ photoId: photo.id })
    .where('id', '=', userId)
    .execute();
}
