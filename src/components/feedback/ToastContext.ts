import { createContext } from 'react';
import { useRequiredContext } from '../useRequiredContext';
import type { ToastContent } from './ToastMessage';

export type ShowToast = (content: ToastContent) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a stable function that replaces the visible toast. */
export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
