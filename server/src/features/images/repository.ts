import { sql, type Insertable } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { Images } from '../../database/schema.generated.js';
import type { RequestContext, SystemTransaction } from '../../database/transactions.js';
import type { ImageSize } from './schemas.js';

export function insertImage(transaction: Database, image: Insertable<Images>): Promise<{ id: string }> {
  return transaction.insertInto('images').values(image).returning('id').executeTakeFirstOrThrow();
}

export async function countUploadsInLastHour({ transaction, caller }: RequestContext): Promise<number> {
  const { uploadCount } = await transaction
    .selectFrom('images')
    .select(sql<number>`count(*)`.as('uploadCount'))
    .where('uploadedBy', '=', caller.id)
    .where('createdAt', '>', sql<string>`now() - interval '1 hour'`)
    .executeTakeFirstOrThrow();
  return uploadCount;
}

/** Row-level security hides every image that the caller may not use. */
export async function hasUsableImage(transaction: Database, id: string): Promise<boolean> {
  return (await transaction.selectFrom('images').select('id').where('id', '=', id).executeTakeFirst()) !== undefined;
}

export async function findImageContent(
  system: SystemTransaction,
  id: string,
  size: ImageSize,
): Promise<Buffer | undefined> {
  const image = await system.selectFrom('images').select(size).where('id', '=', id).executeTakeFirst();
  return image?.[size];
}

const isUnused = sql`
  not exists (select from members where photo_image_id = images.id)
  and not exists (select from highlights where image_id = images.id and deleted_at is null)`;

/** An upload is kept for a day, because the form that will use it may still be open. */
export async function deleteUnusedImages(system: SystemTransaction): Promise<void> {
  await sql`delete from images where created_at < now() - interval '1 day' and ${isUnused}`.execute(system);
}

export async function deleteUnusedUploads(system: SystemTransaction, memberId: string): Promise<void> {
  await sql`delete from images where uploaded_by = ${memberId} and ${isUnused}`.execute(system);
}
