import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import IntroScreen from '../screens/IntroScreen';
import ProfileSetupScreen from '../screens/ProfileSetupScreen';
import type { WelcomeParamList } from './routes';

const Stack = createNativeStackNavigator<WelcomeParamList>();

export default function WelcomeNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Intro" component={IntroScreen} />
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    </Stack.Navigator>
  );
}
