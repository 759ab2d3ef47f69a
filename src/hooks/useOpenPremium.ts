import { useCallback } from 'react';
import { useDispatch } from '../context/WorkspaceContext';
import { recordLimitReached } from '../rules/reminders/premiumReminder';
import { useWorkspaceNavigation } from './useWorkspaceNavigation';

/** Returns the function to call when the active gig limit blocks an action. */
export function useOpenPremium(): () => void {
  const navigation = useWorkspaceNavigation();
  const dispatch = useDispatch();
  return useCallback(() => {
    navigation.navigate('Premium', { isLimitReached: true });
    void dispatch(recordLimitReached, undefined);
  }, [navigation, dispatch]);
}
