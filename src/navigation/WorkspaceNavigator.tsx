import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReminders } from '../hooks/reminders/useReminders';
import AgreementDetailScreen from '../screens/AgreementDetailScreen';
import GigDetailScreen from '../screens/GigDetailScreen';
import GigEditorScreen from '../screens/GigEditorScreen';
import MessageEditorScreen from '../screens/MessageEditorScreen';
import MilestoneEditorScreen from '../screens/MilestoneEditorScreen';
import PaymentLinkEditorScreen from '../screens/PaymentLinkEditorScreen';
import PitchDetailScreen from '../screens/PitchDetailScreen';
import PitchEditorScreen from '../screens/PitchEditorScreen';
import PremiumScreen from '../screens/PremiumScreen';
import PrivacyTermsScreen from '../screens/PrivacyTermsScreen';
import ProfileEditorScreen from '../screens/ProfileEditorScreen';
import type { WorkspaceParamList } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<WorkspaceParamList>();

export default function WorkspaceNavigator(): ReactNode {
  useReminders();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="GigEditor" component={GigEditorScreen} />
      <Stack.Screen name="GigDetail" component={GigDetailScreen} />
      <Stack.Screen name="PitchEditor" component={PitchEditorScreen} />
      <Stack.Screen name="PitchDetail" component={PitchDetailScreen} />
      <Stack.Screen name="AgreementDetail" component={AgreementDetailScreen} />
      <Stack.Screen name="MilestoneEditor" component={MilestoneEditorScreen} />
      <Stack.Screen name="MessageEditor" component={MessageEditorScreen} />
      <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      <Stack.Screen name="PaymentLinkEditor" component={PaymentLinkEditorScreen} />
      <Stack.Screen name="Premium" component={PremiumScreen} />
      <Stack.Screen name="PrivacyTerms" component={PrivacyTermsScreen} />
    </Stack.Navigator>
  );
}
