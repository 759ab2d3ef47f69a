import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import ErrorText from '../feedback/ErrorText';
import ScreenHeader from '../layout/ScreenHeader';
import ScreenScaffold from '../layout/ScreenScaffold';
import FocusedInputScroller from './FocusedInputScroller';
import FormBody from './FormBody';
import type { FormStatus } from './formTypes';

interface Props {
  title: string;
  onBack: () => void;
  form: FormStatus;
  headerActions?: ReactNode;
  /** The submit buttons. */
  footer: ReactNode;
  children: ReactNode;
}

export default function FormScaffold({
  title,
  onBack,
  form,
  headerActions,
  footer,
  children,
}: Props): ReactNode {
  return (
    <ScreenScaffold
      background="surface"
      header={<ScreenHeader title={title} onBack={onBack} actions={headerActions} />}
      footer={
        <>
          {form.submitError !== undefined && <ErrorText message={form.submitError} />}
          {footer}
        </>
      }
    >
      <FormBody form={form}>
        {Platform.OS === 'ios' && <FocusedInputScroller />}
        {children}
      </FormBody>
    </ScreenScaffold>
  );
}
