import { getFirstError } from '../validation';

/** User-facing error messages by field name. A valid field has no key. */
export type FieldErrors<Fields> = Partial<Record<keyof Fields, string>>;

/** The result of parsing raw form `Values` into the `Output` that a rule takes. */
export type FormResult<Values, Output> =
  { ok: true; value: Output } | { ok: false; errors: FieldErrors<Values> };

/** Returns `value` unless `errors` holds a message. */
export function createFormResult<Values, Output>(
  value: Output,
  errors: FieldErrors<Values>,
): FormResult<Values, Output> {
  const isValid = getFirstError(errors) === undefined;
  return isValid ? { ok: true, value } : { ok: false, errors };
}
