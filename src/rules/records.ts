/** A UUID generated on the device. */
export type Id = string;
/** A plain decimal string with no grouping, exponent or trailing zeros, such as `1200.5`. */
export type Amount = string;
/** An ISO 4217 code, such as `USD`. */
export type CurrencyCode = string;
/** A date with no time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;
/** An instant in the format of `Date.prototype.toISOString`, so string order is time order. */
export type Timestamp = string;

export const GIG_CATEGORIES = [
  'design',
  'development',
  'writing',
  'marketing',
  'media',
  'admin',
  'trades',
  'other',
] as const;
export const GIG_STATUSES = ['draft', 'active', 'agreed', 'completed', 'archived'] as const;
export const GIG_SORT_ORDERS = [
  'active_first',
  'recent_activity',
  'newest',
  'budget',
  'longest_wait',
  'best_match',
] as const;
export const DURATION_UNITS = ['hours', 'days', 'weeks', 'months'] as const;
export const PITCH_DIRECTIONS = ['incoming', 'mine'] as const;
export const PITCH_STATUSES = ['pending', 'accepted', 'declined'] as const;
export const PAYMENT_TERMS = ['upfront_pct', 'milestones', 'on_completion'] as const;
export const AGREEMENT_STATUSES = ['in_progress', 'completed', 'cancelled'] as const;
export const MESSAGE_DIRECTIONS = ['sent', 'received'] as const;
export const PAYMENT_LINK_KINDS = ['paypal', 'bank', 'wallet', 'other'] as const;

export type GigCategory = (typeof GIG_CATEGORIES)[number];
export type GigStatus = (typeof GIG_STATUSES)[number];
export type GigSortOrder = (typeof GIG_SORT_ORDERS)[number];
export type DurationUnit = (typeof DURATION_UNITS)[number];
export type PitchDirection = (typeof PITCH_DIRECTIONS)[number];
export type PitchStatus = (typeof PITCH_STATUSES)[number];
export type PaymentTerms = (typeof PAYMENT_TERMS)[number];
export type AgreementStatus = (typeof AGREEMENT_STATUSES)[number];
export type MessageDirection = (typeof MESSAGE_DIRECTIONS)[number];
export type PaymentLinkKind = (typeof PAYMENT_LINK_KINDS)[number];

/** Each `…Fields` type is the user-editable part of its record. */
export interface ProfileFields {
  displayName: string;
  bio: string;
  skills: readonly string[];
  currency: CurrencyCode;
}

export interface Profile extends ProfileFields {
  id: Id;
  onboardedAt: Timestamp;
}

export interface PaymentLinkFields {
  label: string;
  url: string;
  kind: PaymentLinkKind;
}

export interface PaymentLink extends PaymentLinkFields {
  id: Id;
  sortIndex: number;
}

export interface GigFields {
  title: string;
  client: string;
  category: GigCategory;
  /** `budgetMin` and `budgetMax` are both null (no budget), equal (fixed) or a range. */
  budgetMin: Amount | null;
  budgetMax: Amount | null;
  currency: CurrencyCode;
  durationValue: number;
  durationUnit: DurationUnit;
  location: string;
  isRemote: boolean;
  tags: readonly string[];
  brief: string;
}

export interface Gig extends GigFields {
  id: Id;
  status: GigStatus;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  publishedAt: Timestamp | null;
}

export interface PitchFields {
  applicantName: string;
  direction: PitchDirection;
  /** In the currency of the gig. */
  price: Amount;
  days: number;
  message: string;
  contactNote: string;
  privateNote: string;
  receivedAt: Timestamp;
}

export interface Pitch extends PitchFields {
  id: Id;
  gigId: Id;
  status: PitchStatus;
  shortlisted: boolean;
  createdAt: Timestamp;
}

export interface AgreementFields {
  counterparty: string;
  scope: string;
  deadline: CalendarDate;
  amount: Amount;
  paymentTerms: PaymentTerms;
  /** 1 to 100 when `paymentTerms` is `upfront_pct`, otherwise 0. */
  upfrontPct: number;
  paymentMethodNote: string;
}

export interface Agreement extends AgreementFields {
  id: Id;
  gigId: Id;
  /** The pitch of an ended agreement can be deleted, so this id may not resolve. */
  pitchId: Id;
  currency: CurrencyCode;
  status: AgreementStatus;
  confirmedAt: Timestamp;
  completedAt: Timestamp | null;
}

export interface MilestoneFields {
  title: string;
  /** In the currency of the agreement. */
  amount: Amount;
  dueDate: CalendarDate;
}

export interface Milestone extends MilestoneFields {
  id: Id;
  agreementId: Id;
  done: boolean;
  doneAt: Timestamp | null;
  sortIndex: number;
}

export interface MessageFields {
  direction: MessageDirection;
  body: string;
}

export interface Message extends MessageFields {
  id: Id;
  agreementId: Id;
  at: Timestamp;
}

export interface CoachDismissal {
  gigId: Id;
  ruleId: string;
}

export interface BudgetFilter {
  currency: CurrencyCode;
  min: Amount | null;
  max: Amount | null;
}

export interface GigFilters {
  /** Empty selects every status except `archived`. */
  statuses: readonly GigStatus[];
  /** Empty selects every category. */
  categories: readonly GigCategory[];
  needsMyReply: boolean;
  awaitingTheirReply: boolean;
  remoteOnly: boolean;
  budget: BudgetFilter | null;
}

export interface SavedSearchFields {
  name: string;
  query: string;
  filters: GigFilters;
  order: GigSortOrder;
}

export interface SavedSearch extends SavedSearchFields {
  id: Id;
}

export interface Entitlement {
  premiumActive: boolean;
  productId: string | null;
  expiresAt: Timestamp | null;
  willRenew: boolean;
}

export interface CachedEntitlement extends Entitlement {
  checkedAt: Timestamp;
}

export interface Preferences {
  gigSortOrder: GigSortOrder;
  premiumRemindersEnabled: boolean;
  /** Trigger time of the most recently scheduled Premium reminder, past or future. */
  premiumReminderAt: Timestamp | null;
}
