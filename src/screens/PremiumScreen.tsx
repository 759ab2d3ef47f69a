import type { ReactNode } from 'react';
import ScreenHeader from '../components/layout/ScreenHeader';
import type { WorkspaceScreenProps } from '../navigation/routes';

export default function PremiumScreen({
  navigation,
  route,
}: WorkspaceScreenProps<'Premium'>): ReactNode {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
