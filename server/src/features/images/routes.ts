import { definePublicRoute, defineRoute } from '../../http/defineRoute.js';
import { fileResponseSchema, idParamsSchema, uploadedFileSchema } from '../../http/schemas.js';
import { imageQuerySchema, uploadedImageSchema } from './schemas.js';
import { getImageContent, uploadImage } from './service.js';

const MAX_UPLOAD_MEGABYTES = 10;

const IMAGE_HEADERS = {
  // `private` keeps a deleted member's photo out of shared caches.
  'Cache-Control': 'private, max-age=31536000, immutable',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

export const imageRoutes = [
  defineRoute({
    operationId: 'uploadImage',
    summary: 'Upload a JPEG, PNG or WebP image for a profile or a highlight',
    method: 'post',
    path: '/images',
    access: 'member',
    upload: {
      maxBytes: MAX_UPLOAD_MEGABYTES * 1024 * 1024,
      tooLargeMessage: `This photo is over ${MAX_UPLOAD_MEGABYTES} MB. Choose a smaller one.`,
    },
    body: uploadedFileSchema,
    status: 201,
    response: uploadedImageSchema,
    handler: ({ context, body }) => uploadImage(context, body.content),
  }),
  definePublicRoute({
    operationId: 'getImage',
    summary: 'Get an image as a JPEG: up to 1,600 pixels a side, or a 320-pixel square',
    method: 'get',
    path: '/images/{id}',
    params: idParamsSchema,
    query: imageQuerySchema,
    response: fileResponseSchema,
    responseContentType: 'image/jpeg',
    handler: async ({ dependencies, params, query }) => ({
      content: await getImageContent(dependencies.pool, params.id, query.size),
      headers: IMAGE_HEADERS,
    }),
  }),
];
