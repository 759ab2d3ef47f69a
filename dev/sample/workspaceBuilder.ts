import { addHours } from '../../src/rules/dates';
import type { Id, Timestamp } from '../../src/rules/records';
import type { Rule } from '../../src/rules/rule';
import { EMPTY_WORKSPACE, type Workspace } from '../../src/rules/workspace';

/** `day` is an offset in days from the current time. */
export interface WorkspaceBuilder {
  /** Throws when `rule` fails. */
  applyRule: <Input, Value>(day: number, rule: Rule<Input, Value>, input: NoInfer<Input>) => Value;
  getTimestamp: (day: number) => Timestamp;
  getWorkspace: () => Workspace;
}

/** Builds a workspace through the app's rules, so it can reach only valid states. */
export function createWorkspaceBuilder(now: Timestamp): WorkspaceBuilder {
  let workspace = EMPTY_WORKSPACE;
  let idCount = 0;

  function createId(): Id {
    idCount += 1;
    return `5a3b1e00-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  }

  function getTimestamp(day: number): Timestamp {
    return addHours(now, day * 24);
  }

  function applyRule<Input, Value>(day: number, rule: Rule<Input, Value>, input: Input): Value {
    const result = rule(workspace, input, { now: getTimestamp(day), locale: 'en-US', createId });
    if (!result.ok) throw new Error(`${rule.name} failed on day ${day}: ${result.error.message}`);
    workspace = result.workspace;
    return result.value;
  }

  return { applyRule, getTimestamp, getWorkspace: () => workspace };
}
