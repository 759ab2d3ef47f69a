import type { MoneyFormat } from '../../rules/money';
import { getCurrencySymbol } from '../../rules/moneyFormat';
import { maxFontScales } from '../../theme/tokens';

/** Estimated advance widths in the font of a field, at a font scale of 1. */
const DIGIT_WIDTH = 10.5;
const SYMBOL_CHARACTER_WIDTH = 13;
/** Paper's padding before the symbol, after it and after the text. */
const TOTAL_PADDING = 48;

function estimateTextWidth(text: string, format: MoneyFormat): number {
  return getCurrencySymbol(format).length * SYMBOL_CHARACTER_WIDTH + text.length * DIGIT_WIDTH;
}

/** Returns the width at which an AmountField shows any of `texts` without scrolling. */
export function getAmountFieldWidth(texts: readonly string[], format: MoneyFormat): number {
  return TOTAL_PADDING + Math.max(...texts.map((text) => estimateTextWidth(text, format)));
}

/** Returns the largest font scale, of at least 1, at which `text` fits in `fieldWidth`. */
export function getMaxAmountFontScale(
  text: string,
  format: MoneyFormat,
  fieldWidth: number,
): number {
  const fittingScale = (fieldWidth - TOTAL_PADDING) / estimateTextWidth(text, format);
  return Math.max(1, Math.min(fittingScale, maxFontScales.fieldValue));
}
