import { collectIds } from './collections';
import type { Gig } from './records';
import type { RecordCollections } from './workspace';

type GigCollections = Omit<RecordCollections, 'paymentLinks' | 'savedSearches'>;

/** Returns `gigs` and every record of `records` that belongs to one of them. */
export function selectGigs(records: GigCollections, gigs: readonly Gig[]): GigCollections {
  const gigIds = collectIds(gigs);
  const agreements = records.agreements.filter(({ gigId }) => gigIds.has(gigId));
  const agreementIds = collectIds(agreements);
  return {
    gigs,
    pitches: records.pitches.filter(({ gigId }) => gigIds.has(gigId)),
    agreements,
    milestones: records.milestones.filter(({ agreementId }) => agreementIds.has(agreementId)),
    messages: records.messages.filter(({ agreementId }) => agreementIds.has(agreementId)),
    coachDismissals: records.coachDismissals.filter(({ gigId }) => gigIds.has(gigId)),
  };
}
