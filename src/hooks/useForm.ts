import { useRef, useState } from 'react';
import type {
  FieldBinding,
  FieldHandle,
  FormFields,
  FormStatus,
} from '../components/forms/formTypes';
import type { FormResult } from '../rules/forms/formResult';
import type { DispatchResult } from '../storage/workspaceStore';
import { useFormValues, type FormValueOptions } from './useFormValues';

interface FormOptions<Values, Output> extends FormValueOptions<Values> {
  parse: (values: Values) => FormResult<Values, Output>;
  /** Shows every error from the start, instead of after a blur or a submit. */
  showsAllErrors?: boolean;
}

interface SubmitOptions<Output, Value> {
  /** Resolves to undefined when the user cancels. */
  save: (output: Output) => Promise<DispatchResult<Value> | undefined>;
  onSaved: (result: Extract<DispatchResult<Value>, { ok: true }>) => void;
}

export interface Form<Values, Output> extends FormFields<Values>, FormStatus {
  result: FormResult<Values, Output>;
  focusField: (name: keyof Values) => void;
  /**
   * Focuses the first invalid field, or saves. The form is locked during a save, and after a
   * successful one until `reset`. A locked form ignores input and further calls, so it never shows
   * text that it will not save, and a double tap creates one record.
   */
  submit: <Value>(options: SubmitOptions<Output, Value>) => Promise<void>;
  /** Stores `values` as a form draft again, for the Undo of a save. Works after unmounting. */
  storeDraft: () => void;
}

export function useForm<Values extends object, Output>({
  parse,
  showsAllErrors = false,
  ...valueOptions
}: FormOptions<Values, Output>): Form<Values, Output> {
  const { values, changes, isDraftRestored, setValues, resetValues, markSaved, storeDraft } =
    useFormValues(valueOptions);
  const [fieldHandles] = useState(() => new Map<keyof Values, FieldHandle | null>());
  const [touchedNames, setTouchedNames] = useState<ReadonlySet<keyof Values>>(new Set());
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitError, setSubmitError] = useState<string>();
  const isLockedRef = useRef(false);

  const fieldNames = Object.keys(values) as (keyof Values)[];
  const result = parse(values);

  function focusField(name: keyof Values): void {
    fieldHandles.get(name)?.focus();
  }

  // Inputs stay editable while locked, because `editable={false}` closes the keyboard on Android.
  function setValuesUnlessLocked(patch: Partial<Values>): void {
    if (!isLockedRef.current) setValues(patch);
  }

  function bindField<Name extends keyof Values>(
    name: Name,
    nextName?: keyof Values,
  ): FieldBinding<Values[Name]> {
    const showsError = showsAllErrors || touchedNames.has(name);
    return {
      value: values[name],
      error: showsError && !result.ok ? result.errors[name] : undefined,
      onChange: (value) => {
        const patch: Partial<Values> = {};
        patch[name] = value;
        setValuesUnlessLocked(patch);
      },
      onBlur: () => {
        if (name in changes) setTouchedNames((names) => new Set(names).add(name));
      },
      onNext: nextName === undefined ? undefined : () => focusField(nextName),
      ref: (handle) => {
        fieldHandles.set(name, handle);
      },
    };
  }

  async function submitForm<Value>({ save, onSaved }: SubmitOptions<Output, Value>): Promise<void> {
    if (isLockedRef.current) return;
    if (!result.ok) {
      setTouchedNames(new Set(fieldNames));
      const invalidName = fieldNames.find((name) => result.errors[name] !== undefined);
      if (invalidName !== undefined) focusField(invalidName);
      return;
    }

    isLockedRef.current = true;
    setIsSubmitting(true);
    setSubmitError(undefined);
    const saveResult = await save(result.value);
    setIsSubmitting(false);
    if (saveResult?.ok) {
      markSaved();
      onSaved(saveResult);
    } else {
      isLockedRef.current = false;
      setSubmitError(saveResult?.error.message);
    }
  }

  function resetForm(): void {
    isLockedRef.current = false;
    resetValues();
    setTouchedNames(new Set());
    setSubmitError(undefined);
  }

  return {
    values,
    result,
    isSubmitting,
    submitError,
    isDraftRestored,
    setValues: setValuesUnlessLocked,
    bindField,
    focusField,
    submit: submitForm,
    reset: resetForm,
    storeDraft,
  };
}
