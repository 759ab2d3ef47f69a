import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { getLocalDate, getLocalTimestamp } from '../../rules/dates';
import type { CalendarDate } from '../../rules/records';
import { colors } from '../../theme/tokens';
import PickerButton from './PickerButton';
import PickerDialog from './PickerDialog';

export interface DateControlProps {
  label: string;
  /** Empty when no date is selected. */
  value: CalendarDate;
  /** The formatted `value`. */
  text: string;
  /** The date that the picker opens on when `value` is empty. */
  today: CalendarDate;
  onChange: (value: CalendarDate) => void;
}

/** Noon exists on every day, whereas a daylight saving transition can skip midnight. */
const NOON_HOUR = 12;

function convertToPickerDate(date: CalendarDate): Date {
  return new Date(getLocalTimestamp(date, NOON_HOUR));
}

/** Opens the system calendar on Android and an inline calendar in a dialog on iOS. */
export default function DateControl({
  label,
  value,
  text,
  today,
  onChange,
}: DateControlProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const initialDate = convertToPickerDate(value || today);
  const commitDate = (date: Date): void => onChange(getLocalDate(date.toISOString()));

  function openPicker(): void {
    if (Platform.OS === 'android') {
      // The component form reopens whenever the identity of a handler changes.
      DateTimePickerAndroid.open({
        mode: 'date',
        value: initialDate,
        onValueChange: (_event, date) => commitDate(date),
      });
    } else {
      setIsDialogOpen(true);
    }
  }

  return (
    <>
      <PickerButton label={label} text={text} onOpen={openPicker} />
      {isDialogOpen && (
        <PickerDialog
          title={label}
          initialValue={initialDate}
          onChange={commitDate}
          onDismiss={() => setIsDialogOpen(false)}
          renderPicker={(pendingDate, setPendingDate) => (
            <DateTimePicker
              mode="date"
              display="inline"
              themeVariant="light"
              accentColor={colors.primary}
              value={pendingDate}
              onValueChange={(_event, date) => setPendingDate(date)}
              style={styles.calendar}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
