import { formatCount } from './englishText';
import type {
  AgreementStatus,
  DurationUnit,
  GigCategory,
  GigFields,
  GigStatus,
  MessageDirection,
  PaymentLinkKind,
  PaymentTerms,
  PitchDirection,
  PitchStatus,
} from './records';

export const GIG_STATUS_LABELS: Record<GigStatus, string> = {
  draft: 'Draft',
  active: 'Active',
  agreed: 'Agreed',
  completed: 'Completed',
  archived: 'Archived',
};

export const CATEGORY_LABELS: Record<GigCategory, string> = {
  design: 'Design',
  development: 'Development',
  writing: 'Writing',
  marketing: 'Marketing',
  media: 'Media',
  admin: 'Admin',
  trades: 'Trades',
  other: 'Other',
};

export const DURATION_UNIT_LABELS: Record<DurationUnit, string> = {
  hours: 'Hours',
  days: 'Days',
  weeks: 'Weeks',
  months: 'Months',
};

export const PITCH_DIRECTION_LABELS: Record<PitchDirection, string> = {
  incoming: 'Incoming',
  mine: 'Mine',
};

export const PITCH_STATUS_LABELS: Record<PitchStatus, string> = {
  pending: 'Pending',
  accepted: 'Accepted',
  declined: 'Declined',
};

export const PAYMENT_TERMS_LABELS: Record<PaymentTerms, string> = {
  upfront_pct: 'Upfront %',
  milestones: 'On milestones',
  on_completion: 'On completion',
};

export const AGREEMENT_STATUS_LABELS: Record<AgreementStatus, string> = {
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const MESSAGE_DIRECTION_LABELS: Record<MessageDirection, string> = {
  sent: 'Sent',
  received: 'Received',
};

export const PAYMENT_LINK_KIND_LABELS: Record<PaymentLinkKind, string> = {
  paypal: 'PayPal',
  bank: 'Bank',
  wallet: 'Wallet',
  other: 'Other',
};

const DURATION_UNIT_NOUNS: Record<DurationUnit, string> = {
  hours: 'hour',
  days: 'day',
  weeks: 'week',
  months: 'month',
};

export function formatDuration(gig: Pick<GigFields, 'durationValue' | 'durationUnit'>): string {
  return formatCount(gig.durationValue, DURATION_UNIT_NOUNS[gig.durationUnit]);
}

export function formatLocation(gig: Pick<GigFields, 'isRemote' | 'location'>): string {
  if (gig.isRemote) return gig.location ? `Remote, ${gig.location}` : 'Remote';
  return gig.location || 'On site';
}
