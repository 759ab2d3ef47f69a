import type { Id, Timestamp } from './records';
import type { Workspace } from './workspace';

/** The impure inputs of a rule, injected by the store. */
export interface RuleContext {
  now: Timestamp;
  /** BCP 47 tag used to format amounts and dates in error messages. */
  locale: string;
  createId: () => Id;
}

type RuleErrorCode =
  | 'active_gig_limit'
  | 'invalid_input'
  | 'invalid_state'
  | 'not_found'
  | 'save_conflict'
  | 'save_failed';

export interface RuleError {
  code: RuleErrorCode;
  /** Shown to the user verbatim. */
  message: string;
}

export interface RuleFailure {
  ok: false;
  error: RuleError;
}

export interface RuleSuccess<Value> {
  ok: true;
  workspace: Workspace;
  value: Value;
}

export type RuleResult<Value = undefined> = RuleSuccess<Value> | RuleFailure;

/** A pure state transition. `Value` is returned to the caller, such as the id of a new record. */
export type Rule<Input, Value = undefined> = (
  workspace: Workspace,
  input: Input,
  context: RuleContext,
) => RuleResult<Value>;

/** The states on both sides of one committed rule. It is the input of `undoChange`. */
export interface WorkspaceChange {
  before: Workspace;
  after: Workspace;
}

export function createSuccess(workspace: Workspace): RuleSuccess<undefined>;
export function createSuccess<Value>(workspace: Workspace, value: Value): RuleSuccess<Value>;
export function createSuccess(workspace: Workspace, value?: unknown): RuleSuccess<unknown> {
  return { ok: true, workspace, value };
}

export function createFailure(code: RuleErrorCode, message: string): RuleFailure {
  return { ok: false, error: { code, message } };
}

/** `noun` is the user-facing name of the record type, such as `pitch`. */
export function createNotFoundFailure(noun: string): RuleFailure {
  return createFailure('not_found', `This ${noun} no longer exists.`);
}
