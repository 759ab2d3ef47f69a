import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { layout } from '../theme/layout';
import { paperTheme } from '../theme/paperTheme';
import DialogProvider from './dialogs/DialogProvider';
import ErrorBoundary from './feedback/ErrorBoundary';
import ToastPresenter from './feedback/ToastPresenter';
import { LocaleContext } from './LocaleContext';

interface Props {
  locale: string;
  children: ReactNode;
}

/** Mounts every provider that components depend on. */
export default function UiProvider({ locale, children }: Props): ReactNode {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <LocaleContext value={locale}>
          <PaperProvider theme={paperTheme}>
            <ErrorBoundary>
              {/* Dialogs render above toasts, so that a toast cannot cover their controls. */}
              <DialogProvider>
                <OverlayProvider>
                  <ToastProvider>
                    <ToastPresenter>{children}</ToastPresenter>
                  </ToastProvider>
                </OverlayProvider>
              </DialogProvider>
            </ErrorBoundary>
          </PaperProvider>
        </LocaleContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
