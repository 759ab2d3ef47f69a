import { compareAmounts, subtractAmounts, sumAmounts } from '../amounts';
import { isCalendarDate } from '../dates';
import type { FieldErrors } from '../forms/formResult';
import { LIMITS } from '../limits';
import { validateAmount, type MoneyFormat } from '../money';
import { formatMoney } from '../moneyFormat';
import type {
  AgreementFields,
  Amount,
  CurrencyCode,
  MessageFields,
  MilestoneFields,
  PaymentTerms,
} from '../records';
import { collectErrors, validateInteger, validateText } from '../validation';

function validateAgreedAmount(amount: Amount, currency: CurrencyCode): string | undefined {
  const amountError = validateAmount(amount, currency);
  if (amountError) return amountError;
  return compareAmounts(amount, '0') > 0 ? undefined : 'Enter an amount above zero.';
}

function validateUpfrontPct({ paymentTerms, upfrontPct }: AgreementFields): string | undefined {
  if (paymentTerms === 'upfront_pct') return validateInteger(upfrontPct, LIMITS.upfrontPct);
  return upfrontPct === 0 ? undefined : 'Only upfront payment takes a percentage.';
}

export function validateAgreement(
  fields: AgreementFields,
  currency: CurrencyCode,
): FieldErrors<AgreementFields> {
  return collectErrors<AgreementFields>({
    counterparty: validateText(fields.counterparty, LIMITS.personName, 'Enter their name.'),
    scope: validateText(fields.scope, LIMITS.scope, 'Describe the work to be done.'),
    amount: validateAgreedAmount(fields.amount, currency),
    deadline: isCalendarDate(fields.deadline) ? undefined : 'Choose a deadline.',
    upfrontPct: validateUpfrontPct(fields),
    paymentMethodNote: validateText(
      fields.paymentMethodNote,
      LIMITS.paymentMethodNote,
      'Say how the payment will be made.',
    ),
  });
}

export function validateMilestone(
  fields: MilestoneFields,
  currency: CurrencyCode,
): FieldErrors<MilestoneFields> {
  return collectErrors<MilestoneFields>({
    title: validateText(fields.title, LIMITS.milestoneTitle, 'Enter a title.'),
    amount: validateAmount(fields.amount, currency),
    dueDate: isCalendarDate(fields.dueDate) ? undefined : 'Choose a due date.',
  });
}

/** Returns a user-facing error when `milestones` sum to more than `amount`. Amounts must be valid. */
export function validateMilestoneTotal(
  milestones: readonly Pick<MilestoneFields, 'amount'>[],
  amount: Amount,
  format: MoneyFormat,
): string | undefined {
  const total = sumAmounts(milestones.map((milestone) => milestone.amount));
  if (compareAmounts(total, amount) <= 0) return undefined;
  const excess = formatMoney(subtractAmounts(total, amount), format);
  return `The milestones are ${excess} over the agreed ${formatMoney(amount, format)}.`;
}

export function validateMilestoneCount(
  milestoneCount: number,
  paymentTerms: PaymentTerms,
): string | undefined {
  if (paymentTerms !== 'milestones' || milestoneCount > 0) return undefined;
  return 'Payment on milestones needs at least one milestone.';
}

export function validateMessage(fields: MessageFields): FieldErrors<MessageFields> {
  return collectErrors<MessageFields>({
    body: validateText(fields.body, LIMITS.messageBody, 'Enter a message.'),
  });
}
