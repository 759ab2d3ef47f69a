import {
  cancelAgreement,
  completeAgreement,
} from '../../src/rules/agreements/agreementStatusRules';
import { addMessage, deleteMessage } from '../../src/rules/agreements/messageRules';
import * as milestoneRules from '../../src/rules/agreements/milestoneRules';
import { acceptPitch, updateTerms } from '../../src/rules/agreements/termsRules';
import { dismissCoachPrompt } from '../../src/rules/coach';
import { createGig, deleteGig, duplicateGig, updateGig } from '../../src/rules/gigs/gigRules';
import { archiveGig, publishGig, restoreGig } from '../../src/rules/gigs/gigStatusRules';
import { deleteSavedSearch, saveSearch } from '../../src/rules/gigs/savedSearchRules';
import { importRecords } from '../../src/rules/importRecords';
import * as pitchRules from '../../src/rules/pitches/pitchRules';
import { cacheEntitlement } from '../../src/rules/plan';
import * as profileRules from '../../src/rules/profile/profileRules';
import { undoChange } from '../../src/rules/undo';
import { EMPTY_WORKSPACE } from '../../src/rules/workspace';
import exportFixture from '../fixtures/format1/export.json';
import {
  buildAgreement,
  buildGig,
  buildMessage,
  buildMilestone,
  buildPaymentLink,
  buildPitch,
  buildProfile,
  buildWorkspace,
  NOW,
  PREMIUM_ENTITLEMENT,
} from '../support/builders';

const DRAFT_GIG = buildGig({ id: 'gig-2', status: 'draft', publishedAt: null });
const PENDING_PITCH = buildPitch({ id: 'pitch-2', gigId: 'gig-2' });
const [SAVED_SEARCH] = exportFixture.savedSearches;
const MILESTONE_FIELDS = { title: 'Final files', amount: '100', dueDate: '2027-01-20' };
const TERMS = { fields: buildAgreement({ amount: '500' }), milestones: [MILESTONE_FIELDS] };
const LARGE_GIGS = Array.from({ length: 20 }, (_, index) =>
  buildGig({ id: `large-${index}`, brief: '标'.repeat(5000) }),
);

const WORKSPACE = buildWorkspace({
  paymentLinks: [buildPaymentLink()],
  gigs: [buildGig({ status: 'agreed' }), DRAFT_GIG, buildGig({ id: 'gig-3', status: 'archived' })],
  pitches: [
    buildPitch({ status: 'accepted' }),
    PENDING_PITCH,
    buildPitch({ id: 'pitch-3', gigId: 'gig-2', status: 'declined' }),
  ],
  agreements: [buildAgreement()],
  milestones: [
    buildMilestone({ done: true, doneAt: NOW }),
    buildMilestone({ id: 'milestone-2', done: true, doneAt: NOW, sortIndex: 1 }),
  ],
  messages: [buildMessage()],
  coachDismissals: [{ gigId: 'gig-1', ruleId: 'short_brief' }],
  savedSearches: [SAVED_SEARCH],
  entitlement: PREMIUM_ENTITLEMENT,
});

/** Each entry is a rule, its input and, unless it is `WORKSPACE`, the state that it applies to. */
export const CHANGES = [
  [profileRules.completeOnboarding, { displayName: 'Robin', currency: 'USD' }, EMPTY_WORKSPACE],
  [profileRules.updateProfile, buildProfile({ bio: 'Designer' })],
  [profileRules.savePaymentLink, { fields: buildPaymentLink() }],
  [profileRules.deletePaymentLink, { linkId: 'link-1' }],
  [profileRules.updatePreferences, { gigSortOrder: 'newest' }],
  [cacheEntitlement, { ...PREMIUM_ENTITLEMENT, willRenew: false }],
  [createGig, buildGig()],
  [updateGig, { gigId: 'gig-2', fields: { ...DRAFT_GIG, title: 'Menu boards' } }],
  [duplicateGig, { gigId: 'gig-1' }],
  [publishGig, { gigId: 'gig-2' }],
  [archiveGig, { gigId: 'gig-1' }],
  [restoreGig, { gigId: 'gig-3' }],
  [deleteGig, { gigId: 'gig-1' }],
  [dismissCoachPrompt, { gigId: 'gig-2', ruleId: 'short_brief' }],
  [saveSearch, { ...SAVED_SEARCH, name: 'Logos' }],
  [deleteSavedSearch, { searchId: SAVED_SEARCH.id }],
  [pitchRules.addPitch, { gigId: 'gig-2', fields: buildPitch() }],
  [pitchRules.updatePitch, { pitchId: 'pitch-2', fields: { ...PENDING_PITCH, days: 3 } }],
  [pitchRules.setPitchShortlisted, { pitchId: 'pitch-2', shortlisted: true }],
  [pitchRules.declinePitch, { pitchId: 'pitch-2' }],
  [pitchRules.reopenPitch, { pitchId: 'pitch-3' }],
  [pitchRules.deletePitch, { pitchId: 'pitch-2' }],
  [acceptPitch, { ...TERMS, pitchId: 'pitch-2' }],
  [updateTerms, { ...TERMS, agreementId: 'agreement-1' }],
  [completeAgreement, { agreementId: 'agreement-1' }],
  [cancelAgreement, { agreementId: 'agreement-1' }],
  [milestoneRules.addMilestone, { agreementId: 'agreement-1', fields: MILESTONE_FIELDS }],
  [milestoneRules.updateMilestone, { milestoneId: 'milestone-1', fields: MILESTONE_FIELDS }],
  [milestoneRules.moveMilestone, { milestoneId: 'milestone-1', toIndex: 1 }],
  [milestoneRules.setMilestoneDone, { milestoneId: 'milestone-1', done: false }],
  [milestoneRules.deleteMilestone, { milestoneId: 'milestone-1' }],
  [addMessage, { agreementId: 'agreement-1', fields: buildMessage() }],
  [deleteMessage, { messageId: 'message-1' }],
  [undoChange, { before: { ...WORKSPACE, messages: [], milestones: [] }, after: WORKSPACE }],
  [importRecords, { ...exportFixture, gigs: [...exportFixture.gigs, ...LARGE_GIGS] }],
].map(([rule, input, before = WORKSPACE]) => ({ name: rule.name, rule, input, before }));
