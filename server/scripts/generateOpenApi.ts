import { writeFile } from 'node:fs/promises';

import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { stringify } from 'yaml';
import { z } from 'zod';

import { routes } from '../src/features/index.js';
import type { Route } from '../src/http/defineRoute.js';

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;

const errorSchema = z
  .object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() })
  .meta({ id: 'ErrorBody' });

function describeRequest({ params, query, body, upload }: Route): RouteConfig['request'] {
  const request = { params: params as z.ZodObject | undefined, query: query as z.ZodObject | undefined };
  if (upload) {
    const schema = { type: 'object' as const, properties: { file: BINARY_SCHEMA }, required: ['file'] };
    return { ...request, body: { required: true, content: { 'multipart/form-data': { schema } } } };
  }
  return body ? { ...request, body: { required: true, content: { 'application/json': { schema: body } } } } : request;
}

function describeSuccess({ response, responseContentType, status }: Route): RouteConfig['responses'] {
  if (!response) return { 204: { description: 'Success' } };
  const content = responseContentType
    ? { [responseContentType]: { schema: BINARY_SCHEMA } }
    : { 'application/json': { schema: response } };
  return { [status ?? 200]: { description: 'Success', content } };
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' });
for (const route of routes) {
  registry.registerPath({
    operationId: route.operationId,
    summary: route.summary,
    description: `Access: ${route.access}.`,
    method: route.method,
    path: route.path,
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    request: describeRequest(route),
    responses: {
      ...describeSuccess(route),
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  });
}

const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Mandali API', version: '1.0.0' },
});
const header = '# Generated from the route schemas by "npm run generate". Do not edit.\n';
await writeFile(
  new URL('../openapi.yaml', import.meta.url),
  header + stringify(document, { aliasDuplicateObjects: false }),
);
