import { formatCount, formatList } from './englishText';

/** The collections that users see, in display order. */
const COLLECTION_NOUNS = [
  { name: 'gigs', singular: 'gig', plural: 'gigs' },
  { name: 'pitches', singular: 'pitch', plural: 'pitches' },
  { name: 'agreements', singular: 'agreement', plural: 'agreements' },
  { name: 'milestones', singular: 'milestone', plural: 'milestones' },
  { name: 'messages', singular: 'message', plural: 'messages' },
  { name: 'paymentLinks', singular: 'payment link', plural: 'payment links' },
  { name: 'savedSearches', singular: 'saved search', plural: 'saved searches' },
] as const;

type VisibleCollectionName = (typeof COLLECTION_NOUNS)[number]['name'];

/** Returns the non-zero `counts`, such as `1 gig, 2 pitches and 1 agreement`, or ''. */
export function formatRecordCounts(counts: Partial<Record<VisibleCollectionName, number>>): string {
  const phrases = COLLECTION_NOUNS.flatMap(({ name, singular, plural }) => {
    const count = counts[name];
    return count ? [formatCount(count, singular, plural)] : [];
  });
  return formatList(phrases);
}
