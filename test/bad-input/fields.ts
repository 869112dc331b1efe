import { createSample, LONE_SURROGATE } from './values.ts';

/** A request as `test/access/expectations` describes it. */
export interface Request {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface Field {
  /** Such as `body.seats.0.roleId`. */
  path: string;
  schema;
  validValue: unknown;
  isRequired: boolean;
  /** Returns a copy of the request in which this field alone holds `value`. */
  replace(value: unknown): Request;
}

const isEmpty = value => value == null || (Array.isArray(value) && value.length === 0);

/** `field` and the fields nested in it. An array is represented by its first item. */
function listNestedFields(field: Field): Field[] {
  const { path, schema, replace } = field;
  const validValue = isEmpty(field.validValue) ? createSample(schema) : field.validValue;
  const childSchemas = { ...schema.properties };
  if (schema.items) childSchemas[0] = schema.items;
  if (schema.additionalProperties)
    childSchemas[Object.keys(validValue)[0]] = schema.additionalProperties;

  const children = Object.entries(childSchemas).flatMap(([key, childSchema]) =>
    listNestedFields({
      // The keys of a record are ids, which differ between worlds.
      path: `${path}.${schema.additionalProperties && !schema.properties ? '*' : key}`,
      schema: childSchema,
      validValue: validValue[key],
      isRequired: schema.required?.includes(key) ?? false,
      replace: value =>
        replace(schema.items ? validValue.with(0, value) : { ...validValue, [key]: value }),
    }),
  );
  return [{ ...field, validValue }, ...children];
}

/** Every path parameter, query parameter and JSON field that the OpenAPI `operation` declares. */
export function listFields(operation, request: Request): Field[] {
  const fields: Field[] = (operation.parameters ?? [])
    .filter(parameter => parameter.in !== 'header')
    .map(({ name, in: location, schema, required }) => {
      const key = location === 'path' ? 'params' : 'query';
      return {
        path: `${key}.${name}`,
        schema,
        validValue: request[key]?.[name],
        isRequired: required,
        replace: value => ({ ...request, [key]: { ...request[key], [name]: value } }),
      };
    });
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  if (bodySchema) {
    fields.push({
      path: 'body',
      schema: bodySchema,
      validValue: request.body,
      isRequired: false,
      replace: body => ({ ...request, body }),
    });
  }
  return fields.flatMap(listNestedFields);
}

/** `encodeURIComponent` throws on a lone surrogate, so its three bytes are written directly. */
function encodeValue(value: unknown) {
  return String(value)
    .split(new RegExp(LONE_SURROGATE, 'u'))
    .map(encodeURIComponent)
    .join('%ED%A0%BC');
}

/** An array in `query` becomes a repeated parameter. */
export function buildUrl(pattern: string, { params, query = {} }: Request) {
  const path = pattern.replace(/\{(\w+)\}/g, (_, name) => encodeValue(params[name]));
  const pairs = Object.entries(query).flatMap(([name, value = []]) =>
    [value].flat().map(item => `${name}=${encodeValue(item)}`),
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
