import { parseAmount, type MoneyFormat } from '../money';
import { formatAmountInput } from '../moneyFormat';
import type { Amount } from '../records';

interface OptionalAmount {
  /** Null when the text is blank or invalid. */
  amount: Amount | null;
  error?: string;
}

export function parseOptionalAmount(text: string, format: MoneyFormat): OptionalAmount {
  if (text.trim() === '') return { amount: null };
  const result = parseAmount(text, format);
  return result.ok ? { amount: result.value } : { amount: null, error: result.reason };
}

export function formatOptionalAmount(amount: Amount | null, format: MoneyFormat): string {
  return amount === null ? '' : formatAmountInput(amount, format);
}
