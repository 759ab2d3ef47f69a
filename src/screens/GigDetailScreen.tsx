import type { ReactNode } from 'react';
import ScreenHeader from '../components/layout/ScreenHeader';
import type { WorkspaceScreenProps } from '../navigation/routes';

export default function GigDetailScreen({
  navigation,
  route,
}: WorkspaceScreenProps<'GigDetail'>): ReactNode {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
