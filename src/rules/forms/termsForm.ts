import {
  validateAgreement,
  validateMilestoneCount,
  validateMilestoneTotal,
} from '../agreements/agreementValidation';
import type { MilestoneInput } from '../agreements/milestoneRules';
import type { TermsInput } from '../agreements/termsRules';
import { parseInteger } from '../integers';
import { parseAmount, type MoneyFormat } from '../money';
import { formatAmountInput } from '../moneyFormat';
import type {
  AgreementFields,
  CalendarDate,
  Gig,
  Milestone,
  PaymentTerms,
  Pitch,
} from '../records';
import { getFirstError } from '../validation';
import { parseOptionalAmount } from './amountInput';
import { createFormResult, type FieldErrors, type FormResult } from './formResult';
import {
  getMilestoneRows,
  NO_MILESTONE_CHANGES,
  sumMilestoneRows,
  type MilestoneChanges,
  type MilestoneContext,
  type MilestoneRow,
} from './milestoneChanges';
import { parseMilestoneForm, type MilestoneFormValues } from './milestoneForm';

export interface TermsFormValues {
  client: string;
  scope: string;
  amount: string;
  deadline: CalendarDate;
  /** Empty until the user selects a condition. */
  paymentTerms: PaymentTerms | '';
  upfrontPct: string;
  milestones: MilestoneChanges;
  paymentMethodNote: string;
}

export interface TermsContext {
  /** The counterparty of an incoming pitch. When undefined, the `client` field is the counterparty. */
  applicantName: string | undefined;
  savedMilestones: readonly Milestone[];
  today: CalendarDate;
  format: MoneyFormat;
}

const DEFAULT_UPFRONT_PCT = 50;

export function createTermsFormValuesFromPitch(
  pitch: Pitch,
  gig: Gig,
  format: MoneyFormat,
): TermsFormValues {
  return {
    client: gig.client,
    scope: gig.brief,
    amount: formatAmountInput(pitch.price, format),
    deadline: '',
    paymentTerms: '',
    upfrontPct: String(DEFAULT_UPFRONT_PCT),
    milestones: NO_MILESTONE_CHANGES,
    paymentMethodNote: '',
  };
}

export function createTermsFormValues(
  fields: AgreementFields,
  format: MoneyFormat,
): TermsFormValues {
  return {
    client: fields.counterparty,
    scope: fields.scope,
    amount: formatAmountInput(fields.amount, format),
    deadline: fields.deadline,
    paymentTerms: fields.paymentTerms,
    upfrontPct: String(fields.upfrontPct || DEFAULT_UPFRONT_PCT),
    milestones: NO_MILESTONE_CHANGES,
    paymentMethodNote: fields.paymentMethodNote,
  };
}

/** Saved milestones belong to the terms under every payment condition. */
export function includesMilestones(values: TermsFormValues, context: TermsContext): boolean {
  return values.paymentTerms === 'milestones' || context.savedMilestones.length > 0;
}

export function getMilestoneContext(
  { amount, deadline }: TermsFormValues,
  { savedMilestones, today, format }: TermsContext,
): MilestoneContext {
  return {
    amount: parseOptionalAmount(amount, format).amount,
    deadline,
    savedMilestones,
    today,
    format,
  };
}

/** Returns the milestone rows that saving `values` would store. */
export function getIncludedRows(values: TermsFormValues, context: TermsContext): MilestoneRow[] {
  if (!includesMilestones(values, context)) return [];
  return getMilestoneRows(values.milestones, getMilestoneContext(values, context));
}

/** A derived row has no errors of its own: the amount and deadline fields report them. */
export function validateMilestoneRow(
  row: MilestoneRow,
  format: MoneyFormat,
): FieldErrors<MilestoneFormValues> {
  const result = parseMilestoneForm(row.values, format);
  return result.ok || row.isDerived ? {} : result.errors;
}

function validateMilestoneRows(
  rows: readonly MilestoneRow[],
  { amount, paymentTerms }: AgreementFields,
  format: MoneyFormat,
): string | undefined {
  const total = { amount: sumMilestoneRows(rows, format) };
  // A zero `amount` is blank or invalid, which the amount field reports.
  const totalError = amount === '0' ? undefined : validateMilestoneTotal([total], amount, format);
  const hasInvalidRow = rows.some((row) => getFirstError(validateMilestoneRow(row, format)));
  const rowError = hasInvalidRow ? 'Finish or remove the flagged milestones.' : undefined;
  return validateMilestoneCount(rows.length, paymentTerms) ?? totalError ?? rowError;
}

function parseValidRows(rows: readonly MilestoneRow[], format: MoneyFormat): MilestoneInput[] {
  return rows.flatMap(({ values, savedMilestone }) => {
    const result = parseMilestoneForm(values, format);
    return result.ok ? { ...result.value, id: savedMilestone?.id } : [];
  });
}

/** Parses an integer with an optional percent sign. Returns NaN for any other `text`. */
export function parsePercentage(text: string): number {
  return parseInteger(text.replace(/^\s*[%％\u066a]|[%％\u066a]\s*$/, '')) ?? NaN;
}

export function parseTermsForm(
  values: TermsFormValues,
  context: TermsContext,
): FormResult<TermsFormValues, TermsInput> {
  const { applicantName, format } = context;
  const amount = parseAmount(values.amount, format);
  const rows = getIncludedRows(values, context);
  const fields: AgreementFields = {
    counterparty: applicantName ?? values.client.trim(),
    scope: values.scope.trim(),
    amount: amount.ok ? amount.value : '0',
    deadline: values.deadline,
    paymentTerms: values.paymentTerms || 'on_completion',
    upfrontPct: values.paymentTerms === 'upfront_pct' ? parsePercentage(values.upfrontPct) : 0,
    paymentMethodNote: values.paymentMethodNote.trim(),
  };
  const { counterparty: clientError, ...errors } = validateAgreement(fields, format.currency);
  return createFormResult<TermsFormValues, TermsInput>(
    { fields, milestones: parseValidRows(rows, format) },
    {
      ...errors,
      client: clientError,
      amount: amount.ok ? errors.amount : amount.reason,
      paymentTerms: values.paymentTerms === '' ? 'Choose when the payment is made.' : undefined,
      milestones: validateMilestoneRows(rows, fields, format),
    },
  );
}
