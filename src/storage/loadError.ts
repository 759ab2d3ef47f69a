import { findShapeError, type Schema } from './schema';

const LOAD_MESSAGES = {
  read_failed: 'Your saved data could not be read. Close Handsel completely, then open it again.',
  // After a failed read, iOS reports the key as absent until the app restarts.
  missing_key:
    'Part of your saved data could not be found. Close Handsel completely, then open it again.',
  invalid_shape: 'Part of your saved data is damaged.',
  newer_format: 'Your data was saved by a newer version of Handsel. Update the app to open it.',
};

/** Stored data that cannot be opened. `message` is technical and is not shown to the user. */
export class LoadError extends Error {
  readonly code: keyof typeof LOAD_MESSAGES;

  constructor(code: keyof typeof LOAD_MESSAGES, message: string) {
    super(message);
    this.code = code;
  }
}

/** Returns the user-facing cause. Anything but a `LoadError` was thrown by the storage. */
export function describeLoadError(error: unknown): string {
  return LOAD_MESSAGES[error instanceof LoadError ? error.code : 'read_failed'];
}

/** Throws a `LoadError` unless `value`, the content of `key`, matches `schema`. */
export function assertShape(schema: Schema, value: unknown, key: string): void {
  const error = findShapeError(schema, value);
  if (error) {
    throw new LoadError('invalid_shape', `${key} at [${error.path.join('.')}]: ${error.cause}`);
  }
}
