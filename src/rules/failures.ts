import { createFailure, type RuleFailure } from './rule';

/** `noun` is the user-facing name of the record type, such as `pitch`. */
export function createNotFoundFailure(noun: string): RuleFailure {
  return createFailure('not_found', `This ${noun} no longer exists.`);
}
