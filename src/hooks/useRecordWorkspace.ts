import { useState } from 'react';
import { useWorkspace } from '../context/WorkspaceContext';
import type { Id } from '../rules/records';
import type { Workspace } from '../rules/workspace';

interface RecordWorkspace {
  workspace: Workspace;
  /** Call before deleting the record. */
  retainWorkspace: () => void;
}

/**
 * Returns the workspace for a screen that can delete its own record. Once the record is deleted, it
 * returns the retained snapshot, so the screen keeps its content during the closing transition.
 */
export function useRecordWorkspace(
  collectionName: 'gigs' | 'pitches',
  recordId: Id,
): RecordWorkspace {
  const currentWorkspace = useWorkspace((workspace) => workspace);
  const [retainedWorkspace, setRetainedWorkspace] = useState<Workspace>();
  const isDeleted =
    retainedWorkspace !== undefined &&
    !currentWorkspace[collectionName].some(({ id }) => id === recordId);
  return {
    workspace: isDeleted ? retainedWorkspace : currentWorkspace,
    retainWorkspace: () => setRetainedWorkspace(currentWorkspace),
  };
}
