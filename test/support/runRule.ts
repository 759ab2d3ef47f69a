import type { Rule, RuleContext, RuleError, RuleSuccess } from '../../src/rules/rule';
import type { Workspace } from '../../src/rules/workspace';

/** One hour after `NOW`, which distinguishes the timestamps that a rule writes. */
export const RULE_TIME = '2027-01-08T13:00:00.000Z';

let idCount = 0;

function freezeDeep<Value>(value: Value): Value {
  if (typeof value === 'object' && !Object.isFrozen(value)) {
    Object.values(Object.freeze(value)).forEach(freezeDeep);
  }
  return value;
}

/** Runs `rule` on frozen arguments, so that a mutation throws. */
export function runRule<Input, Value>(
  rule: Rule<Input, Value>,
  workspace: Workspace,
  input: Input,
  now = RULE_TIME,
) {
  const context: RuleContext = { now, locale: 'en-US', createId: () => `new-${++idCount}` };
  return rule(freezeDeep(workspace), freezeDeep(input), context);
}

/** Throws when `rule` fails. */
export function getRuleSuccess<Input, Value>(
  rule: Rule<Input, Value>,
  workspace: Workspace,
  input: Input,
): RuleSuccess<Value> {
  const result = runRule(rule, workspace, input);
  if (!result.ok) throw new Error(`Rule failed with ${result.error.code}: ${result.error.message}`);
  return result;
}

/** Returns the next workspace. Throws when `rule` fails. */
export function applyRule<Input>(
  rule: Rule<Input, unknown>,
  workspace: Workspace,
  input: Input,
): Workspace {
  return getRuleSuccess(rule, workspace, input).workspace;
}

/** Throws when `rule` succeeds. */
export function getRuleError<Input>(
  rule: Rule<Input, unknown>,
  workspace: Workspace,
  input: Input,
): RuleError {
  const result = runRule(rule, workspace, input);
  if (result.ok) throw new Error('Expected the rule to fail, but it succeeded');
  return result.error;
}
