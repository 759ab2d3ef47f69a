import { OWN_PITCH_FIELDS } from './profile';
import type { SampleGig } from './sampleGig';

export const ACTIVE_GIGS: readonly SampleGig[] = [
  {
    day: -9,
    fields: {
      title: 'Product descriptions for 40 ceramics',
      category: 'writing',
      budgetMin: '100',
      budgetMax: '450',
      durationValue: 10,
      durationUnit: 'days',
      tags: ['copywriting', 'e-commerce', 'SEO'],
      brief:
        'Forty handmade mugs, bowls and vases need a description of about 80 words each for the online shop. We supply photos, sizes and the makers’ notes. Warm, plain tone, with one round of changes.',
    },
  },
  {
    day: -7,
    fields: {
      title: 'WordPress site for a bike workshop',
      client: 'Radhaus Müller',
      category: 'development',
      budgetMin: '1200',
      budgetMax: '1800',
      currency: 'EUR',
      durationValue: 4,
      tags: ['WordPress', 'bilingual'],
      brief:
        'Six pages in German and English, with a price list that the staff can edit and a form for booking a repair. Text and photos are ready. The old addresses must redirect to the new pages.',
    },
    pitches: [
      {
        day: -6,
        fields: {
          ...OWN_PITCH_FIELDS,
          price: '1650',
          days: 25,
          message:
            'A light theme in both languages, with the repair form, redirects and an hour of training.',
          contactNote: 'werkstatt@radhaus.example',
        },
      },
    ],
  },
  {
    day: -5,
    fields: {
      title: 'Move the booking site to Node.js',
      client: 'Harbour Kayaks',
      category: 'development',
      budgetMin: '2500',
      budgetMax: '2500',
      durationUnit: 'months',
      tags: ['Node.js', 'PostgreSQL', 'migration', 'API'],
      brief:
        'The booking site runs on an old ASP.NET server that is being retired. Rebuild the calendar and booking API on Node.js, move five years of bookings to PostgreSQL and keep the current look.',
    },
    pitches: [
      {
        day: -1,
        fields: {
          ...OWN_PITCH_FIELDS,
          price: '2400',
          days: 28,
          message:
            'I would move the data first, then run both sites side by side for a week before we switch.',
          contactNote: 'Dana, dana@harbourkayaks.example',
        },
      },
    ],
  },
  {
    day: -4,
    fields: {
      title: 'Logo and menu boards for a corner café',
      category: 'design',
      budgetMin: '400',
      budgetMax: '700',
      durationValue: 3,
      tags: ['logo', 'branding', 'print'],
      brief: 'We open in March and need a logo and two menu boards.',
    },
    pitches: [
      {
        day: -4,
        fields: {
          applicantName: 'Søren Lind',
          price: '380',
          days: 7,
          message: 'One logo direction and both boards as print files. I can start tomorrow.',
          contactNote: '+1 202 555 0117',
        },
      },
      {
        day: -3,
        shortlisted: true,
        fields: {
          applicantName: 'Fern Studio',
          price: '450',
          days: 14,
          message:
            'Three concepts, two rounds of changes, print-ready files. We ask for a $100 deposit.',
          contactNote: 'hello@fern.example',
          privateNote: 'Did the bakery on Alder Street. Lovely lettering.',
        },
      },
      {
        day: -1,
        fields: {
          applicantName: 'Maya Okafor',
          price: '520',
          days: 18,
          message: 'A hand-drawn logo, plus board templates that you can update yourselves.',
          contactNote: 'maya@okafor.example',
        },
      },
      {
        day: -1,
        fields: {
          applicantName: 'Paper Kite',
          price: '650',
          days: 21,
          message: 'Logo, boards and a short brand guide with colours and type.',
          contactNote: 'studio@paperkite.example',
        },
      },
      {
        day: 0,
        fields: {
          applicantName: 'Inkwell Signs',
          price: '880',
          days: 10,
          message: 'Painted boards, fitted on site',
          contactNote: '+1 202 555 0143',
        },
      },
    ],
  },
];
