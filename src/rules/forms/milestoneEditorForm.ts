import { validateMilestoneTotal } from '../agreements/agreementValidation';
import { subtractAmounts, sumAmounts } from '../amounts';
import { parseAmount, type MoneyFormat } from '../money';
import { formatMoney } from '../moneyFormat';
import type { Amount, Milestone, MilestoneFields } from '../records';
import type { FormResult } from './formResult';
import { parseMilestoneForm, type MilestoneFormValues } from './milestoneForm';

interface EditorContext {
  agreedAmount: Amount;
  /** The milestones of the agreement, without the one in the form. */
  otherMilestones: readonly Milestone[];
  format: MoneyFormat;
}

/** Returns a user-facing error when `amountText` is valid and exceeds the available amount. */
export function getOverTotalError(
  amountText: string,
  { agreedAmount, otherMilestones, format }: EditorContext,
): string | undefined {
  const amount = parseAmount(amountText, format);
  if (!amount.ok) return undefined;
  return validateMilestoneTotal(
    [...otherMilestones, { amount: amount.value }],
    agreedAmount,
    format,
  );
}

export function parseMilestoneEditorForm(
  values: MilestoneFormValues,
  context: EditorContext,
): FormResult<MilestoneFormValues, MilestoneFields> {
  const result = parseMilestoneForm(values, context.format);
  const totalError = getOverTotalError(values.amount, context);
  if (totalError === undefined) return result;
  return { ok: false, errors: { ...(result.ok ? {} : result.errors), amount: totalError } };
}

export function formatAvailableAmount({
  agreedAmount,
  otherMilestones,
  format,
}: EditorContext): string {
  const assignedAmount = sumAmounts(otherMilestones.map(({ amount }) => amount));
  const availableAmount = subtractAmounts(agreedAmount, assignedAmount);
  return `${formatMoney(availableAmount, format)} of the agreed ${formatMoney(agreedAmount, format)} is available.`;
}
