import type { Ref } from 'react';

export interface FieldHandle {
  /** Scrolls the field into view and, for a text field, focuses its input. */
  focus(): void;
}

/** The props that connect a field to its form. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur?: () => void;
  /** Called by the Next key of the keyboard. */
  onNext?: () => void;
  error?: string;
  warning?: string;
  ref?: Ref<FieldHandle>;
}

/** The part of a form's state that is displayed around its fields. */
export interface FormStatus {
  isSubmitting: boolean;
  /** Why the last save failed. */
  submitError: string | undefined;
  isDraftRestored: boolean;
  /** Returns to the initial values and deletes the form draft. */
  reset: () => void;
}

export interface SubmitAction {
  label: string;
  onPress: () => void;
}

/** The part of a form that a group of fields needs. */
export interface FormFields<Values> {
  values: Values;
  setValues: (patch: Partial<Values>) => void;
  /** `nextName` is the field that the Next key moves to. */
  bindField: <Name extends keyof Values>(
    name: Name,
    nextName?: keyof Values,
  ) => FieldBinding<Values[Name]>;
}
