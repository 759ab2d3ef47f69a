import type { ReactNode } from 'react';
import { formatDate } from '../../rules/dateFormat';
import type { CalendarDate } from '../../rules/records';
import type { FieldBinding } from '../forms/formTypes';
import { useLocale } from '../LocaleContext';
import DateControl from './DateControl';
import FieldFrame, { type FieldNotes } from './FieldFrame';
import PickerFrame from './PickerFrame';

interface Props extends FieldBinding<CalendarDate>, FieldNotes {
  label: string;
  today: CalendarDate;
}

/** `value` is a calendar date, or empty when none is selected. */
export default function DateField({
  ref,
  label,
  value,
  onChange,
  today,
  error,
  warning,
  hint,
}: Props): ReactNode {
  const locale = useLocale();
  const text = value === '' ? '' : formatDate(value, locale);
  return (
    <FieldFrame ref={ref} error={error} warning={warning} hint={hint}>
      <PickerFrame
        label={label}
        text={text}
        icon="calendar-blank-outline"
        hasError={error !== undefined}
      >
        <DateControl label={label} value={value} text={text} today={today} onChange={onChange} />
      </PickerFrame>
    </FieldFrame>
  );
}
