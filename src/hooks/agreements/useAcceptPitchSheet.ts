import { useCallback, useState } from 'react';
import { useRuntime, useWorkspace } from '../../context/WorkspaceContext';
import { findById } from '../../rules/collections';
import { canActivateGig } from '../../rules/plan';
import type { Id, Pitch } from '../../rules/records';
import { useOpenPremium } from '../useOpenPremium';

interface AcceptPitchSheetState {
  /** Undefined while the sheet is closed, and when its pitch no longer exists. */
  selectedPitch: Pitch | undefined;
  /** Opens Premium instead when the gig is a draft that the plan cannot activate. */
  openSheet: (pitchId: Id) => void;
  closeSheet: () => void;
}

/** The returned functions are stable across renders. */
export function useAcceptPitchSheet(): AcceptPitchSheetState {
  const { store, services } = useRuntime();
  const openPremium = useOpenPremium();
  const [selectedPitchId, setSelectedPitchId] = useState<Id>();
  const selectedPitch = useWorkspace(({ pitches }) => findById(pitches, selectedPitchId));

  const openSheet = useCallback(
    (pitchId: Id) => {
      const workspace = store.getState();
      const gig = findById(workspace.gigs, findById(workspace.pitches, pitchId)?.gigId);
      const isOverLimit =
        gig?.status === 'draft' && !canActivateGig(workspace, services.clock.getNow());
      if (isOverLimit) openPremium();
      else setSelectedPitchId(pitchId);
    },
    [store, services, openPremium],
  );
  const closeSheet = useCallback(() => setSelectedPitchId(undefined), []);

  return { selectedPitch, openSheet, closeSheet };
}
