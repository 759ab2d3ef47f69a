import type { SampleGig } from './sampleGig';

/** Completed gigs in which the user accepted an incoming pitch. */
export const COMPLETED_HIRES: readonly SampleGig[] = [
  {
    day: -130,
    fields: {
      title: 'Gift wrap pattern',
      category: 'design',
      budgetMin: '250',
      budgetMax: '400',
      durationValue: 2,
      tags: ['illustration', 'packaging', 'print'],
      brief: 'A repeating botanical pattern in two colours for wrapping paper and tissue.',
    },
    pitches: [
      {
        day: -128,
        fields: {
          applicantName: 'Maya Okafor',
          price: '320',
          days: 12,
          message: 'Two sketches to choose from, then the finished repeat as a vector file.',
        },
      },
    ],
    agreement: {
      day: -126,
      deadlineDay: -114,
      completedDay: -115,
      fields: {
        counterparty: 'Maya Okafor',
        scope: 'One two-colour repeating pattern, delivered as a vector file.',
        amount: '320',
        paymentTerms: 'on_completion',
        paymentMethodNote: 'PayPal',
      },
    },
  },
  {
    day: -85,
    fields: {
      title: 'Window posters for the makers’ market',
      category: 'design',
      budgetMin: '200',
      budgetMax: '200',
      tags: ['poster', 'print'],
      brief: 'Three posters that can be read from across the street.',
    },
    pitches: [
      {
        day: -84,
        fields: {
          applicantName: 'Paper Kite',
          price: '200',
          days: 5,
          message: 'Three bold posters, with square versions for social media.',
        },
      },
    ],
    agreement: {
      day: -83,
      deadlineDay: -78,
      completedDay: -78,
      fields: {
        counterparty: 'Paper Kite',
        scope: 'Three print-ready posters and a square version of each.',
        amount: '200',
        paymentTerms: 'on_completion',
        paymentMethodNote: 'Cash',
      },
    },
  },
  {
    day: -62,
    fields: {
      title: 'Shop shelving',
      category: 'trades',
      budgetMin: '1500',
      budgetMax: '2200',
      durationUnit: 'months',
      location: 'Portland',
      isRemote: false,
      tags: ['joinery', 'oak'],
      brief: 'Floor-to-ceiling oak shelves along the back wall, strong enough for stoneware.',
    },
    pitches: [
      {
        day: -60,
        fields: {
          applicantName: 'Oak Lane Joinery',
          price: '1800',
          days: 30,
          message: 'Built in our workshop and fitted on a Sunday, so the shop stays open.',
          contactNote: '+1 202 555 0168',
        },
      },
    ],
    agreement: {
      day: -57,
      deadlineDay: -27,
      completedDay: -27,
      fields: {
        counterparty: 'Oak Lane Joinery',
        scope: 'Five bays of oiled oak shelving, built, delivered and fitted.',
        amount: '1800',
        paymentTerms: 'milestones',
        paymentMethodNote: 'Bank transfer',
      },
      milestones: [
        { title: 'Drawings and timber', amount: '600', dueDay: -50, doneDay: -51 },
        { title: 'Workshop build', amount: '700', dueDay: -35, doneDay: -34 },
        { title: 'Fitting', amount: '500', dueDay: -27, doneDay: -28 },
      ],
      messages: [
        { day: -28, direction: 'sent', body: 'They look wonderful. The last payment is sent.' },
      ],
    },
  },
];
