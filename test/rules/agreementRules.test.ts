import {
  cancelAgreement,
  completeAgreement,
} from '../../src/rules/agreements/agreementStatusRules';
import { addMessage, deleteMessage } from '../../src/rules/agreements/messageRules';
import {
  addMilestone,
  deleteMilestone,
  moveMilestone,
  setMilestoneDone,
  updateMilestone,
} from '../../src/rules/agreements/milestoneRules';
import { updateTerms } from '../../src/rules/agreements/termsRules';
import {
  buildAgreedWorkspace,
  buildAgreement,
  buildGig,
  buildMessage,
  buildMilestone,
  buildPitch,
} from '../support/builders';
import { buildAgreementFields, buildMilestoneFields } from '../support/fieldBuilders';
import { applyRule, getRuleError, RULE_TIME } from '../support/runRule';

const agreementId = 'agreement-1';
const milestoneId = 'milestone-1';
const MESSAGE_FIELDS = { direction: 'received', body: 'Looks good.' };
const RECORDS = { milestones: [buildMilestone()], messages: [buildMessage()] };

describe('completeAgreement', () => {
  test.each([
    ['every milestone is done', [buildMilestone({ done: true })]],
    ['there are no milestones', []],
  ])('completes the agreement and the gig when %s', (_name, milestones) => {
    expect(
      applyRule(completeAgreement, buildAgreedWorkspace({ milestones }), { agreementId }),
    ).toMatchObject({
      gigs: [{ status: 'completed' }],
      agreements: [{ status: 'completed', completedAt: RULE_TIME }],
    });
  });

  test('fails while a milestone is not done', () => {
    expect(
      getRuleError(completeAgreement, buildAgreedWorkspace(RECORDS), { agreementId }).code,
    ).toBe('invalid_state');
  });
});

describe('cancelAgreement', () => {
  test('makes the gig active and every pitch pending', () => {
    const pitches = [
      buildPitch({ status: 'accepted' }),
      buildPitch({ id: 'other', status: 'declined' }),
    ];
    expect(
      applyRule(cancelAgreement, buildAgreedWorkspace({ pitches }), { agreementId }),
    ).toMatchObject({
      gigs: [{ status: 'active' }],
      pitches: [{ status: 'pending' }, { status: 'pending' }],
    });
  });

  test('keeps the agreement with its milestones and messages', () => {
    expect(
      applyRule(cancelAgreement, buildAgreedWorkspace(RECORDS), { agreementId }),
    ).toMatchObject({ ...RECORDS, agreements: [{ status: 'cancelled' }] });
  });

  test('succeeds when the plan is over its limit', () => {
    const gigs = [buildGig({ status: 'agreed' }), buildGig({ id: 'gig-2' })];
    expect(
      applyRule(cancelAgreement, buildAgreedWorkspace({ gigs }), { agreementId }).gigs[0].status,
    ).toBe('active');
  });
});

test('addMessage appends a message with the current time', () => {
  const { messages } = applyRule(addMessage, buildAgreedWorkspace(RECORDS), {
    agreementId,
    fields: MESSAGE_FIELDS,
  });
  expect(messages[1]).toMatchObject({ ...MESSAGE_FIELDS, agreementId, at: RULE_TIME });
});

test('addMessage rejects a blank body', () => {
  const input = { agreementId, fields: { ...MESSAGE_FIELDS, body: ' ' } };
  expect(getRuleError(addMessage, buildAgreedWorkspace(), input).code).toBe('invalid_input');
});

test('deleteMessage removes the message', () => {
  expect(
    applyRule(deleteMessage, buildAgreedWorkspace(RECORDS), { messageId: 'message-1' }).messages,
  ).toEqual([]);
});

describe.each(['cancelled', 'completed'])('a %s agreement', (status) => {
  const workspace = buildAgreedWorkspace({ ...RECORDS, agreements: [buildAgreement({ status })] });

  test.each([
    [updateTerms, { agreementId, fields: buildAgreementFields(), milestones: [] }],
    [completeAgreement, { agreementId }],
    [cancelAgreement, { agreementId }],
    [addMilestone, { agreementId, fields: buildMilestoneFields() }],
    [updateMilestone, { milestoneId, fields: buildMilestoneFields() }],
    [deleteMilestone, { milestoneId }],
    [moveMilestone, { milestoneId, toIndex: 0 }],
    [setMilestoneDone, { milestoneId, done: true }],
    [addMessage, { agreementId, fields: MESSAGE_FIELDS }],
    [deleteMessage, { messageId: 'message-1' }],
  ])('rejects %p', (rule, input) => {
    expect(getRuleError(rule, workspace, input).message).toContain('has ended');
  });
});
