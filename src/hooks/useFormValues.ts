import { useEffect, useState } from 'react';
import { useRuntime } from '../context/WorkspaceContext';
import type { FormDraftKey } from '../storage/formDraftStore';
import { isJsonObject } from '../storage/json';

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
export function useFormValues<Values extends object>(
  initialValues: Values,
  draftKey: FormDraftKey | undefined,
  readOnlyValues: Partial<Values> | undefined,
): FormValues<Values> {
  const { formDrafts } = useRuntime();
  const [{ changes, isDraftRestored, isSaved }, setState] = useState<State<Values>>(() => {
    const storedDraft = pickChanges(draftKey && formDrafts.get(draftKey), initialValues);
    const draft = pickChanges({ ...storedDraft, ...readOnlyValues }, initialValues);
    return { changes: draft, isDraftRestored: hasKeys(draft), isSaved: false };
  });

  const { form, gigId, recordId } = draftKey ?? {};
  useEffect(() => {
    if (form === undefined || isSaved) return;
    if (hasKeys(changes)) formDrafts.set({ form, gigId, recordId }, changes);
    else formDrafts.remove({ form, gigId, recordId });
  }, [formDrafts, form, gigId, recordId, changes, isSaved]);

  return {
    values: { ...initialValues, ...changes },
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
    storeDraft: () => {
      if (draftKey) formDrafts.set(draftKey, changes);
    },
  };
}
