import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

void SplashScreen.preventAutoHideAsync();

/** Keeps the native splash screen visible until this component unmounts. */
export default function SplashHolder(): ReactNode {
  useEffect(() => () => SplashScreen.hide(), []);
  return null;
}
