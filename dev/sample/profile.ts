import type { PaymentLinkFields, ProfileFields, SavedSearchFields } from '../../src/rules/records';
import { EMPTY_FILTERS } from '../../src/search/filters';

export const SAMPLE_PROFILE: ProfileFields = {
  displayName: 'Robin Vale',
  bio: 'I build websites for small businesses, and co-own a homeware shop that is opening a café next door.',
  skills: ['Node.js', 'WordPress', 'Accessibility', 'Copywriting'],
  currency: 'USD',
};

export const OWN_PITCH_FIELDS = {
  direction: 'mine',
  applicantName: SAMPLE_PROFILE.displayName,
} as const;

export const SAMPLE_PAYMENT_LINK: PaymentLinkFields = {
  label: 'Business account',
  url: 'https://pay.example/robin-vale',
  kind: 'bank',
};

export const SAMPLE_SEARCH: SavedSearchFields = {
  name: 'Open design work',
  query: '',
  filters: { ...EMPTY_FILTERS, statuses: ['draft', 'active'], categories: ['design'] },
  order: 'recent_activity',
};
