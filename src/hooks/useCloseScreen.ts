import { useWorkspaceNavigation } from './useWorkspaceNavigation';

/**
 * Returns a function that pops the calling screen only while it is focused. After a slow call the
 * user may have left already, and a plain `goBack` would then pop another screen.
 */
export function useCloseScreen(): () => void {
  const navigation = useWorkspaceNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
