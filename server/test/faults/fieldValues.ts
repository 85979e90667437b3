import { randomUUID } from 'node:crypto';

const JSON_SAMPLES = { number: 1.5, null: null, array: [], object: {} };

const INVALID_BY_FORMAT = {
  uuid: ['', `${randomUUID()}0`],
  date: ['2027-02-31', '0000-01-01', '9999-12-31', 'infinity'],
  'date-time': ['2027-02-31T00:00:00Z', '0000-01-01T00:00:00Z', '2027-01-01T00:00:00+23:59', 'infinity'],
};

const EXTREME_BY_FORMAT = {
  uuid: ['FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  date: ['1900-01-01', '2199-12-31'],
  'date-time': ['1900-01-01T00:00:00Z', '9999-12-31T23:59:59.999Z', `2027-01-01T00:00:00.${'9'.repeat(500)}Z`],
};

/** A truncated sequence and a lone surrogate. `encodedText` goes into a URL as it is. */
const BAD_ENCODINGS = [{ encodedText: '%E0%A4%A' }, { encodedText: '%ED%A0%80' }];

/** Values that a field of a JSON document must refuse. */
export function listInvalidJsonValues({ schema, isRequired }) {
  const wrongTypes = Object.keys(JSON_SAMPLES).filter((type) => !schema.types.includes(type));
  return [
    ...listOutOfRangeValues(schema),
    ...wrongTypes.map((type) => JSON_SAMPLES[type]),
    ...(isText(schema) ? ['a lone \ud800 surrogate in a text'] : []),
    ...(isRequired ? [undefined] : []),
  ];
}

/** Values that a path or query parameter must refuse. An array repeats a query parameter. */
export function listInvalidUrlValues({ schema, isRequired }, plausibleValue) {
  // A query string decodes a bad sequence to U+FFFD, which is valid in free text.
  const isFreeText = schema.maxLength !== undefined;
  return [
    // An empty path parameter would address another route.
    ...listOutOfRangeValues(schema).filter((value) => value !== ''),
    [plausibleValue ?? 'text', plausibleValue ?? 'text'],
    ...(isFreeText ? [] : BAD_ENCODINGS),
    ...(isRequired ? [undefined] : []),
  ];
}

/** Values at the limits of `schema`, which the server may accept or refuse. */
export function listExtremeValues({ schema }) {
  const { types, format, maxLength = 100, minimum = -(2 ** 53 - 1), maximum = 2 ** 53 - 1 } = schema;
  if (schema.enum) return schema.enum;
  if (format) return EXTREME_BY_FORMAT[format];
  if (types.includes('integer')) return [minimum, maximum];
  if (types.includes('array')) return [[]];
  if (types.includes('object')) return [{}];
  if (!types.includes('string')) return [];
  // Lower-casing doubles the length of İ, and normalisation expands ﷺ to 18 characters.
  return ['', String.raw`%_\'"$1{(:*&|`, 'İﷺ'.repeat(maxLength / 2), '👍'.repeat(maxLength / 2)];
}

function isText({ types, format, enum: options }) {
  return types.includes('string') && !format && !options;
}

function listOutOfRangeValues(schema) {
  const { types, format, minLength, maxLength = 5000, minimum, maximum, minItems, maxItems } = schema;
  return [
    'a NUL \0 byte in a line of text',
    ...(isText(schema) ? ['x'.repeat(maxLength + 1)] : []),
    ...(INVALID_BY_FORMAT[format] ?? []),
    ...(minLength > 0 ? [' ', '\u200b'] : []),
    ...(types.includes('integer') ? [1e308, -1e308, minimum - 1, maximum + 1].filter(Number.isFinite) : []),
    ...(minItems > 0 ? [[]] : []),
    ...(maxItems ? [Array(maxItems + 1).fill({})] : []),
  ];
}
