import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const LocaleContext = createContext<string | null>(null);

/** Returns the BCP 47 tag used to format amounts and dates. */
export function useLocale(): string {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}
