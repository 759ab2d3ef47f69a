import { isJsonObject } from './json';

export type StringFormat = 'text' | 'id' | 'amount' | 'date' | 'timestamp';

/** Describes the shape of a JSON value. */
export type Schema =
  | StringFormat
  | 'boolean'
  | 'integer'
  | { oneOf: readonly string[] }
  | { nullable: Schema }
  | { items: Schema }
  | { fields: Readonly<Record<string, Schema>> };

/** The schemas that describe `Value`. A missing, extra or mistyped field does not compile. */
export type SchemaOf<Value> = null extends Value
  ? { nullable: SchemaOf<NonNullable<Value>> }
  : [Value] extends [object]
    ? ContainerSchemaOf<Value>
    : ScalarSchemaOf<Value>;

type ContainerSchemaOf<Value> = Value extends readonly (infer Item)[]
  ? { items: SchemaOf<Item> }
  : { fields: { [Name in keyof Value]-?: SchemaOf<Value[Name]> } };

type ScalarSchemaOf<Value> = string extends Value
  ? StringFormat
  : number extends Value
    ? 'integer'
    : boolean extends Value
      ? 'boolean'
      : { oneOf: readonly Value[] };

export interface ShapeError {
  /** Field names and array indexes from the root to the invalid value. */
  path: readonly (string | number)[];
  /** A user-facing sentence. */
  cause: string;
}

/** Returns a user-facing error, or undefined when `text` is in `format`. */
type ValidateFormat = (format: StringFormat, text: string) => string | undefined;

/**
 * Returns the first part of `value` that does not match `schema`. Unknown fields are ignored.
 * Without `validateFormat`, any string matches any `StringFormat`.
 */
export function findShapeError(
  schema: Schema,
  value: unknown,
  validateFormat?: ValidateFormat,
): ShapeError | undefined {
  if (value === undefined) return createError('It is missing.');
  if (typeof schema === 'string') {
    const cause = validateScalar(schema, value, validateFormat);
    return cause === undefined ? undefined : createError(cause);
  }
  if ('oneOf' in schema) {
    const isKnown = typeof value === 'string' && schema.oneOf.includes(value);
    return isKnown ? undefined : createError(`It must be one of: ${schema.oneOf.join(', ')}.`);
  }
  if ('nullable' in schema) {
    return value === null ? undefined : findShapeError(schema.nullable, value, validateFormat);
  }
  if ('items' in schema) return findItemError(schema.items, value, validateFormat);
  return findFieldError(schema.fields, value, validateFormat);
}

function validateScalar(
  schema: Extract<Schema, string>,
  value: unknown,
  validateFormat?: ValidateFormat,
): string | undefined {
  switch (schema) {
    case 'boolean':
      return typeof value === 'boolean' ? undefined : 'It must be true or false.';
    case 'integer':
      return Number.isSafeInteger(value) ? undefined : 'It must be a whole number.';
    default:
      return typeof value === 'string'
        ? validateFormat?.(schema, value)
        : 'It must be text in quotes.';
  }
}

function findItemError(
  itemSchema: Schema,
  value: unknown,
  validateFormat?: ValidateFormat,
): ShapeError | undefined {
  if (!Array.isArray(value)) return createError('It must be a list.');
  for (let index = 0; index < value.length; index += 1) {
    const error = findShapeError(itemSchema, value[index], validateFormat);
    if (error) return { ...error, path: [index, ...error.path] };
  }
  return undefined;
}

function findFieldError(
  fields: Readonly<Record<string, Schema>>,
  value: unknown,
  validateFormat?: ValidateFormat,
): ShapeError | undefined {
  if (!isJsonObject(value)) return createError('It must be a record with named fields.');
  // `for…in` avoids allocating an entry array for each of the records loaded at launch.
  for (const name in fields) {
    const error = findShapeError(fields[name] as Schema, value[name], validateFormat);
    if (error) return { ...error, path: [name, ...error.path] };
  }
  return undefined;
}

function createError(cause: string): ShapeError {
  return { path: [], cause };
}
