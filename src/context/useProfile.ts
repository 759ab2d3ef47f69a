import type { Profile } from '../rules/records';
import { useWorkspace } from './WorkspaceContext';

/** For screens of WorkspaceNavigator, which is mounted only after onboarding. */
export function useProfile(): Profile {
  const profile = useWorkspace((workspace) => workspace.profile);
  if (!profile) throw new Error('useProfile was called while workspace.profile is null.');
  return profile;
}
