import { useMemo, useSyncExternalStore } from 'react';
import { useRuntime, useWorkspace } from '../../context/WorkspaceContext';
import type { Timestamp } from '../../rules/records';
import { listDueSoon, type DueItem } from '../../rules/reminders/dueItems';

/** Returns the items due soon while notifications cannot report them, and otherwise none. */
export function useDueSoonFallback(now: Timestamp): readonly DueItem[] {
  const { reminderSync } = useRuntime();
  const isBlocked = useSyncExternalStore(reminderSync.subscribe, reminderSync.isBlocked);
  const workspace = useWorkspace((current) => (isBlocked ? current : null));
  return useMemo(() => (workspace ? listDueSoon(workspace, now) : []), [workspace, now]);
}
