import { createToastHook } from '@gluestack-ui/toast';
import { useCallback, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ToastContext, type ShowToast } from './ToastContext';
import ToastFrame from './ToastFrame';
import ToastMessage from './ToastMessage';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 8000;

const useGluestackToast = createToastHook(
  ToastFrame,
  ({ children }: { children: ReactNode }) => children,
);

/** Adapts the library's hook, which re-renders on every toast, to one stable function. */
export default function ToastPresenter({ children }: { children: ReactNode }): ReactNode {
  const { show, closeAll } = useGluestackToast();

  const showToast = useCallback<ShowToast>(
    ({ message, isError, action }) => {
      const closingAction = action && {
        label: action.label,
        onPress: () => {
          closeAll();
          action.onPress();
        },
      };
      closeAll();
      show({
        placement: Keyboard.isVisible() ? 'top' : 'bottom',
        duration: action || isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
        render: () => <ToastMessage message={message} isError={isError} action={closingAction} />,
      });
    },
    [show, closeAll],
  );

  return <ToastContext value={showToast}>{children}</ToastContext>;
}
