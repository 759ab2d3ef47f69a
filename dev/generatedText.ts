import type { GigCategory, GigFields } from '../src/rules/records';
import type { Random } from './random';

function splitList(list: string): string[] {
  return list.split(/,\s+/);
}

const VOCABULARIES: Record<GigCategory, { tasks: string[]; tags: string[] }> = {
  design: {
    tasks: splitList(`logo design, menu boards, packaging artwork, brand guidelines, a UI kit,
      loyalty cards, an icon set, a pitch deck, window signage, a book cover, poster illustration`),
    tags: splitList(`logo, branding, print, UI/UX, Figma, Illustrator, typography, packaging,
      graphic design, InDesign, wireframes, Photoshop`),
  },
  development: {
    tasks: splitList(`a WordPress site, a Node.js API, an e-commerce checkout, an ASP.NET upgrade,
      a booking system, a C++ driver, a mobile app, a database migration, a sales dashboard`),
    tags: splitList(`WordPress, Node.js, React Native, PostgreSQL, C#, C++, .NET, Python,
      ecommerce, TypeScript, Shopify, web development`),
  },
  writing: {
    tasks: splitList(`blog articles, product descriptions, a grant application, proofreading,
      a press release, Spanish translation, an owner’s manual, case studies, website copy`),
    tags: splitList(`copywriting, editing, translation, SEO, blog, technical writing, research,
      ghostwriting, résumé`),
  },
  marketing: {
    tasks: splitList(`an email campaign, a social media plan, an SEO audit, search adverts,
      a launch strategy, a customer survey, influencer outreach, a monthly newsletter`),
    tags: splitList(`SEO, social media, newsletter, analytics, Instagram, advertising, strategy,
      lead generation, branding`),
  },
  media: {
    tasks: splitList(`catalogue photos, video editing, a podcast intro, drone footage, subtitles,
      a voice-over, an explainer animation, staff portraits, audio mastering`),
    tags: splitList(`photography, retouching, video, animation, audio, Premiere, colour grading,
      3D, YouTube`),
  },
  admin: {
    tasks: splitList(`data entry, monthly bookkeeping, inbox management, a stock spreadsheet,
      interview transcripts, travel planning, payroll set-up, customer support`),
    tags: splitList(`Excel, bookkeeping, data entry, invoicing, scheduling, CRM, transcription,
      virtual assistant`),
  },
  trades: {
    tasks: splitList(`oak shelving, interior painting, network cabling, a roof repair, floor tiling,
      garden landscaping, a kitchen refit, outdoor lighting, a boiler service`),
    tags: splitList(`carpentry, plumbing, electrical, painting, tiling, on site, renovation,
      maintenance`),
  },
  other: {
    tasks: splitList(`event catering, maths tutoring, a contract review, a safety workshop,
      furniture delivery, a market stall, recipe testing, live music`),
    tags: splitList('events, tutoring, legal, consulting, training, logistics, weekend, urgent'),
  },
};

const BUSINESSES = splitList(`corner café, bakery, dental clinic, yoga studio, bookshop, law firm,
  kayak club, vineyard, charity, hostel, florist, brewery, museum, language school, pet salon,
  farm shop, theatre, bicycle workshop, design agency, pharmacy, food truck, climbing gym`);
const LOCATIONS = splitList(`Portland, Łódź, São Paulo, Zürich, Leeds, Nairobi, Montréal, Pune,
  Auckland, Malmö, Austin, Lisbon, Cape Town, Osaka`);
const FIRST_NAMES = splitList(`Amara, Søren, Mateo, Priya, Chloé, Kenji, Noor, Oliver, Zofia, Tomás,
  Ingrid, Wei, Fatima, Declan, Yusuf, Hana, Björn, Lucía, Grace, Ravi`);
const COMPANY_SUFFIXES = splitList('Studio, Works, & Sons, Labs, Collective, Trading, Partners');
const SYLLABLES = splitList(`al, bar, cor, den, el, fen, gar, hol, is, jun, kel, lor, mar, nor, os,
  pel, quin, ros, sal, tor, ul, ven, wick, yar, zan, bri, cas, dor, mon, ley`);
const REQUEST_OPENINGS = splitList(`We need, We are looking for help with, Please quote for,
  Our team would like, The job covers, I want to commission, This project includes`);
const REQUIREMENT_OPENINGS = splitList(`Please include, We will provide, It is important to have,
  Tell us how you would handle, The price should cover, Experience is required with,
  Before starting we should agree on, Our previous supplier struggled with, You can expect`);
const REQUIREMENTS =
  splitList(`two rounds of changes, editable source files, a weekly progress call,
  examples of similar work, a realistic schedule, clear documentation, an itemised estimate,
  feedback from regular customers, accessibility checks, a short handover session, seasonal offers,
  reference material, insurance and permits, our existing colours, a backup of everything,
  evening availability, measurable results, quality control, a confidentiality agreement,
  versions in French and German, delivery before the opening, support after launch,
  a friendly tone, competitor comparisons, licences for commercial use, a small trial task`);
const MESSAGES = splitList(`I can start on Monday., Happy to share my portfolio.,
  The price includes revisions., Could we talk tomorrow?, Sent the latest draft., That works for me.`);

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Synthetic proper nouns give the vocabulary the long tail of rare words that real text has. */
function generateProperNoun(random: Random): string {
  const syllables = Array.from({ length: random.getInteger(2, 3) }, () =>
    random.pickItem(SYLLABLES),
  );
  return capitalizeText(syllables.join(''));
}

function generateRequirement(random: Random): string {
  return `${random.pickItem(REQUIREMENT_OPENINGS)} ${random.pickItem(REQUIREMENTS)}.`;
}

export function generateName(random: Random): string {
  return random.getBoolean(0.6)
    ? `${random.pickItem(FIRST_NAMES)} ${generateProperNoun(random)}`
    : `${generateProperNoun(random)} ${random.pickItem(COMPANY_SUFFIXES)}`;
}

export function generateMessageText(random: Random): string {
  return random.pickItem(MESSAGES);
}

export function generateGigText(
  random: Random,
  category: GigCategory,
): Pick<GigFields, 'title' | 'client' | 'location' | 'tags' | 'brief'> {
  const { tasks, tags } = VOCABULARIES[category];
  const task = random.pickItem(tasks);
  const business = random.pickItem(BUSINESSES);
  const requirementCount = random.getBoolean(0.05)
    ? random.getInteger(15, 40)
    : random.getInteger(0, 8);
  const sentences = [
    `${generateProperNoun(random)} is a ${business} near ${generateProperNoun(random)}.`,
    `${random.pickItem(REQUEST_OPENINGS)} ${task}, and later perhaps ${random.pickItem(tasks)}.`,
    ...Array.from({ length: requirementCount }, () => generateRequirement(random)),
  ];
  return {
    title: capitalizeText(`${task} for a ${business}`),
    client: random.getBoolean(0.4) ? generateName(random) : '',
    location: random.getBoolean(0.3) ? random.pickItem(LOCATIONS) : '',
    tags: [
      ...new Set(Array.from({ length: random.getInteger(1, 5) }, () => random.pickItem(tags))),
    ],
    brief: sentences.join(' '),
  };
}
