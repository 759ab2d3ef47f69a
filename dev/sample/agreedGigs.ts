import type { SampleGig } from './sampleGig';

export const AGREED_GIGS: readonly SampleGig[] = [
  {
    day: -21,
    fields: {
      title: 'Grant report edit',
      category: 'writing',
      budgetMin: '500',
      budgetMax: '700',
      durationValue: 2,
      tags: ['editing', 'proofreading'],
      brief:
        'Our 30-page report on the shopfront grant needs a clearer structure and a final proofread.',
    },
    pitches: [
      {
        day: -19,
        fields: {
          applicantName: 'Quill & Co',
          price: '600',
          days: 14,
          message: 'A structural edit with tracked changes, then a proofread of the final layout.',
          contactNote: 'desk@quill.example',
        },
      },
    ],
    agreement: {
      day: -16,
      deadlineDay: -2,
      fields: {
        counterparty: 'Quill & Co',
        scope: 'A structural edit of the 30-page report with tracked changes, then one proofread.',
        amount: '600',
        paymentTerms: 'on_completion',
        paymentMethodNote: 'PayPal',
      },
      milestones: [
        { title: 'Structural edit', amount: '400', dueDay: -9, doneDay: -8 },
        { title: 'Proofread', amount: '200', dueDay: -2 },
      ],
      messages: [
        {
          day: -8,
          direction: 'received',
          body: 'The edit is with you. Section 3 still needs last year’s figures.',
        },
        { day: -5, direction: 'sent', body: 'Figures added. It’s ready for the proofread.' },
        {
          day: -1,
          direction: 'received',
          body: 'Sorry for the delay. You’ll have it in two days.',
        },
      ],
    },
  },
  {
    day: -14,
    fields: {
      title: 'Spring catalogue photos',
      category: 'media',
      budgetMin: '900',
      budgetMax: '1200',
      durationValue: 2,
      durationUnit: 'days',
      location: 'Portland',
      isRemote: false,
      tags: ['photography', 'retouching'],
      brief: 'Sixty products on a plain background and eight styled scenes, shot in the shop.',
    },
    pitches: [
      {
        day: -12,
        shortlisted: true,
        fields: {
          applicantName: 'North Light',
          price: '1100',
          days: 21,
          message: 'Two days on site with our own lights. Retouching is included.',
          contactNote: 'book@northlight.example',
        },
      },
      {
        day: -11,
        fields: {
          applicantName: 'Tomás Reyes',
          price: '1350',
          days: 14,
          message: 'I work with a stylist, and can deliver in two weeks.',
        },
      },
    ],
    agreement: {
      day: -8,
      deadlineDay: 13,
      fields: {
        counterparty: 'North Light',
        scope: 'Sixty product photos and eight styled scenes, retouched for print and the web.',
        amount: '1050',
        paymentTerms: 'milestones',
        paymentMethodNote: 'Bank transfer',
      },
      milestones: [
        { title: 'Shot list', amount: '150', dueDay: -4, doneDay: -4 },
        { title: 'Two-day shoot', amount: '550', dueDay: 5 },
        { title: 'Retouched files', amount: '350', dueDay: 13 },
      ],
      messages: [
        { day: -4, direction: 'sent', body: 'Shot list approved, and $150 is on its way.' },
      ],
    },
  },
];
