import type { Field } from './fields.ts';
import { listExtremeValues, listInvalidValues, listWrongTypeValues } from './values.ts';

/** One field of a valid request, set to another value. */
export interface Mutation {
  path: string;
  value: unknown;
}

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const toMutations = ({ path }: Field, values: unknown[]) => values.map(value => ({ path, value }));

export function listInvalidMutations(field: Field): Mutation[] {
  const { path, schema, validValue, isRequired } = field;
  const values = listInvalidValues(schema, validValue);
  if (isRequired) values.push(undefined);
  if (path.startsWith('body')) values.push(...listWrongTypeValues(schema));
  if (path.startsWith('query') && schema.type !== 'array') values.push([validValue, validValue]);
  return toMutations(field, values);
}

export function listExtremeMutations(field: Field): Mutation[] {
  const { schema, validValue } = field;
  const values = listExtremeValues(schema, validValue);
  return toMutations(field, schema.nullable ? [...values, null] : values);
}

export function isIdField({ path, schema, validValue }: Field) {
  return schema.format === 'uuid' || (path.startsWith('params') && UUID.test(String(validValue)));
}

/**
 * Takes the id from `foreignRequest`, the same request in another ensemble. Where that omits the
 * field, the id's type is unknown, so each of `foreignIds` is tried.
 */
export function listForeignMutations(field: Field, foreignRequest, foreignIds: string[]) {
  const foreignId = field.path.split('.').reduce((parent, key) => parent?.[key], foreignRequest);
  return toMutations(field, foreignId ? [foreignId] : foreignIds);
}
