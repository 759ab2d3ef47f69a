import type { SampleGig } from './sampleGig';

/** Archiving cancels its agreement. */
export const ARCHIVED_GIG: SampleGig = {
  day: -160,
  archivedDay: -150,
  fields: {
    title: 'Logo for a pop-up café cart',
    category: 'design',
    budgetMin: '150',
    budgetMax: '300',
    tags: ['logo', 'signage'],
    brief: 'A simple mark for the side of a coffee cart at the weekend market.',
  },
  pitches: [
    {
      day: -158,
      fields: {
        applicantName: 'Inkwell Signs',
        price: '280',
        days: 10,
        message: 'Designed and painted straight onto the cart.',
      },
    },
  ],
  agreement: {
    day: -155,
    deadlineDay: -145,
    fields: {
      counterparty: 'Inkwell Signs',
      scope: 'One logo, painted on both sides of the cart.',
      amount: '280',
      paymentTerms: 'on_completion',
      paymentMethodNote: 'Cash',
    },
    messages: [
      {
        day: -151,
        direction: 'sent',
        body: 'We didn’t get the market permit, so we have to call this off. Sorry!',
      },
    ],
  },
};
