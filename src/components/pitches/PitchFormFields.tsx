import type { ReactNode } from 'react';
import { View } from 'react-native';
import { changeDirection, type PitchFormValues } from '../../rules/forms/pitchForm';
import type { PitchPaste } from '../../rules/forms/pitchPaste';
import { PITCH_DIRECTION_LABELS } from '../../rules/labels';
import { LIMITS } from '../../rules/limits';
import type { MoneyFormat } from '../../rules/money';
import { PITCH_DIRECTIONS, type CalendarDate } from '../../rules/records';
import { truncateText } from '../../rules/text';
import { validateText } from '../../rules/validation';
import { layout } from '../../theme/layout';
import AmountField from '../fields/AmountField';
import { getAmountFieldWidth } from '../fields/amountFieldSize';
import DateField from '../fields/DateField';
import FieldRow from '../fields/FieldRow';
import SegmentedField from '../fields/SegmentedField';
import TextField from '../fields/TextField';
import type { FormFields } from '../forms/formTypes';
import ActionButton from '../ui/ActionButton';
import ChipButton from '../ui/ChipButton';
import { createOptions } from '../ui/options';
import AmountSuggestions from './AmountSuggestions';
import PasteSummary from './PasteSummary';

const DIRECTION_OPTIONS = createOptions(PITCH_DIRECTIONS, PITCH_DIRECTION_LABELS);

interface Props {
  form: FormFields<PitchFormValues>;
  format: MoneyFormat;
  displayName: string;
  today: CalendarDate;
  paste: PitchPaste | undefined;
  onPaste: () => void;
  onMessageChange: (message: string) => void;
}

export default function PitchFormFields({
  form: { values, setValues, bindField },
  format,
  displayName,
  today,
  paste,
  onPaste,
  onMessageChange,
}: Props): ReactNode {
  const message = values.message.trim();
  // Validated here as well, because a paste must be flagged before the field is ever blurred.
  const messageError = validateText(message, LIMITS.pitchMessage);

  return (
    <>
      <SegmentedField
        label="Direction"
        options={DIRECTION_OPTIONS}
        {...bindField('direction')}
        onChange={(direction) => setValues(changeDirection(values, direction, displayName))}
      />
      <ActionButton variant="tonal" icon="content-paste" label="Paste a pitch" onPress={onPaste} />
      {paste && <PasteSummary paste={paste} />}
      <TextField
        label="Applicant name"
        autoCapitalize="words"
        {...bindField('applicantName', 'price')}
      />
      <FieldRow fieldWidth={getAmountFieldWidth([values.price], format)}>
        <AmountField
          label="Proposed price"
          currency={format.currency}
          {...bindField('price', 'days')}
        />
        <TextField label="Proposed days" inputMode="numeric" {...bindField('days', 'message')} />
      </FieldRow>
      {paste && (
        <AmountSuggestions
          reading={paste.reading}
          format={format}
          priceText={values.price}
          onSelect={(price) => setValues({ price })}
        />
      )}
      <TextField
        label="Message"
        lineCount={4}
        {...bindField('message')}
        error={messageError}
        onChange={onMessageChange}
      />
      {messageError !== undefined && (
        <View style={layout.wrapRow}>
          <ChipButton
            variant="tonal"
            icon="content-cut"
            label="Shorten to fit"
            onPress={() => setValues({ message: truncateText(message, LIMITS.pitchMessage.max) })}
          />
        </View>
      )}
      <TextField
        label="Contact note"
        autoCapitalize="none"
        {...bindField('contactNote', 'privateNote')}
      />
      <DateField
        label={values.direction === 'mine' ? 'Sent on' : 'Received on'}
        today={today}
        {...bindField('receivedDate')}
      />
      <TextField
        label="Private note"
        hint="Never included in text that you share"
        lineCount={2}
        {...bindField('privateNote')}
      />
    </>
  );
}
