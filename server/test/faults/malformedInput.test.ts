// Driven by openapi.yaml. If a new route refuses its plausible input, add the missing value to plausibleInput.ts.
import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { routes } from '../../src/features/index.js';
import { listExtremeValues, listInvalidJsonValues, listInvalidUrlValues } from './fieldValues.js';
import { listFields, operations } from './openApiOperations.js';
import { createPlausibleInput, createScalar } from './plausibleInput.js';

const TEXT = { types: ['string'] };

/** A cursor is opaque in openapi.yaml. These are the sort keys of all lists; each list ignores the other lists' keys. */
const CURSOR_PROPERTIES = {
  createdAt: { ...TEXT, format: 'date-time' },
  date: { ...TEXT, format: 'date' },
  eventId: { types: ['integer'] },
  fullName: TEXT,
  id: { ...TEXT, format: 'uuid' },
  allowsTypo: { types: ['boolean'] },
  memberId: { ...TEXT, format: 'uuid' },
  membershipExpiry: { ...TEXT, format: 'date' },
  name: TEXT,
  points: { types: ['integer'] },
  requestedAt: { ...TEXT, format: 'date-time' },
  sortName: TEXT,
  time: { ...TEXT, example: '08:00' },
};

const JSON_TYPE = { 'Content-Type': 'application/json' };
const BROKEN_JSON_BODIES = {
  'no body': () => [{}, undefined],
  'truncated JSON': (json) => [JSON_TYPE, json.slice(0, -1)],
  'trailing text': (json) => [JSON_TYPE, `${json}x`],
  'deep nesting': () => [JSON_TYPE, '['.repeat(50_000) + ']'.repeat(50_000)],
  'an oversized body': (json) => [JSON_TYPE, json.padEnd(300_000)],
  'another content type': (json) => [{ 'Content-Type': 'text/plain' }, json],
  'an unknown charset': (json) => [{ 'Content-Type': 'application/json; charset=unknown' }, json],
  'a false content encoding': (json) => [{ ...JSON_TYPE, 'Content-Encoding': 'gzip' }, json],
};

const MULTIPART_TYPE = { 'Content-Type': 'multipart/form-data; boundary=b' };
const buildPart = (name, content = 'text') =>
  `--b\r\nContent-Disposition: form-data; name="${name}"; filename="a.csv"\r\n\r\n${content}\r\n`;
const BROKEN_UPLOADS = {
  'no body': () => [{}, undefined],
  'a JSON body': () => [JSON_TYPE, '{"file":"text"}'],
  'no boundary': () => [{ 'Content-Type': 'multipart/form-data' }, `${buildPart('file')}--b--`],
  'no closing boundary': () => [MULTIPART_TYPE, buildPart('file')],
  'a malformed part header': () => [MULTIPART_TYPE, '--b\r\nnot a header\r\n\r\ntext\r\n--b--'],
  'another field name': () => [MULTIPART_TYPE, `${buildPart('other')}--b--`],
  'two files': () => [MULTIPART_TYPE, `${buildPart('file')}${buildPart('file')}--b--`],
  'a file of NUL bytes': () => [MULTIPART_TYPE, `${buildPart('file', '\0'.repeat(100))}--b--`],
};

const isClientError = (status) => status >= 400 && status < 500;
const encodeValue = (value) => value?.encodedText ?? encodeURIComponent(value);
const encodeCursor = (sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url');

function buildUrl(operation, { path, query, sortKey }) {
  const parameters = Object.entries(sortKey ? { ...query, cursor: encodeCursor(sortKey) } : query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((element) => `${name}=${encodeValue(element)}`));
  return `${operation.path.replace(/\{(\w+)\}/g, (_match, name) => encodeValue(path[name]))}?${parameters.join('&')}`;
}

function sendInput(caller, operation, input) {
  const request = caller.api[operation.method](buildUrl(operation, input));
  if (operation.hasUpload) return request.attach('file', input.file, 'upload');
  return operation.hasJsonBody ? request.set(JSON_TYPE).send(JSON.stringify(input.body)) : request;
}

function replaceField(container, [key, ...remainingKeys], value) {
  const child = remainingKeys.length === 0 ? value : replaceField(container[key], remainingKeys, value);
  return Array.isArray(container) ? container.with(key, child) : { ...container, [key]: child };
}

/** Sends `input` once for each value of each field. Returns the statuses, with a description of each request. */
async function sendVariations({ caller, operation, input, fields }, listValues) {
  const results = [];
  for (const field of fields) {
    const requests = listValues(field).map(async (value) => {
      // A repeated id would be answered as a replay, before the value is used.
      const newInput = input.body?.id ? replaceField(input, ['body', 'id'], randomUUID()) : input;
      const { status } = await sendInput(caller, operation, replaceField(newInput, field.keys, value));
      return { status, description: `${field.keys.join('.')} = ${JSON.stringify(value)?.slice(0, 40)}` };
    });
    results.push(...(await Promise.all(requests)));
  }
  return results;
}

/** The fields of the operation's cursor: the sort keys without which it refuses one. */
async function findCursorFields(caller, operation, input) {
  const fields = listFields({ properties: CURSOR_PROPERTIES }, ['sortKey']);
  const results = await sendVariations({ caller, operation, input, fields }, () => [undefined]);
  return fields.filter((_field, index) => isClientError(results[index].status));
}

describe.each(operations)('$operationId', (operation) => {
  const allFields = listFields(operation.inputSchema);
  const urlFields = allFields.filter(({ keys }) => keys[0] !== 'body' && keys.length > 1);
  const bodyFields = allFields.filter(({ keys }) => keys[0] === 'body');
  const createFixture = async (fields) => ({ ...(await createPlausibleInput(operation)), operation, fields });

  async function expectRefusals(fixture, listValues) {
    const results = await sendVariations(fixture, listValues);
    expect(results.filter(({ status }) => !isClientError(status))).toEqual([]);
  }

  async function expectNoServerError(fixture) {
    const results = await sendVariations(fixture, listExtremeValues);
    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  }

  async function createCursorFixture() {
    const { caller, input: firstPageInput } = await createPlausibleInput(operation);
    const entries = Object.entries(CURSOR_PROPERTIES).map(([key, schema]) => [key, createScalar(schema)]);
    const input = { ...firstPageInput, sortKey: Object.fromEntries(entries) };
    await sendInput(caller, operation, input).expect(200);
    return { caller, operation, input, fields: await findCursorFields(caller, operation, input) };
  }

  it('answers a plausible input with the documented fields and no others', async () => {
    const { caller, input } = await createPlausibleInput(operation);

    const response = await sendInput(caller, operation, input);

    expect(response.ok, response.text).toBe(true);
    const route = routes.find(({ operationId }) => operationId === operation.operationId);
    if (response.type === 'application/json') expect(response.body).toEqual(route.response.parse(response.body));
  });

  if (urlFields.length > 0) {
    it('refuses each invalid path and query parameter', async () => {
      const fixture = await createFixture(urlFields);

      await expectRefusals(fixture, (field) =>
        listInvalidUrlValues(field, fixture.input[field.keys[0]][field.keys[1]]),
      );
    });
  }

  if (operation.hasJsonBody) {
    it('refuses each invalid body field', async () => {
      await expectRefusals(await createFixture(bodyFields), listInvalidJsonValues);
    });
  }

  if (urlFields.length > 0 || operation.hasJsonBody) {
    it('has no server error for an extreme value', async () => {
      await expectNoServerError(await createFixture([...urlFields, ...bodyFields]));
    });
  }

  if (urlFields.some(({ keys }) => keys[1] === 'cursor')) {
    it('refuses each invalid field of a cursor', async () => {
      await expectRefusals(await createCursorFixture(), listInvalidJsonValues);
    });

    it('has no server error for an extreme value in a cursor', async () => {
      await expectNoServerError(await createCursorFixture());
    });
  }

  if (operation.hasJsonBody || operation.hasUpload) {
    it('refuses each unreadable body', async () => {
      const { caller, input } = await createPlausibleInput(operation);

      for (const [description, buildBody] of Object.entries(
        operation.hasUpload ? BROKEN_UPLOADS : BROKEN_JSON_BODIES,
      )) {
        const [headers, body] = buildBody(JSON.stringify(input.body));
        const { status } = await caller.api[operation.method](buildUrl(operation, input)).set(headers).send(body);

        expect.soft(status, description).toSatisfy(isClientError);
      }
    });
  }
});
