import { useCallback } from 'react';
import { useRuntime } from '../../context/WorkspaceContext';
import { findCurrentAgreement } from '../../rules/pitches/pitchAgreement';
import type { Id } from '../../rules/records';
import { useWorkspaceNavigation } from '../useWorkspaceNavigation';

/** Returns a stable function that opens the agreement of a gig with an accepted pitch. */
export function useOpenGigAgreement(): (gigId: Id) => void {
  const { store } = useRuntime();
  const navigation = useWorkspaceNavigation();
  return useCallback(
    (gigId) => {
      const agreement = findCurrentAgreement(store.getState(), gigId);
      if (agreement) navigation.navigate('AgreementDetail', { agreementId: agreement.id });
    },
    [store, navigation],
  );
}
