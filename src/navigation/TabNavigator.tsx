import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../components/ui/GlyphIcon';
import TabIcon from '../components/ui/TabIcon';
import { useEntitlementRefresh } from '../hooks/premium/useEntitlementRefresh';
import AgreementListScreen from '../screens/AgreementListScreen';
import GigListScreen from '../screens/GigListScreen';
import ProfileOverviewScreen from '../screens/ProfileOverviewScreen';
import { colors, spacing, textVariants } from '../theme/tokens';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 64;

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(icon: IconName): BottomTabNavigationOptions {
  return { tabBarIcon: ({ focused }) => <TabIcon name={icon} isFocused={focused} /> };
}

export default function TabNavigator(): ReactNode {
  const insets = useSafeAreaInsets();
  useEntitlementRefresh();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...textVariants.captionBold, fontWeight: 'normal' },
        tabBarIconStyle: { marginVertical: spacing.xs },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Gigs"
        component={GigListScreen}
        options={createTabOptions('briefcase-outline')}
      />
      <Tabs.Screen
        name="Agreements"
        component={AgreementListScreen}
        options={createTabOptions('handshake-outline')}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileOverviewScreen}
        options={createTabOptions('account-outline')}
      />
    </Tabs.Navigator>
  );
}
