import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

export const LONE_SURROGATE = '\ud83c';
const RANDOM_VALUE_COUNT = 2;

const SAMPLES_BY_FORMAT = { date: '2027-03-09', 'date-time': '2027-03-09T18:30:00Z' };

const INVALID_VALUES_BY_FORMAT = {
  uuid: ['7', `${randomUUID()}0`],
  date: ['2027-02-30', '2027-13-01', '0000-01-01', '275760-09-13', 'infinity'],
  'date-time': [
    '2027-02-30T18:30:00Z',
    '2027-03-09T24:61:00Z',
    '0000-01-01T00:00:00Z',
    '2027-03-09T18:30:00+99:00',
    'infinity',
  ],
};

const EXTREME_VALUES_BY_FORMAT = {
  date: ['1900-01-01', '2199-12-31', '9999-12-31'],
  'date-time': ['1900-01-01T00:00:00Z', '2199-12-31T23:59:59Z', '9999-12-31T23:59:59Z'],
};

/** Syntax of SQL, LIKE, tsquery, array literals, regular expressions and i18next. */
const METACHARACTERS = `'";--%_ {a,"b"} (a:*|!&[ {{count}} $t(a) \r\n\\`;

const isNumeric = schema => schema.type === 'integer' || schema.type === 'number';

/** A value that matches `schema`, for an optional field that the valid request omits. */
export function createSample(schema) {
  const [alternative] = schema.anyOf ?? schema.oneOf ?? [];
  if (alternative) return createSample(alternative);
  if (schema.enum) return schema.enum[0];
  if (isNumeric(schema)) return Math.max(schema.minimum ?? 1, 1);
  if (schema.type === 'boolean') return true;
  if (schema.type === 'array')
    return Array.from({ length: schema.minItems || 1 }, () => createSample(schema.items ?? {}));
  if (schema.type === 'object') {
    const keys = schema.required ?? [];
    return Object.fromEntries(keys.map(key => [key, createSample(schema.properties[key])]));
  }
  return SAMPLES_BY_FORMAT[schema.format] ?? randomUUID();
}

/** JSON values whose type differs from that of `schema`. */
export function listWrongTypeValues(schema) {
  const valuesByType = {
    string: 'text',
    number: 7,
    boolean: true,
    array: [[]],
    object: { toString: 1, length: 1e9 },
  };
  const validTypes = (schema.anyOf ?? schema.oneOf ?? [schema]).map(alternative =>
    isNumeric(alternative) ? 'number' : alternative.type,
  );
  const values = Object.entries(valuesByType)
    .filter(([type]) => !validTypes.includes(type))
    .map(([, value]) => value);
  return schema.nullable ? values : [...values, null];
}

/** Values of the right type that `schema` forbids or PostgreSQL cannot store. */
export function listInvalidValues(schema, validValue) {
  const values = [];
  if (schema.type === 'string') {
    values.push(`${validValue}\0`, `${validValue}${LONE_SURROGATE}`);
    values.push(...(INVALID_VALUES_BY_FORMAT[schema.format] ?? []));
    if (schema.enum) values.push('constructor');
    if (schema.minLength) values.push('x'.repeat(schema.minLength - 1));
    if (schema.maxLength) values.push('x'.repeat(schema.maxLength + 1));
  }
  if (isNumeric(schema)) {
    values.push('NaN', 'Infinity');
    if (schema.type === 'integer') values.push(1.5);
    if ('minimum' in schema) values.push(schema.minimum - 1, -1e308);
    if ('maximum' in schema) values.push(schema.maximum + 1, 1e308);
  }
  if (schema.type === 'array') {
    if (schema.minItems) values.push(Array(schema.minItems - 1).fill(validValue[0]));
    if (schema.maxItems) values.push(Array(schema.maxItems + 1).fill(validValue[0]));
  }
  return values;
}

function listExtremeStrings(schema, validValue: string) {
  if (schema.format === 'date-time') {
    const localTime = validValue.slice(0, 19);
    const suffixes = ['+23:59', '-23:59', `.${'9'.repeat(200)}Z`];
    return [...EXTREME_VALUES_BY_FORMAT['date-time'], ...suffixes.map(end => localTime + end)];
  }
  if (schema.format in EXTREME_VALUES_BY_FORMAT) return EXTREME_VALUES_BY_FORMAT[schema.format];
  const maxLength = schema.maxLength ?? 100;
  return [
    ' ',
    METACHARACTERS,
    // NFKD expands U+FDFA to 18 characters, which can overflow an index entry.
    '\ufdfa'.repeat(Math.min(maxLength, 1000)),
    ...fc.sample(fc.string({ unit: 'binary', minLength: 1 }), RANDOM_VALUE_COUNT),
  ];
}

/** Unusual values that `schema` permits, so that they reach the handler and its SQL. */
export function listExtremeValues(schema, validValue) {
  if (schema.enum) return schema.enum.slice(0, 4).filter(value => value !== validValue);
  if (schema.type === 'string') return listExtremeStrings(schema, String(validValue));
  if (schema.type === 'array') return [[], [validValue[0], validValue[0]]];
  if (schema.type === 'boolean') return [!validValue];
  if (!isNumeric(schema)) return [];
  const { minimum = -1e308, maximum = 1e308 } = schema;
  const values = [minimum, maximum, 0, 2 ** 15, 2 ** 31, 2 ** 63];
  if (schema.type === 'number') values.push(1.5, Number.MIN_VALUE);
  return [...new Set(values)].filter(value => value >= minimum && value <= maximum);
}
