import type pg from 'pg';

import { runSystemTransaction, type RequestContext } from '../../database/transactions.js';
import { createFieldError, createNotFoundError, createRateLimitError } from '../../http/errors.js';
import { idSchema } from '../../http/schemas.js';
import { encodeImage } from './encodeImage.js';
import * as repository from './repository.js';
import type { ImageSize, UploadedImage } from './schemas.js';

export { deleteUnusedUploads } from './repository.js';

const MAX_UPLOADS_PER_HOUR = 60;
const IMAGE_URL_PATTERN = /^\/images\/(?<id>.+)$/;

export async function uploadImage(context: RequestContext, content: Buffer): Promise<UploadedImage> {
  if ((await repository.countUploadsInLastHour(context)) >= MAX_UPLOADS_PER_HOUR) {
    throw createRateLimitError('tooManyUploads', 'You’ve uploaded a lot of photos. Try again in an hour.');
  }
  const sizes = await encodeImage(content);
  const { id } = await repository.insertImage(context.transaction, { ...sizes, uploadedBy: context.caller.id });
  return { id, imageUrl: `/images/${id}` };
}

/** Needs no caller: the random id is the permission. */
export async function getImageContent(pool: pg.Pool, id: string, size: ImageSize): Promise<Buffer> {
  const content = await runSystemTransaction(pool, (system) => repository.findImageContent(system, id, size));
  if (!content) throw createNotFoundError('photo');
  return content;
}

/**
 * Returns the id of the image that `imageUrl` names, or null for a null `imageUrl`. Throws a 400 on `field` unless
 * the caller uploaded the image or can edit a profile or a highlight that already shows it.
 */
export async function resolveImageId(
  { transaction }: RequestContext,
  imageUrl: string | null,
  field: string,
): Promise<string | null> {
  if (imageUrl === null) return null;
  const { data: id } = idSchema.safeParse(IMAGE_URL_PATTERN.exec(imageUrl)?.groups?.id);
  if (!id || !(await repository.hasUsableImage(transaction, id))) {
    throw createFieldError(field, 'This photo is no longer available. Choose it again.');
  }
  return id;
}
