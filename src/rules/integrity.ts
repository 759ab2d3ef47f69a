import { validateMilestoneCount } from './agreements/agreementValidation';
import { compareAmounts, sumAmounts } from './amounts';
import { collectIds } from './collections';
import { validateAmount } from './money';
import { isOpenForPitches } from './pitches/replyStatus';
import { getAgreementMilestones, getGigAgreements, getGigPitches } from './queries';
import type { Gig, Id } from './records';
import { quoteText } from './text';
import type { RecordCollections } from './workspace';

function findDuplicateIdError(records: RecordCollections): string | undefined {
  const collectionsByLabel = {
    gigs: records.gigs,
    pitches: records.pitches,
    agreements: records.agreements,
    milestones: records.milestones,
    messages: records.messages,
    'payment links': records.paymentLinks,
    'saved searches': records.savedSearches,
  };
  for (const [label, items] of Object.entries(collectionsByLabel)) {
    if (collectIds(items).size < items.length) return `Two ${label} have the same id.`;
  }
  return undefined;
}

function findOrphanError(records: RecordCollections): string | undefined {
  const gigIds = collectIds(records.gigs);
  const agreementIds = collectIds(records.agreements);
  const hasGig = (record: { gigId: Id }): boolean => gigIds.has(record.gigId);
  const hasAgreement = (record: { agreementId: Id }): boolean =>
    agreementIds.has(record.agreementId);

  if (!records.pitches.every(hasGig)) return 'A pitch has no gig.';
  if (!records.agreements.every(hasGig)) return 'An agreement has no gig.';
  if (!records.coachDismissals.every(hasGig)) return 'A dismissed tip has no gig.';
  if (!records.milestones.every(hasAgreement)) return 'A milestone has no agreement.';
  if (!records.messages.every(hasAgreement)) return 'A message has no agreement.';
  return undefined;
}

// Each `find…Violation` function returns the remainder of a sentence that starts with the gig title.

function findPitchViolation(records: RecordCollections, gig: Gig): string | undefined {
  const pitches = getGigPitches(records, gig.id);
  if (pitches.some(({ price }) => validateAmount(price, gig.currency))) {
    return `has a pitch whose price is not a valid ${gig.currency} amount`;
  }
  const acceptedCount = pitches.filter(({ status }) => status === 'accepted').length;
  if (acceptedCount === 0) return undefined;
  if (acceptedCount > 1) return 'has more than one accepted pitch';
  if (isOpenForPitches(gig)) return 'has an accepted pitch but is not Agreed';
  if (pitches.some(({ status }) => status === 'pending')) {
    return 'has a pending pitch beside the accepted one';
  }
  return undefined;
}

function findAgreementViolation(records: RecordCollections, gig: Gig): string | undefined {
  const agreements = getGigAgreements(records, gig.id);
  const [agreement, ...otherAgreements] = agreements.filter(
    ({ status }) => status === 'in_progress',
  );
  if (!agreement) {
    return gig.status === 'agreed' ? 'is Agreed but has no agreement in progress' : undefined;
  }
  if (gig.status !== 'agreed') return 'has an agreement in progress but is not Agreed';
  if (otherAgreements.length > 0) return 'has more than one agreement in progress';
  const acceptedPitch = getGigPitches(records, gig.id).find(({ status }) => status === 'accepted');
  if (acceptedPitch?.id !== agreement.pitchId) return 'has an agreement without its accepted pitch';
  return undefined;
}

function findMilestoneViolation(records: RecordCollections, gig: Gig): string | undefined {
  for (const agreement of getGigAgreements(records, gig.id)) {
    const amounts = getAgreementMilestones(records, agreement.id).map(({ amount }) => amount);
    if (validateMilestoneCount(amounts.length, agreement.paymentTerms)) {
      return 'is paid on milestones but has no milestone';
    }
    if (compareAmounts(sumAmounts(amounts), agreement.amount) > 0) {
      return 'has milestones that add up to more than the agreed amount';
    }
  }
  return undefined;
}

function findGigError(records: RecordCollections): string | undefined {
  for (const gig of records.gigs) {
    const violation =
      findAgreementViolation(records, gig) ??
      findPitchViolation(records, gig) ??
      findMilestoneViolation(records, gig);
    if (violation) return `The gig ${quoteText(gig.title)} ${violation}.`;
  }
  return undefined;
}

/**
 * Returns the first violated cross-record invariant as a user-facing sentence. Every amount in
 * `records` must already be a decimal string.
 */
export function findIntegrityError(records: RecordCollections): string | undefined {
  return findDuplicateIdError(records) ?? findOrphanError(records) ?? findGigError(records);
}
