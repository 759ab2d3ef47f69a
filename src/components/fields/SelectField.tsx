import type { ReactNode } from 'react';
import type { FieldBinding } from '../forms/formTypes';
import { getOptionLabel, type Option } from '../ui/options';
import FieldFrame from './FieldFrame';
import PickerFrame from './PickerFrame';
import SelectControl from './SelectControl';

export interface SelectFieldProps<Value extends string> extends FieldBinding<Value> {
  label: string;
  hint?: string;
  options: readonly Option<Value>[];
  /** Removes the control. `hint` should then state the value and the reason. */
  isLocked?: boolean;
}

export default function SelectField<Value extends string>({
  ref,
  label,
  options,
  value,
  onChange,
  error,
  hint,
  isLocked = false,
}: SelectFieldProps<Value>): ReactNode {
  return (
    <FieldFrame ref={ref} error={error} hint={hint}>
      <PickerFrame
        label={label}
        text={getOptionLabel(options, value)}
        icon={isLocked ? 'lock-outline' : 'chevron-down'}
        hasError={error !== undefined}
      >
        {!isLocked && (
          <SelectControl label={label} options={options} value={value} onChange={onChange} />
        )}
      </PickerFrame>
    </FieldFrame>
  );
}
