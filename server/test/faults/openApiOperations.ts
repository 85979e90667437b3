import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

const document = parse(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'));

/** Every operation in openapi.yaml. `inputSchema` describes its `path`, `query` and JSON `body` as one object. */
export const operations = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { operationId, parameters = [], requestBody }]) => {
    const body = requestBody?.content['application/json']?.schema;
    const parts = { path: toObjectSchema(parameters, 'path'), query: toObjectSchema(parameters, 'query') };
    return {
      operationId,
      method,
      path,
      hasJsonBody: body !== undefined,
      hasUpload: requestBody?.content['multipart/form-data'] !== undefined,
      inputSchema: normalizeSchema({ type: 'object', properties: { ...parts, ...(body && { body }) } }),
    };
  }),
);

/** Every field below `schema`, at any depth. `keys` is its path, on which an array has the index 0. */
export function listFields(schema, parentKeys = []) {
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return children.flatMap(([key, childSchema]) => {
    const keys = [...parentKeys, key];
    const isRequired = schema.required?.includes(key) ?? false;
    return [{ keys, schema: childSchema, isRequired }, ...listFields(childSchema, keys)];
  });
}

function toObjectSchema(allParameters, location) {
  const parameters = allParameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** Resolves references and unions, and lists the allowed types in `types`. */
function normalizeSchema({ $ref, anyOf, allOf, type, items, properties, ...constraints }) {
  if ($ref) return normalizeSchema(document.components.schemas[$ref.split('/').at(-1)]);
  if (anyOf ?? allOf) {
    const variants = (anyOf ?? allOf).map(normalizeSchema);
    return { ...variants[0], types: variants.flatMap(({ types }) => types) };
  }
  return {
    ...constraints,
    types: [type].flat(),
    items: items && normalizeSchema(items),
    properties:
      properties && Object.fromEntries(Object.entries(properties).map(([key, child]) => [key, normalizeSchema(child)])),
  };
}
