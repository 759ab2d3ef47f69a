import { useState } from 'react';
import type { Runtime } from '../../context/runtime';
import { useDispatch, useWorkspace } from '../../context/WorkspaceContext';
import { getAgreementMilestones } from '../../rules/queries';
import type { Id, Milestone } from '../../rules/records';

interface MilestoneSnapshot {
  milestones: readonly Milestone[];
  /** `milestones` keeps its current value from this call on, unless the rule fails. */
  dispatch: Runtime['dispatch'];
}

/**
 * For a form that adds milestones and then closes. The store publishes a save before the form
 * unmounts, so the form would count each new milestone twice: as saved and as input.
 */
export function useMilestoneSnapshot(agreementId: Id): MilestoneSnapshot {
  const dispatch = useDispatch();
  const milestones = useWorkspace((workspace) => getAgreementMilestones(workspace, agreementId));
  const [snapshot, setSnapshot] = useState<readonly Milestone[]>();

  return {
    milestones: snapshot ?? milestones,
    dispatch: async (rule, input) => {
      setSnapshot(milestones);
      const result = await dispatch(rule, input);
      if (!result.ok) setSnapshot(undefined);
      return result;
    },
  };
}
