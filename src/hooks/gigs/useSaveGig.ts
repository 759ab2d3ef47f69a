import { useDialogs } from '../../components/dialogs/DialogContext';
import { useDispatch, useWorkspace } from '../../context/WorkspaceContext';
import { createGig, updateGig } from '../../rules/gigs/gigRules';
import { formatCount } from '../../rules/englishText';
import { getGigPitches } from '../../rules/queries';
import type { Gig, GigFields, Id } from '../../rules/records';
import type { DispatchResult } from '../../storage/workspaceStore';

/** Resolves to the gig's id, or to undefined when the user cancels a currency change. */
type SaveGig = (fields: GigFields) => Promise<DispatchResult<Id> | undefined>;

/** Returns a function that updates `gig`, or creates a draft when `gig` is undefined. */
export function useSaveGig(gig: Gig | undefined): SaveGig {
  const dispatch = useDispatch();
  const { requestConfirmation } = useDialogs();
  const pitchCount = useWorkspace((workspace) =>
    gig ? getGigPitches(workspace, gig.id).length : 0,
  );

  return async (fields) => {
    if (!gig) return dispatch(createGig, fields);

    if (fields.currency !== gig.currency && pitchCount > 0) {
      const isConfirmed = await requestConfirmation({
        title: `Change the currency to ${fields.currency}?`,
        message: `Nothing is converted: ${formatCount(pitchCount, 'pitch', 'pitches')} will show the same figures in ${fields.currency} instead of ${gig.currency}.`,
        confirmLabel: 'Change currency',
      });
      if (!isConfirmed) return undefined;
    }
    const result = await dispatch(updateGig, { gigId: gig.id, fields });
    return result.ok ? { ...result, value: gig.id } : result;
  };
}
