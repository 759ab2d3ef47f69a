import { normalizeDigits } from './integers';

interface NumberSeparators {
  decimal: string;
  group: string;
}

const separatorsByLocale = new Map<string, NumberSeparators>();

/** Converts digits, separators and full-width currency symbols to their canonical characters. */
export function normalizeNumberText(text: string): string {
  return normalizeDigits(text)
    .replace(/[\uff01-\uff5e\uffe0-\uffe6]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/\u066b/g, '.') // Arabic decimal separator
    .replace(/[\u066c\u060c]/g, ',') // Arabic thousands separator and comma
    .replace(/[’‘ʼ´]/g, "'")
    .replace(/[^\S\n]/g, ' ');
}

/** Returns the separators of `locale` in the form that `normalizeNumberText` produces. */
export function getNumberSeparators(locale: string): NumberSeparators {
  let separators = separatorsByLocale.get(locale);
  if (!separators) {
    const sample = normalizeNumberText(new Intl.NumberFormat(locale).format(12345.6));
    const [, group = ',', decimal = '.'] = /12(\D?)345([.,])6/.exec(sample) ?? [];
    separators = { decimal, group };
    separatorsByLocale.set(locale, separators);
  }
  return separators;
}
