import type { ReactNode } from 'react';
import MissingRecordView from '../components/layout/MissingRecordView';
import { useWorkspace } from '../context/WorkspaceContext';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { WorkspaceScreenProps } from '../navigation/routes';
import { findById } from '../rules/collections';
import MilestoneEditorForm from './MilestoneEditorForm';

export default function MilestoneEditorScreen({
  route,
}: WorkspaceScreenProps<'MilestoneEditor'>): ReactNode {
  const { agreementId, milestoneId } = route.params;
  const closeScreen = useCloseScreen();
  const agreement = useWorkspace((workspace) => findById(workspace.agreements, agreementId));
  const milestone = useWorkspace((workspace) => findById(workspace.milestones, milestoneId));

  if (!agreement) return <MissingRecordView recordName="agreement" onBack={closeScreen} />;
  if (milestoneId !== undefined && !milestone) {
    return <MissingRecordView recordName="milestone" onBack={closeScreen} />;
  }
  return <MilestoneEditorForm agreement={agreement} milestone={milestone} onClose={closeScreen} />;
}
