import { OWN_PITCH_FIELDS } from './profile';
import type { SampleGig } from './sampleGig';

/** Completed gigs in which a client accepted the user's own pitch. */
export const COMPLETED_JOBS: readonly SampleGig[] = [
  {
    day: -105,
    fields: {
      title: 'Accessible event calendar',
      client: 'Alder Street Library',
      category: 'development',
      budgetMin: '1200',
      budgetMax: '1600',
      durationValue: 3,
      tags: ['WordPress', 'accessibility'],
      brief: 'Visitors must be able to find and book events with a keyboard or a screen reader.',
    },
    pitches: [
      {
        day: -104,
        fields: {
          ...OWN_PITCH_FIELDS,
          price: '1400',
          days: 20,
          message:
            'I would replace the grid with a list that can be filtered, and simplify the booking form.',
        },
      },
    ],
    agreement: {
      day: -100,
      deadlineDay: -80,
      completedDay: -81,
      fields: {
        counterparty: 'Alder Street Library',
        scope: 'An event list and booking form that work with a keyboard and a screen reader.',
        amount: '1400',
        paymentTerms: 'upfront_pct',
        upfrontPct: 30,
        paymentMethodNote: 'Bank transfer',
      },
    },
  },
  {
    day: -70,
    fields: {
      title: 'UI kit for a tide times app',
      client: 'Harbour Kayaks',
      category: 'design',
      budgetMin: '700',
      budgetMax: '1000',
      durationValue: 2,
      tags: ['UI/UX', 'mobile'],
      brief: 'Buttons, charts and warnings that stay readable in bright sun.',
    },
    pitches: [
      {
        day: -69,
        fields: {
          ...OWN_PITCH_FIELDS,
          price: '850',
          days: 14,
          message: 'Twenty high-contrast components and three example screens.',
        },
      },
    ],
    agreement: {
      day: -66,
      deadlineDay: -52,
      completedDay: -52,
      fields: {
        counterparty: 'Harbour Kayaks',
        scope: 'Twenty components and three example screens, with one round of changes.',
        amount: '850',
        paymentTerms: 'upfront_pct',
        upfrontPct: 50,
        paymentMethodNote: 'Bank transfer',
      },
    },
  },
];
