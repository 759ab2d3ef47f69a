import { compareAmounts, subtractAmounts, sumAmounts } from '../amounts';
import { findById } from '../collections';
import type { Amount, Id, Milestone } from '../records';
import { removeById } from '../updates';
import { formatOptionalAmount, parseOptionalAmount } from './amountInput';
import { createMilestoneFormValues, type MilestoneFormValues } from './milestoneForm';
import {
  createSplitValues,
  interpolateDueDate,
  type SplitContext,
  type SplitCount,
} from './milestoneSplit';
import type { MoneyFormat } from '../money';

interface MilestoneOverride {
  id: Id;
  /** The override is ignored once the saved milestone has a different fingerprint. */
  fingerprint: string;
  /** Null removes the milestone. */
  values: MilestoneFormValues | null;
}

/**
 * The milestone input of the terms form, as a difference from the saved milestones. A restored
 * form draft therefore cannot drop or revert a milestone that was saved after it.
 */
export interface MilestoneChanges {
  overrides: readonly MilestoneOverride[];
  /** When set, the new rows are derived from the amount and the deadline instead of `additions`. */
  splitCount: SplitCount | null;
  additions: readonly MilestoneFormValues[];
}

export interface MilestoneContext extends SplitContext {
  savedMilestones: readonly Milestone[];
}

export interface MilestoneRow {
  key: string;
  values: MilestoneFormValues;
  /** Undefined for a new row. */
  savedMilestone?: Milestone;
  /** Whether `values` is derived from a split. */
  isDerived: boolean;
}

export const NO_MILESTONE_CHANGES: MilestoneChanges = {
  overrides: [],
  splitCount: null,
  additions: [],
};

function getFingerprint({ title, amount, dueDate, done }: Milestone): string {
  return JSON.stringify([title, amount, dueDate, done]);
}

function getSavedRows(changes: MilestoneChanges, context: MilestoneContext): MilestoneRow[] {
  return context.savedMilestones.flatMap((savedMilestone) => {
    const override = findById(changes.overrides, savedMilestone.id);
    const values =
      override?.fingerprint === getFingerprint(savedMilestone)
        ? override.values
        : createMilestoneFormValues(savedMilestone, context.format);
    return values ? { key: savedMilestone.id, values, savedMilestone, isDerived: false } : [];
  });
}

/** A blank due date follows the deadline, so rows can be edited before the deadline is set. */
function getNewRows(
  { splitCount, additions }: MilestoneChanges,
  context: MilestoneContext,
): MilestoneRow[] {
  const isDerived = splitCount !== null;
  const rowValues = isDerived ? createSplitValues(splitCount, context) : additions;
  return rowValues.map((values, index) => {
    const dueDate = values.dueDate || interpolateDueDate((index + 1) / rowValues.length, context);
    return { key: `new-${index}`, values: { ...values, dueDate }, isDerived };
  });
}

export function getMilestoneRows(
  changes: MilestoneChanges,
  context: MilestoneContext,
): MilestoneRow[] {
  return [...getSavedRows(changes, context), ...getNewRows(changes, context)];
}

/** Blank and invalid amounts count as zero. */
export function sumMilestoneRows(rows: readonly MilestoneRow[], format: MoneyFormat): Amount {
  return sumAmounts(
    rows.map(({ values }) => parseOptionalAmount(values.amount, format).amount ?? '0'),
  );
}

/** Returns the agreed amount minus the sum of `rows`, or zero while the agreed amount is missing. */
export function getUnassignedAmount(
  rows: readonly MilestoneRow[],
  { amount, format }: MilestoneContext,
): Amount {
  return amount === null ? '0' : subtractAmounts(amount, sumMilestoneRows(rows, format));
}

/** Appends a row with the unassigned amount, due on the deadline. A split becomes fixed rows. */
export function appendMilestoneRow(
  changes: MilestoneChanges,
  context: MilestoneContext,
): MilestoneChanges {
  const { deadline, format } = context;
  const remainder = getUnassignedAmount(getMilestoneRows(changes, context), context);
  const addition = {
    title: '',
    amount: formatOptionalAmount(compareAmounts(remainder, '0') > 0 ? remainder : null, format),
    dueDate: deadline,
  };
  const additions = [...getNewRows(changes, context).map(({ values }) => values), addition];
  return { ...changes, splitCount: null, additions };
}

/** Replaces the values of `row`, or removes it when `values` is null. A split becomes fixed rows. */
export function replaceMilestoneRow(
  changes: MilestoneChanges,
  { key, savedMilestone }: MilestoneRow,
  values: MilestoneFormValues | null,
  context: MilestoneContext,
): MilestoneChanges {
  if (savedMilestone) {
    const override = { id: savedMilestone.id, fingerprint: getFingerprint(savedMilestone), values };
    return { ...changes, overrides: [...removeById(changes.overrides, override.id), override] };
  }
  const additions = getNewRows(changes, context).flatMap((row) =>
    row.key === key ? (values ?? []) : row.values,
  );
  return { ...changes, splitCount: null, additions };
}
