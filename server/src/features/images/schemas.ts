import { z } from 'zod';

import { idSchema } from '../../http/schemas.js';

export const imageQuerySchema = z.object({ size: z.enum(['slide', 'thumbnail']).default('slide') });

/** An image in a request body. Pass it to `resolveImageId`. */
export const imageUrlSchema = z.string().describe('The `imageUrl` that POST /images returned.');

export const uploadedImageSchema = z
  .object({ id: idSchema, imageUrl: z.string().describe('A path on this API.') })
  .meta({ id: 'UploadedImage' });

export type ImageSize = z.output<typeof imageQuerySchema>['size'];
export type UploadedImage = z.output<typeof uploadedImageSchema>;
