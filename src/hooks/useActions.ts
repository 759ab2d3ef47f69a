import { useMemo } from 'react';
import { useShowToast, type ShowToast } from '../components/feedback/ToastContext';
import type { Runtime } from '../context/runtime';
import { useDispatch } from '../context/WorkspaceContext';
import type { Rule, WorkspaceChange } from '../rules/rule';
import { undoChange } from '../rules/undo';
import { useOpenPremium } from './useOpenPremium';

interface ActionOptions<Value> {
  /** The toast shown on success. */
  message?: string;
  /** Adds Undo to that toast. */
  canUndo?: boolean;
  onSuccess?: (value: Value) => void;
}

interface Actions {
  /**
   * Dispatches `rule` from a button. A failure shows a toast, or opens Premium for the active gig
   * limit. A call identical to a pending one is ignored, so a double tap acts once.
   */
  runAction: <Input, Value>(
    rule: Rule<Input, Value>,
    input: Input,
    options?: ActionOptions<Value>,
  ) => Promise<void>;
  showUndoToast: (message: string, change: WorkspaceChange, onUndone?: () => void) => void;
}

function createActions(
  dispatch: Runtime['dispatch'],
  showToast: ShowToast,
  openPremium: () => void,
): Actions {
  const pendingInputsByRule = new Map<unknown, Set<string>>();

  const runAction: Actions['runAction'] = async (
    rule,
    input,
    { message, canUndo, onSuccess } = {},
  ) => {
    const serializedInput = JSON.stringify([input]);
    const pendingInputs = pendingInputsByRule.get(rule) ?? new Set<string>();
    if (pendingInputs.has(serializedInput)) return;
    pendingInputs.add(serializedInput);
    pendingInputsByRule.set(rule, pendingInputs);
    const result = await dispatch(rule, input);
    pendingInputs.delete(serializedInput);

    if (!result.ok) {
      if (result.error.code === 'active_gig_limit') openPremium();
      else showToast({ message: result.error.message, isError: true });
      return;
    }
    if (message && canUndo) showUndoToast(message, result.change);
    else if (message) showToast({ message });
    onSuccess?.(result.value);
  };

  async function revertChange(change: WorkspaceChange, onUndone?: () => void): Promise<void> {
    const result = await dispatch(undoChange, change);
    if (result.ok) onUndone?.();
    showToast(result.ok ? { message: 'Undone' } : { message: result.error.message, isError: true });
  }

  function showUndoToast(message: string, change: WorkspaceChange, onUndone?: () => void): void {
    showToast({
      message,
      action: { label: 'Undo', onPress: () => revertChange(change, onUndone) },
    });
  }

  return { runAction, showUndoToast };
}

/** The returned functions are stable across renders. */
export function useActions(): Actions {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const openPremium = useOpenPremium();
  return useMemo(
    () => createActions(dispatch, showToast, openPremium),
    [dispatch, showToast, openPremium],
  );
}
