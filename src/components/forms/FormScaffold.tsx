import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import ScreenHeader from '../layout/ScreenHeader';
import ScreenScaffold from '../layout/ScreenScaffold';
import FocusedInputScroller from './FocusedInputScroller';
import FormBody from './FormBody';
import FormFooter from './FormFooter';
import type { FormStatus, SubmitAction } from './formTypes';

interface Props {
  title: string;
  onBack: () => void;
  form: FormStatus;
  primaryAction: SubmitAction;
  secondaryAction?: SubmitAction;
  children: ReactNode;
}

export default function FormScaffold({
  title,
  onBack,
  form,
  primaryAction,
  secondaryAction,
  children,
}: Props): ReactNode {
  return (
    <ScreenScaffold
      background="surface"
      header={<ScreenHeader title={title} onBack={onBack} />}
      footer={
        <FormFooter form={form} primaryAction={primaryAction} secondaryAction={secondaryAction} />
      }
    >
      <FormBody form={form}>
        {Platform.OS === 'ios' && <FocusedInputScroller />}
        {children}
      </FormBody>
    </ScreenScaffold>
  );
}
