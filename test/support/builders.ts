import type {
  Agreement,
  Gig,
  Message,
  Milestone,
  PaymentLink,
  Pitch,
  Profile,
} from '../../src/rules/records';
import { EMPTY_WORKSPACE, type Workspace } from '../../src/rules/workspace';

export const NOW = '2027-01-08T12:00:00.000Z';

export const PREMIUM_ENTITLEMENT = {
  premiumActive: true,
  productId: 'premium_monthly',
  expiresAt: '2027-02-08T12:00:00.000Z',
  willRenew: true,
  checkedAt: NOW,
};

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'profile-1',
    displayName: 'Robin Vale',
    bio: '',
    skills: [],
    currency: 'USD',
    onboardedAt: NOW,
    ...overrides,
  };
}

export function buildPaymentLink(overrides: Partial<PaymentLink> = {}): PaymentLink {
  return {
    id: 'link-1',
    label: 'Invoices',
    url: 'https://pay.example/robin',
    kind: 'other',
    sortIndex: 0,
    ...overrides,
  };
}

export function buildGig(overrides: Partial<Gig> = {}): Gig {
  return {
    id: 'gig-1',
    title: 'Logo for a corner café',
    client: '',
    category: 'design',
    budgetMin: '400',
    budgetMax: '700',
    currency: 'USD',
    durationValue: 3,
    durationUnit: 'weeks',
    location: '',
    isRemote: true,
    tags: [],
    brief: '',
    status: 'active',
    createdAt: NOW,
    updatedAt: NOW,
    publishedAt: NOW,
    ...overrides,
  };
}

export function buildPitch(overrides: Partial<Pitch> = {}): Pitch {
  return {
    id: 'pitch-1',
    gigId: 'gig-1',
    applicantName: 'Fern Studio',
    direction: 'incoming',
    price: '450',
    days: 14,
    message: '',
    contactNote: '',
    privateNote: '',
    status: 'pending',
    shortlisted: false,
    receivedAt: NOW,
    createdAt: NOW,
    ...overrides,
  };
}

export function buildAgreement(overrides: Partial<Agreement> = {}): Agreement {
  return {
    id: 'agreement-1',
    gigId: 'gig-1',
    pitchId: 'pitch-1',
    counterparty: 'Fern Studio',
    scope: 'One logo and two menu boards.',
    deadline: '2027-01-22',
    amount: '450',
    currency: 'USD',
    paymentTerms: 'on_completion',
    upfrontPct: 0,
    paymentMethodNote: 'Bank transfer',
    status: 'in_progress',
    confirmedAt: NOW,
    completedAt: null,
    ...overrides,
  };
}

export function buildMilestone(overrides: Partial<Milestone> = {}): Milestone {
  return {
    id: 'milestone-1',
    agreementId: 'agreement-1',
    title: 'First draft',
    amount: '150',
    dueDate: '2027-01-15',
    done: false,
    doneAt: null,
    sortIndex: 0,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: 'message-1',
    agreementId: 'agreement-1',
    direction: 'sent',
    body: 'Sent the first sketches.',
    at: NOW,
    ...overrides,
  };
}

/** Returns an onboarded workspace on the free plan. */
export function buildWorkspace(overrides: Partial<Workspace> = {}): Workspace {
  return { ...EMPTY_WORKSPACE, profile: buildProfile(), ...overrides };
}

/** Returns a workspace with an agreed gig, its accepted pitch and its agreement in progress. */
export function buildAgreedWorkspace(overrides: Partial<Workspace> = {}): Workspace {
  return buildWorkspace({
    gigs: [buildGig({ status: 'agreed' })],
    pitches: [buildPitch({ status: 'accepted' })],
    agreements: [buildAgreement()],
    ...overrides,
  });
}

/** Returns a workspace with an active gig that has a brief and two pending pitches. */
export function buildPitchedWorkspace(gigOverrides: Partial<Gig> = {}): Workspace {
  const brief = 'We open in March and need a logo and two menu boards.';
  return buildWorkspace({
    gigs: [buildGig({ brief, ...gigOverrides })],
    pitches: [buildPitch(), buildPitch({ id: 'pitch-2', applicantName: 'Inkwell Signs' })],
  });
}
