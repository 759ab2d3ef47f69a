import { splitAmount } from '../src/rules/amounts';
import {
  DURATION_UNITS,
  GIG_CATEGORIES,
  MESSAGE_DIRECTIONS,
  PAYMENT_TERMS,
  type Agreement,
  type CalendarDate,
  type Gig,
  type GigStatus,
  type Message,
  type Milestone,
  type Pitch,
  type PitchStatus,
  type Timestamp,
} from '../src/rules/records';
import { EMPTY_WORKSPACE, type Workspace } from '../src/rules/workspace';
import { generateGigText, generateMessageText, generateName } from './generatedText';
import { createRandom, type Random } from './random';

const SEED = 1;
const DISPLAY_NAME = 'Robin Vale';
const DAY_MS = 24 * 60 * 60 * 1000;
const HISTORY_DAYS = 90;
/** Every record of a gig is dated at most this many days after the gig. */
const GIG_LIFETIME_DAYS = 1;
// Repeated items weight the distribution.
const STATUSES: readonly GigStatus[] = [
  ...Array<GigStatus>(5).fill('active'),
  'draft',
  'draft',
  'agreed',
  'completed',
  'archived',
];
const CURRENCIES = ['USD', 'USD', 'USD', 'EUR', 'GBP', 'JPY'];

function offsetTimestamp(time: Timestamp, dayCount: number): Timestamp {
  return new Date(Date.parse(time) + dayCount * DAY_MS).toISOString();
}

function offsetDate(time: Timestamp, dayCount: number): CalendarDate {
  return offsetTimestamp(time, dayCount).slice(0, 10);
}

function generateGig(random: Random, index: number, createdAt: Timestamp): Gig {
  const category = random.pickItem(GIG_CATEGORIES);
  const status = random.pickItem(STATUSES);
  const text = generateGigText(random, category);
  const budget = random.getBoolean(0.8) ? random.getInteger(1, 60) * 50 : null;
  return {
    id: `gig-${index}`,
    ...text,
    category,
    budgetMin: budget === null ? null : String(budget),
    budgetMax: budget === null ? null : String(budget * random.getInteger(1, 3)),
    currency: random.pickItem(CURRENCIES),
    durationValue: random.getInteger(1, 12),
    durationUnit: random.pickItem(DURATION_UNITS),
    isRemote: text.location === '',
    status,
    createdAt,
    updatedAt: offsetTimestamp(createdAt, GIG_LIFETIME_DAYS),
    publishedAt: status === 'draft' ? null : createdAt,
  };
}

function generatePitchStatus(random: Random, gig: Gig, index: number): PitchStatus {
  if (gig.status === 'agreed' || gig.status === 'completed')
    return index === 0 ? 'accepted' : 'declined';
  return random.getBoolean(0.6) ? 'pending' : 'declined';
}

/** Returns three pitches on average. */
function generatePitches(random: Random, gig: Gig): Pitch[] {
  const isMine = gig.client !== '' && random.getBoolean(0.4);
  const incomingCount = gig.status === 'draft' ? random.getInteger(0, 2) : random.getInteger(1, 7);
  return Array.from({ length: isMine ? 1 : incomingCount }, (_, index) => {
    const createdAt = offsetTimestamp(gig.createdAt, (index + 1) / 24);
    return {
      id: `${gig.id}-p${index}`,
      gigId: gig.id,
      applicantName: isMine ? DISPLAY_NAME : generateName(random),
      direction: isMine ? 'mine' : 'incoming',
      price: String(Number(gig.budgetMin ?? 200) + random.getInteger(0, 30) * 10),
      days: random.getInteger(2, 45),
      message: generateMessageText(random),
      contactNote: '',
      privateNote: '',
      status: generatePitchStatus(random, gig, index),
      shortlisted: random.getBoolean(0.1),
      receivedAt: createdAt,
      createdAt,
    };
  });
}

function generateAgreement(random: Random, gig: Gig, pitch: Pitch): Agreement {
  const paymentTerms = random.pickItem(PAYMENT_TERMS);
  const isCompleted = gig.status === 'completed';
  return {
    id: `${gig.id}-a`,
    gigId: gig.id,
    pitchId: pitch.id,
    counterparty: pitch.direction === 'mine' ? gig.client : pitch.applicantName,
    scope: `${gig.title}, as described in the brief.`,
    deadline: offsetDate(gig.createdAt, random.getInteger(60, 150)),
    amount: pitch.price,
    currency: gig.currency,
    paymentTerms,
    upfrontPct: paymentTerms === 'upfront_pct' ? 30 : 0,
    paymentMethodNote: 'Bank transfer',
    status: isCompleted ? 'completed' : 'in_progress',
    confirmedAt: gig.updatedAt,
    completedAt: isCompleted ? gig.updatedAt : null,
  };
}

function generateMilestones(random: Random, agreement: Agreement): Milestone[] {
  const amounts = splitAmount(agreement.amount, random.getInteger(1, 4), agreement.currency);
  const doneCount = agreement.completedAt
    ? amounts.length
    : random.getInteger(0, amounts.length - 1);
  return amounts.map((amount, index) => ({
    id: `${agreement.id}-milestone-${index}`,
    agreementId: agreement.id,
    title: `Stage ${index + 1}`,
    amount,
    dueDate: offsetDate(agreement.deadline, (index + 1 - amounts.length) * 7),
    done: index < doneCount,
    doneAt: index < doneCount ? agreement.confirmedAt : null,
    sortIndex: index,
  }));
}

function generateMessages(random: Random, agreement: Agreement): Message[] {
  return Array.from({ length: random.getInteger(0, 5) }, (_, index) => ({
    id: `${agreement.id}-message-${index}`,
    agreementId: agreement.id,
    direction: random.pickItem(MESSAGE_DIRECTIONS),
    body: generateMessageText(random),
    at: agreement.confirmedAt,
  }));
}

/** Returns a valid Premium workspace. The result depends only on the arguments. */
export function generateWorkspace(gigCount: number, now: Timestamp): Workspace {
  const random = createRandom(SEED);
  const onboardedAt = offsetTimestamp(now, -HISTORY_DAYS - GIG_LIFETIME_DAYS);
  const gigs = Array.from({ length: gigCount }, (_, index) =>
    generateGig(
      random,
      index,
      offsetTimestamp(onboardedAt, (HISTORY_DAYS * (index + 1)) / gigCount),
    ),
  );
  const pitches: Pitch[] = [];
  const agreements: Agreement[] = [];
  for (const gig of gigs) {
    for (const pitch of generatePitches(random, gig)) {
      pitches.push(pitch);
      if (pitch.status === 'accepted') agreements.push(generateAgreement(random, gig, pitch));
    }
  }
  return {
    ...EMPTY_WORKSPACE,
    profile: {
      id: 'profile',
      displayName: DISPLAY_NAME,
      bio: '',
      skills: [],
      currency: 'USD',
      onboardedAt,
    },
    gigs,
    pitches,
    agreements,
    milestones: agreements.flatMap((agreement) => generateMilestones(random, agreement)),
    messages: agreements.flatMap((agreement) => generateMessages(random, agreement)),
    entitlement: {
      premiumActive: true,
      productId: 'premium_monthly',
      expiresAt: offsetTimestamp(now, 30),
      willRenew: true,
      checkedAt: now,
    },
  };
}
