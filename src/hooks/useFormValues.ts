import { useEffect, useEffectEvent, useState } from 'react';
import { useRuntime } from '../context/WorkspaceContext';
import type { FormDraftKey } from '../storage/formDraftStore';
import { isJsonObject } from '../storage/json';

export interface FormValueOptions<Values> {
  /** JSON values, never null, with their keys in display order. */
  initialValues: Values;
  /** When set, unsaved input survives navigation and process termination. */
  draftKey?: FormDraftKey;
  /** The values of read-only fields, which a restored form draft cannot change. */
  readOnlyValues?: Partial<Values>;
  /** Stores unchanged fields in the form draft too, for defaults that vary, such as today's date. */
  storesDefaults?: boolean;
}

interface FormValues<Values> {
  values: Values;
  /** The fields that differ from their initial values. */
  changes: Partial<Values>;
  isDraftRestored: boolean;
  setValues: (patch: Partial<Values>) => void;
  resetValues: () => void;
  /** Deletes the form draft and stops writing it until `resetValues` is called. */
  markSaved: () => void;
  storeDraft: () => void;
}

interface State<Values> {
  changes: Partial<Values>;
  isDraftRestored: boolean;
  isSaved: boolean;
}

/** Returns the fields of `candidate` that have the type of their initial value but differ from it. */
function pickChanges<Values extends object>(
  candidate: unknown,
  initialValues: Values,
): Partial<Values> {
  if (!isJsonObject(candidate)) return {};
  const changedEntries = Object.entries(candidate).filter(([name, value]) => {
    const initialValue = initialValues[name as keyof Values];
    return (
      typeof value === typeof initialValue && JSON.stringify(value) !== JSON.stringify(initialValue)
    );
  });
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

function hasKeys(object: object): boolean {
  return Object.keys(object).length > 0;
}

/**
 * Holds the values of a form and persists its changed fields under `draftKey`. Unchanged fields
 * follow `initialValues`, so a restored draft never reverts a field that was updated elsewhere.
 */
export function useFormValues<Values extends object>({
  initialValues,
  draftKey,
  readOnlyValues,
  storesDefaults = false,
}: FormValueOptions<Values>): FormValues<Values> {
  const { formDrafts } = useRuntime();
  const [{ changes, isDraftRestored, isSaved }, setState] = useState<State<Values>>(() => {
    const storedDraft = pickChanges(draftKey && formDrafts.get(draftKey), initialValues);
    const draft = pickChanges({ ...storedDraft, ...readOnlyValues }, initialValues);
    return { changes: draft, isDraftRestored: hasKeys(draft), isSaved: false };
  });

  const values = { ...initialValues, ...changes };

  function storeDraft(): void {
    if (!draftKey) return;
    if (hasKeys(changes)) formDrafts.set(draftKey, storesDefaults ? values : changes);
    else formDrafts.remove(draftKey);
  }

  const handleChanges = useEffectEvent(storeDraft);
  useEffect(() => {
    if (!isSaved) handleChanges();
  }, [changes, isSaved]);

  return {
    values,
    changes,
    isDraftRestored,
    setValues: (patch) =>
      setState((state) => ({
        ...state,
        changes: pickChanges({ ...state.changes, ...patch }, initialValues),
      })),
    resetValues: () => setState({ changes: {}, isDraftRestored: false, isSaved: false }),
    markSaved: () => {
      if (draftKey) formDrafts.remove(draftKey);
      setState((state) => ({ ...state, isSaved: true }));
    },
    storeDraft,
  };
}
