import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import UiProvider from './src/components/UiProvider';
import WorkspaceProvider from './src/context/WorkspaceProvider';
import EntryNavigator from './src/navigation/EntryNavigator';
import type { Services } from './src/services/Services';

export default function App({ services }: { services: Services }): ReactNode {
  return (
    <WorkspaceProvider services={services}>
      <UiProvider locale={services.locale}>
        <StatusBar style="dark" />
        <EntryNavigator />
      </UiProvider>
    </WorkspaceProvider>
  );
}
