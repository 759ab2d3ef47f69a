import { compareAmounts, multiplyAmount } from './amounts';
import { findById } from './collections';
import type { RelativeDateFormat } from './dateFormat';
import { formatMoney } from './moneyFormat';
import { sortPitches } from './pitches/pitchOrder';
import { isOpenForPitches, isReplyOverdue } from './pitches/replyStatus';
import { findAgreementInProgress, getGigPitches } from './queries';
import type { Agreement, CoachDismissal, CurrencyCode, Gig, Id } from './records';
import { createNotFoundFailure, createSuccess, type Rule } from './rule';
import { countCharacters } from './text';
import type { Workspace } from './workspace';

/** Persisted in `CoachDismissal.ruleId`, so renaming one shows its dismissed prompts again. */
export type CoachRuleId =
  'short_brief' | 'unclear_budget' | 'pending_pitch' | 'payment_on_completion' | 'no_payment_links';

export type CoachCategory = 'scope_clarity' | 'response_speed' | 'payment_safety';

/** The field or record that a tap on the prompt opens. */
export type CoachTarget =
  | { type: 'brief' }
  | { type: 'budget' }
  | { type: 'pitch'; pitchId: Id }
  | { type: 'terms'; agreementId: Id }
  | { type: 'payment_links' };

export interface CoachPrompt {
  ruleId: CoachRuleId;
  category: CoachCategory;
  tip: string;
  target: CoachTarget;
}

interface CoachInput extends RelativeDateFormat {
  workspace: Workspace;
  gig: Gig;
}

export const COACH_CATEGORY_LABELS: Record<CoachCategory, string> = {
  scope_clarity: 'Scope clarity',
  response_speed: 'Response speed',
  payment_safety: 'Payment safety',
};

const MIN_BRIEF_LENGTH = 150;
const MAX_BUDGET_RATIO = 3;
const PAYMENT_SAFETY_THRESHOLD = '500';

/** An amount in another currency cannot be compared with the threshold, so it always gets a tip. */
export function getPaymentSafetyTip(
  { paymentTerms, amount, currency }: Pick<Agreement, 'paymentTerms' | 'amount' | 'currency'>,
  { profileCurrency, locale }: { profileCurrency: CurrencyCode; locale: string },
): string | undefined {
  if (paymentTerms !== 'on_completion') return undefined;
  const advice = 'Milestones or an upfront share protect both sides.';
  if (currency !== profileCurrency) return `Everything is paid at the end. ${advice}`;
  if (compareAmounts(amount, PAYMENT_SAFETY_THRESHOLD) <= 0) return undefined;
  const threshold = formatMoney(PAYMENT_SAFETY_THRESHOLD, { locale, currency });
  return `More than ${threshold} is paid at the end. ${advice}`;
}

function getBriefPrompt({ gig }: CoachInput): CoachPrompt | undefined {
  if (countCharacters(gig.brief.trim()) >= MIN_BRIEF_LENGTH) return undefined;
  const tip = 'Say what you want delivered, and how many rounds of changes.';
  return { ruleId: 'short_brief', category: 'scope_clarity', tip, target: { type: 'brief' } };
}

function getBudgetTip({ budgetMin, budgetMax }: Gig): string | undefined {
  if (budgetMin === null || budgetMax === null) {
    return 'Set a budget, so that every pitch starts from the same figure.';
  }
  if (compareAmounts(budgetMax, multiplyAmount(budgetMin, MAX_BUDGET_RATIO)) <= 0) return undefined;
  return `Narrow the budget: its maximum is more than ${MAX_BUDGET_RATIO} times its minimum.`;
}

function getBudgetPrompt({ gig }: CoachInput): CoachPrompt | undefined {
  const tip = getBudgetTip(gig);
  if (!tip) return undefined;
  return { ruleId: 'unclear_budget', category: 'scope_clarity', tip, target: { type: 'budget' } };
}

/** Targets the oldest overdue incoming pitch or, if there is none, the user's own oldest one. */
function getPendingPitchPrompt({ workspace, gig, now }: CoachInput): CoachPrompt | undefined {
  const overduePitches = sortPitches(
    getGigPitches(workspace, gig.id).filter((pitch) => isReplyOverdue(pitch, now)),
    'oldest',
  );
  const pitch =
    overduePitches.find(({ direction }) => direction === 'incoming') ?? overduePitches[0];
  if (!pitch) return undefined;
  return {
    ruleId: 'pending_pitch',
    category: 'response_speed',
    tip:
      pitch.direction === 'incoming'
        ? `${pitch.applicantName} has waited more than 2 days. Send a reply, even a short one.`
        : 'Your pitch has had no answer for more than 2 days. Send a short follow-up.',
    target: { type: 'pitch', pitchId: pitch.id },
  };
}

function getPaymentTermsPrompt({ workspace, gig, locale }: CoachInput): CoachPrompt | undefined {
  const agreement = findAgreementInProgress(workspace, gig.id);
  if (!agreement || !workspace.profile) return undefined;
  const tip = getPaymentSafetyTip(agreement, {
    profileCurrency: workspace.profile.currency,
    locale,
  });
  if (!tip) return undefined;
  return {
    ruleId: 'payment_on_completion',
    category: 'payment_safety',
    tip,
    target: { type: 'terms', agreementId: agreement.id },
  };
}

function getPaymentLinkPrompt({ workspace }: CoachInput): CoachPrompt | undefined {
  if (workspace.paymentLinks.length > 0) return undefined;
  return {
    ruleId: 'no_payment_links',
    category: 'payment_safety',
    tip: 'Keep a payment link in your profile, so that you always share the right one.',
    target: { type: 'payment_links' },
  };
}

const OPEN_GIG_CHECKS = [
  getBriefPrompt,
  getBudgetPrompt,
  getPendingPitchPrompt,
  getPaymentLinkPrompt,
];
const AGREED_GIG_CHECKS = [getPaymentTermsPrompt, getPaymentLinkPrompt];

function isDismissed(workspace: Workspace, { gigId, ruleId }: CoachDismissal): boolean {
  return workspace.coachDismissals.some(
    (dismissal) => dismissal.gigId === gigId && dismissal.ruleId === ruleId,
  );
}

/** Returns a new array on every call. Completed and archived gigs have no prompts. */
export function getCoachPrompts(
  workspace: Workspace,
  gigId: Id,
  options: RelativeDateFormat,
): readonly CoachPrompt[] {
  const gig = findById(workspace.gigs, gigId);
  if (!gig || gig.status === 'completed' || gig.status === 'archived') return [];
  const checks = isOpenForPitches(gig) ? OPEN_GIG_CHECKS : AGREED_GIG_CHECKS;
  return checks
    .flatMap((getPrompt) => getPrompt({ ...options, workspace, gig }) ?? [])
    .filter(({ ruleId }) => !isDismissed(workspace, { gigId, ruleId }));
}

export const dismissCoachPrompt: Rule<{ gigId: Id; ruleId: CoachRuleId }> = (
  workspace,
  { gigId, ruleId },
) => {
  if (!findById(workspace.gigs, gigId)) return createNotFoundFailure('gig');
  if (isDismissed(workspace, { gigId, ruleId })) return createSuccess(workspace);
  const coachDismissals = [...workspace.coachDismissals, { gigId, ruleId }];
  return createSuccess({ ...workspace, coachDismissals });
};
