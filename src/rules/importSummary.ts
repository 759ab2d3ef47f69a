import type { ImportPlan } from './importRecords';
import { formatRecordCounts } from './recordCounts';

/** Returns the text of the import confirmation. */
export function describeImportPlan({ added, skipped, replacesProfile }: ImportPlan): string {
  const addedCounts = formatRecordCounts(added);
  // The records of a skipped gig are not counted: some of them may be missing from the device.
  const { gigs, paymentLinks, savedSearches } = skipped;
  const skippedCounts = formatRecordCounts({ gigs, paymentLinks, savedSearches });
  const sentences = [
    addedCounts && `This adds ${addedCounts}.`,
    skippedCounts && `It skips ${skippedCounts} that you already have.`,
    replacesProfile
      ? 'Your profile is replaced by the one in the file.'
      : 'Nothing on this device is replaced.',
  ];
  return sentences.filter(Boolean).join(' ');
}
