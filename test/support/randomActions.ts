import type { Random } from '../../dev/random';
import {
  cancelAgreement,
  completeAgreement,
} from '../../src/rules/agreements/agreementStatusRules';
import { addMessage, deleteMessage } from '../../src/rules/agreements/messageRules';
import * as milestoneRules from '../../src/rules/agreements/milestoneRules';
import { acceptPitch, updateTerms } from '../../src/rules/agreements/termsRules';
import { dismissCoachPrompt } from '../../src/rules/coach';
import { addHours } from '../../src/rules/dates';
import { createGig, deleteGig, duplicateGig, updateGig } from '../../src/rules/gigs/gigRules';
import { archiveGig, publishGig, restoreGig } from '../../src/rules/gigs/gigStatusRules';
import { deleteSavedSearch, saveSearch } from '../../src/rules/gigs/savedSearchRules';
import * as pitchRules from '../../src/rules/pitches/pitchRules';
import { cacheEntitlement } from '../../src/rules/plan';
import * as profileRules from '../../src/rules/profile/profileRules';
import { PAYMENT_TERMS, PITCH_DIRECTIONS, type Timestamp } from '../../src/rules/records';
import type { WorkspaceChange } from '../../src/rules/rule';
import { undoChange } from '../../src/rules/undo';
import type { Workspace } from '../../src/rules/workspace';
import {
  buildAgreementFields,
  buildGigFields,
  buildMilestoneFields,
  buildPitchFields,
  SAVED_SEARCH_FIELDS,
} from './fieldBuilders';

interface ActionContext {
  workspace: Workspace;
  now: Timestamp;
  /** The committed changes, oldest first. */
  changes: readonly WorkspaceChange[];
}

const UNDO_DEPTH = 8;
const LINK_FIELDS = { label: 'Invoices', url: 'https://pay.example/a', kind: 'bank' };

/** Prefers recent records, so that consecutive actions often affect the same one. */
function pickId(random: Random, records: readonly { id: string }[]) {
  const candidates = random.getBoolean(0.7) ? records.slice(-3) : records;
  return candidates.length > 0 ? random.pickItem(candidates).id : 'missing';
}

function createMilestoneFields(random: Random) {
  return buildMilestoneFields({ amount: random.pickItem(['0', '100', '100.4', '200.3', '300']) });
}

function createTerms(random: Random) {
  const paymentTerms = random.pickItem(PAYMENT_TERMS);
  return {
    fields: buildAgreementFields({
      paymentTerms,
      upfrontPct: paymentTerms === 'upfront_pct' ? 30 : 0,
      amount: random.pickItem(['300', '300.7', '450', '1000']),
    }),
    milestones: Array.from({ length: random.getInteger(0, 2) }, () =>
      createMilestoneFields(random),
    ),
  };
}

/** Returns a rule and an input for it. The input is often invalid in the current state. */
export function createRandomAction(random: Random, { workspace, now, changes }: ActionContext) {
  const gigId = pickId(random, workspace.gigs);
  const pitchId = pickId(random, workspace.pitches);
  const agreementId = pickId(random, workspace.agreements);
  const milestoneId = pickId(random, workspace.milestones);
  const currency = random.pickItem(['USD', 'EUR', 'JPY']);
  const gigFields = buildGigFields({ currency });
  const pitchFields = buildPitchFields({
    direction: random.pickItem(PITCH_DIRECTIONS),
    price: random.pickItem(['450', '99.5']),
  });
  const milestoneFields = createMilestoneFields(random);
  const terms = createTerms(random);
  const retainedMilestones = workspace.milestones.filter(
    (milestone) => milestone.agreementId === agreementId && random.getBoolean(0.7),
  );
  const entitlement = {
    premiumActive: random.getBoolean(0.8),
    productId: 'premium_monthly',
    expiresAt: addHours(now, random.getInteger(-96, 240)),
    willRenew: random.getBoolean(0.5),
  };

  const weightedActions = [
    [3, createGig, gigFields],
    [3, updateGig, { gigId, fields: gigFields }],
    [4, publishGig, { gigId }],
    [1, duplicateGig, { gigId }],
    [2, archiveGig, { gigId }],
    [3, restoreGig, { gigId }],
    [1, deleteGig, { gigId }],
    [9, pitchRules.addPitch, { gigId, fields: pitchFields }],
    [1, pitchRules.updatePitch, { pitchId, fields: pitchFields }],
    [1, pitchRules.setPitchShortlisted, { pitchId, shortlisted: random.getBoolean(0.5) }],
    [2, pitchRules.declinePitch, { pitchId }],
    [2, pitchRules.reopenPitch, { pitchId }],
    [2, pitchRules.deletePitch, { pitchId }],
    [9, acceptPitch, { pitchId, ...terms }],
    [2, updateTerms, { agreementId, ...terms }],
    [2, updateTerms, { agreementId, ...terms, milestones: retainedMilestones }],
    [2, completeAgreement, { agreementId }],
    [2, cancelAgreement, { agreementId }],
    [4, milestoneRules.addMilestone, { agreementId, fields: milestoneFields }],
    [2, milestoneRules.updateMilestone, { milestoneId, fields: milestoneFields }],
    [2, milestoneRules.deleteMilestone, { milestoneId }],
    [3, milestoneRules.setMilestoneDone, { milestoneId, done: random.getBoolean(0.8) }],
    [2, milestoneRules.moveMilestone, { milestoneId, toIndex: random.getInteger(0, 2) }],
    [2, addMessage, { agreementId, fields: { direction: 'sent', body: '“Hi” 👋\n<script>' } }],
    [1, deleteMessage, { messageId: pickId(random, workspace.messages) }],
    [1, dismissCoachPrompt, { gigId, ruleId: random.pickItem(['short_brief', 'pending_pitch']) }],
    [1, saveSearch, SAVED_SEARCH_FIELDS],
    [1, deleteSavedSearch, { searchId: pickId(random, workspace.savedSearches) }],
    [1, profileRules.completeOnboarding, { displayName: 'Ada', currency }],
    [1, profileRules.updateProfile, { displayName: 'Ada', bio: '', skills: ['C#'], currency }],
    [1, profileRules.savePaymentLink, { fields: LINK_FIELDS }],
    [1, profileRules.deletePaymentLink, { linkId: pickId(random, workspace.paymentLinks) }],
    [1, profileRules.updatePreferences, { premiumRemindersEnabled: random.getBoolean(0.5) }],
    [3, cacheEntitlement, entitlement],
    ...changes.slice(-UNDO_DEPTH).map((change) => [2, undoChange, change]),
  ];
  return random.pickItem(
    weightedActions.flatMap(([weight, rule, input]) => Array(weight).fill({ rule, input })),
  );
}
