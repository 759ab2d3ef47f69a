import { useNavigation } from '@react-navigation/native';
import type { WorkspaceNavigation } from '../navigation/routes';

export function useWorkspaceNavigation(): WorkspaceNavigation {
  return useNavigation<WorkspaceNavigation>();
}
