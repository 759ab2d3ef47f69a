import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import SplashHolder from '../components/layout/SplashHolder';
import { useWorkspaceLoad } from '../context/useWorkspaceLoad';
import { useWorkspace } from '../context/WorkspaceContext';
import RecoveryScreen from '../screens/RecoveryScreen';
import { fontAssets } from '../theme/fontAssets';
import { navigationTheme } from '../theme/navigationTheme';
import WelcomeNavigator from './WelcomeNavigator';
import WorkspaceNavigator from './WorkspaceNavigator';

/** Keeps the splash screen up until fonts and storage have loaded, then selects the first screen. */
export default function EntryNavigator(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { loadResult, reload } = useWorkspaceLoad();
  const isOnboarded = useWorkspace((workspace) => workspace.profile !== null);
  const isReady = (areFontsLoaded || fontError !== null) && loadResult !== undefined;

  if (!isReady) return <SplashHolder />;
  if (!loadResult.ok) return <RecoveryScreen cause={loadResult.message} onReload={reload} />;
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      {isOnboarded ? <WorkspaceNavigator /> : <WelcomeNavigator />}
    </NavigationContainer>
  );
}
