import type { ReactNode } from 'react';
import ScreenHeader from '../components/layout/ScreenHeader';
import type { WorkspaceScreenProps } from '../navigation/routes';

export default function MilestoneEditorScreen({
  navigation,
  route,
}: WorkspaceScreenProps<'MilestoneEditor'>): ReactNode {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
