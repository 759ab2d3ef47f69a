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
import { PHONES, WRITE_FAULTS } from '../support/phoneStorage';
import { readStoredWorkspace, seedStore } from '../support/stores';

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
const CHANGES = [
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

/** Dispatches the change on a new phone, with `fault` injected at `writeOffset`. */
async function runChange(createPhone, { rule, input, before }, fault, writeOffset) {
  const phone = createPhone();
  const store = await seedStore(phone.storage, before);
  const seedWriteCount = phone.disk.getWriteCount();
  phone.disk.injectWriteFault(fault, writeOffset);
  const ruleSpy = jest.fn(rule);
  const result = await store.dispatch(ruleSpy, input);
  const after = ruleSpy.mock.results[0].value.workspace;
  return { phone, store, result, after, writeCount: phone.disk.getWriteCount() - seedWriteCount };
}

/** Returns one run of the change for each write that it makes. */
async function runWithFaultAtEachWrite(createPhone, change, fault) {
  const { result, writeCount } = await runChange(createPhone, change, fault, Infinity);
  expect(result).toMatchObject({ ok: true });
  expect(writeCount).toBeGreaterThan(0);
  return Promise.all(
    Array.from({ length: writeCount }, (_, offset) =>
      runChange(createPhone, change, fault, offset),
    ),
  );
}

function readAfterRestart(phone) {
  phone.restart();
  return readStoredWorkspace(phone.storage);
}

describe.each(PHONES)('$platform', ({ createPhone }) => {
  describe.each(CHANGES)('$name', (change) => {
    test('a fault at any write leaves the old or the new state after a restart', async () => {
      for (const fault of WRITE_FAULTS) {
        for (const run of await runWithFaultAtEachWrite(createPhone, change, fault)) {
          const allowedStates = run.result.ok ? [run.after] : [change.before, run.after];
          expect(allowedStates).toContainEqual(await readAfterRestart(run.phone));
        }
      }
    });

    test('the save after an error at any write stores exactly the reported changes', async () => {
      for (const fault of ['error', 'error_after_write']) {
        for (const run of await runWithFaultAtEachWrite(createPhone, change, fault)) {
          const expected = run.result.ok ? run.after : change.before;
          await run.store.dispatch(profileRules.updatePreferences, { premiumReminderAt: NOW });
          expect(await readAfterRestart(run.phone)).toEqual({
            ...expected,
            preferences: { ...expected.preferences, premiumReminderAt: NOW },
          });
        }
      }
    });
  });
});
