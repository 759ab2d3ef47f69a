import { useState, type ReactNode } from 'react';
import { layout } from '../../theme/layout';
import ErrorText from '../feedback/ErrorText';
import ButtonRow from '../layout/ButtonRow';
import ActionButton from '../ui/ActionButton';
import type { FormStatus, SubmitAction } from './formTypes';

interface Props {
  form: FormStatus;
  primaryAction: SubmitAction;
  secondaryAction?: SubmitAction;
  isDisabled?: boolean;
}

/** The error of the last save, and the submit buttons. Only the pressed button is busy. */
export default function FormFooter({
  form: { isSubmitting, submitError },
  primaryAction,
  secondaryAction,
  isDisabled,
}: Props): ReactNode {
  const [pressedLabel, setPressedLabel] = useState(primaryAction.label);

  function renderButton({ label, onPress }: SubmitAction, variant: 'primary' | 'tonal'): ReactNode {
    return (
      <ActionButton
        variant={variant}
        label={label}
        isDisabled={isDisabled}
        isBusy={isSubmitting && label === pressedLabel}
        onPress={() => {
          if (isSubmitting) return;
          setPressedLabel(label);
          onPress();
        }}
        style={layout.grow}
      />
    );
  }

  return (
    <>
      {submitError !== undefined && <ErrorText message={submitError} />}
      <ButtonRow>
        {secondaryAction && renderButton(secondaryAction, 'tonal')}
        {renderButton(primaryAction, 'primary')}
      </ButtonRow>
    </>
  );
}
