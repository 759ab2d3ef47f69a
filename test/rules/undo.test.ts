import { completeAgreement } from '../../src/rules/agreements/agreementStatusRules';
import { addMessage } from '../../src/rules/agreements/messageRules';
import { addMilestone, deleteMilestone } from '../../src/rules/agreements/milestoneRules';
import { acceptPitch } from '../../src/rules/agreements/termsRules';
import { deleteGig, updateGig } from '../../src/rules/gigs/gigRules';
import { archiveGig, publishGig } from '../../src/rules/gigs/gigStatusRules';
import {
  addPitch,
  declinePitch,
  deletePitch,
  setPitchShortlisted,
} from '../../src/rules/pitches/pitchRules';
import { undoChange } from '../../src/rules/undo';
import {
  buildAgreedWorkspace,
  buildGig,
  buildMilestone,
  buildPitch,
  buildWorkspace,
} from '../support/builders';
import {
  buildAgreementFields,
  buildGigFields,
  buildMilestoneFields,
  buildPitchFields,
} from '../support/fieldBuilders';
import { applyRule, getRuleError } from '../support/runRule';

const gigId = 'gig-1';
const WORKSPACE = buildWorkspace({
  gigs: [buildGig(), buildGig({ id: 'draft', status: 'draft' })],
  pitches: [
    buildPitch({ id: 'A', direction: 'mine' }),
    buildPitch({ id: 'B', price: '450.5' }),
    buildPitch({ id: 'C', status: 'declined' }),
  ],
});
const ACCEPT_INPUT = {
  pitchId: 'A',
  fields: buildAgreementFields(),
  milestones: [buildMilestoneFields()],
};

function createChange(rule, input, before = WORKSPACE) {
  return { before, after: applyRule(rule, before, input) };
}

test.each([
  [acceptPitch, ACCEPT_INPUT],
  [archiveGig, { gigId }],
  [declinePitch, { pitchId: 'B' }],
  [deletePitch, { pitchId: 'B' }],
])('restores the exact state before %p', (rule, input) => {
  const change = createChange(rule, input);
  expect(applyRule(undoChange, change.after, change)).toEqual(WORKSPACE);
});

test('keeps a later change to another record', () => {
  const change = createChange(declinePitch, { pitchId: 'B' });
  const laterInput = { pitchId: 'A', shortlisted: true };
  const current = applyRule(setPitchShortlisted, change.after, laterInput);
  expect(applyRule(undoChange, current, change)).toEqual(
    applyRule(setPitchShortlisted, WORKSPACE, laterInput),
  );
});

test.each(['A', 'B', 'C'])(
  'restores deleted pitch %s at its index after a later append',
  (pitchId) => {
    const change = createChange(deletePitch, { pitchId });
    const current = applyRule(addPitch, change.after, { gigId, fields: buildPitchFields() });
    expect(applyRule(undoChange, current, change).pitches).toEqual([
      ...WORKSPACE.pitches,
      current.pitches[2],
    ]);
  },
);

test('restores the order when two deletions are undone oldest first', () => {
  const first = createChange(deletePitch, { pitchId: 'A' });
  const second = createChange(deletePitch, { pitchId: 'B' }, first.after);
  const current = applyRule(undoChange, second.after, first);
  expect(applyRule(undoChange, current, second)).toEqual(WORKSPACE);
});

test('fails when the record has changed since', () => {
  const change = createChange(declinePitch, { pitchId: 'B' });
  const current = applyRule(setPitchShortlisted, change.after, { pitchId: 'B', shortlisted: true });
  expect(getRuleError(undoChange, current, change).message).toContain('changed since');
});

test('fails when the change is already undone', () => {
  const change = createChange(deletePitch, { pitchId: 'B' });
  expect(getRuleError(undoChange, WORKSPACE, change).message).toContain('changed since');
});

test('does not reactivate a gig past the free limit', () => {
  const change = createChange(archiveGig, { gigId });
  const current = applyRule(publishGig, change.after, { gigId: 'draft' });
  expect(getRuleError(undoChange, current, change).code).toBe('active_gig_limit');
});

test.each([
  [acceptPitch, ACCEPT_INPUT, 'beside the accepted one'],
  [deleteGig, { gigId }, 'has no gig'],
  [updateGig, { gigId, fields: buildGigFields({ currency: 'JPY' }) }, 'not a valid JPY amount'],
])('does not restore a deleted pitch that conflicts with a later %p', (rule, input, cause) => {
  const change = createChange(deletePitch, { pitchId: 'B' });
  expect(getRuleError(undoChange, applyRule(rule, change.after, input), change).message).toContain(
    cause,
  );
});

test('does not remove an agreement after a message was added to it', () => {
  const change = createChange(acceptPitch, ACCEPT_INPUT);
  const current = applyRule(addMessage, change.after, {
    agreementId: change.after.agreements[0].id,
    fields: { direction: 'sent', body: 'Hello' },
  });
  expect(getRuleError(undoChange, current, change).message).toContain('message has no agreement');
});

test.each([
  [
    addMilestone,
    { agreementId: 'agreement-1', fields: buildMilestoneFields({ amount: '450' }) },
    'more than the agreed amount',
  ],
  [completeAgreement, { agreementId: 'agreement-1' }, 'has ended'],
])('does not restore a deleted milestone that conflicts with a later %p', (rule, input, cause) => {
  const before = buildAgreedWorkspace({ milestones: [buildMilestone()] });
  const change = createChange(deleteMilestone, { milestoneId: 'milestone-1' }, before);
  expect(getRuleError(undoChange, applyRule(rule, change.after, input), change).message).toContain(
    cause,
  );
});
