import type { SampleGig } from './sampleGig';

export const DRAFT_GIGS: readonly SampleGig[] = [
  {
    day: -12,
    isDraft: true,
    fields: {
      title: 'Monthly newsletter',
      category: 'writing',
      budgetMin: '150',
      budgetMax: '250',
      durationValue: 6,
      durationUnit: 'hours',
      tags: ['email', 'copywriting'],
      brief: 'One story about a maker and three new products, in about 500 words.',
    },
  },
  {
    day: -8,
    isDraft: true,
    fields: {
      title: 'Stock sync between the till and the online shop',
      category: 'development',
      budgetMin: '600',
      budgetMax: '900',
      durationValue: 2,
      tags: ['C#', 'API', 'e-commerce'],
      brief: 'We keep selling the last item twice. Stock counts should match within a minute.',
    },
  },
  {
    day: -2,
    isDraft: true,
    fields: {
      title: 'Loyalty cards',
      category: 'design',
      tags: ['print'],
      brief:
        'Wallet-sized cards with room for ten stamps on the back, with the café’s new logo in one colour on the front. Uncoated card, so that the ink dries.',
    },
  },
];
