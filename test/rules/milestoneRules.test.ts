import {
  addMilestone,
  deleteMilestone,
  moveMilestone,
  setMilestoneDone,
  updateMilestone,
} from '../../src/rules/agreements/milestoneRules';
import { getAgreementMilestones } from '../../src/rules/queries';
import { buildAgreedWorkspace, buildAgreement, buildMilestone, NOW } from '../support/builders';
import { buildMilestoneFields } from '../support/fieldBuilders';
import { applyRule, getRuleError, RULE_TIME } from '../support/runRule';

const agreementId = 'agreement-1';
/** An agreement of 450 with three milestones of 100. */
const WORKSPACE = buildAgreedWorkspace({
  milestones: ['A', 'B', 'C'].map((id, sortIndex) =>
    buildMilestone({ id, title: id, amount: '100', sortIndex }),
  ),
});

function getTitles(workspace) {
  return getAgreementMilestones(workspace, agreementId).map(({ title }) => title);
}

describe('addMilestone', () => {
  test('adds the milestone last', () => {
    const fields = buildMilestoneFields({ title: 'D' });
    expect(getTitles(applyRule(addMilestone, WORKSPACE, { agreementId, fields }))).toEqual([
      'A',
      'B',
      'C',
      'D',
    ]);
  });

  test('allows a due date after the deadline', () => {
    const fields = buildMilestoneFields({ dueDate: '2028-01-01' });
    expect(applyRule(addMilestone, WORKSPACE, { agreementId, fields }).milestones[3].dueDate).toBe(
      '2028-01-01',
    );
  });

  test('rejects a total over the amount', () => {
    const fields = buildMilestoneFields({ amount: '150.01' });
    expect(getRuleError(addMilestone, WORKSPACE, { agreementId, fields }).message).toContain(
      '$0.01 over',
    );
  });
});

describe('updateMilestone', () => {
  test('excludes the previous amount from the total', () => {
    const fields = buildMilestoneFields({ amount: '250' });
    expect(
      applyRule(updateMilestone, WORKSPACE, { milestoneId: 'B', fields }).milestones[1].amount,
    ).toBe('250');
  });

  test('rejects a total over the amount', () => {
    const fields = buildMilestoneFields({ amount: '251' });
    expect(
      getRuleError(updateMilestone, WORKSPACE, { milestoneId: 'B', fields }).message,
    ).toContain('$1 over');
  });
});

describe('deleteMilestone', () => {
  test('keeps the order of the other milestones', () => {
    expect(getTitles(applyRule(deleteMilestone, WORKSPACE, { milestoneId: 'B' }))).toEqual([
      'A',
      'C',
    ]);
  });

  test('keeps the only milestone of milestone terms', () => {
    const workspace = buildAgreedWorkspace({
      agreements: [buildAgreement({ paymentTerms: 'milestones' })],
      milestones: [buildMilestone()],
    });
    expect(
      getRuleError(deleteMilestone, workspace, { milestoneId: 'milestone-1' }).message,
    ).toContain('at least one milestone');
  });
});

describe('moveMilestone', () => {
  test.each([
    ['A', 2, ['B', 'C', 'A']],
    ['C', 0, ['C', 'A', 'B']],
    ['A', 1, ['B', 'A', 'C']],
    ['B', 1, ['A', 'B', 'C']],
  ])('moves %s to index %d', (milestoneId, toIndex, expected) => {
    expect(getTitles(applyRule(moveMilestone, WORKSPACE, { milestoneId, toIndex }))).toEqual(
      expected,
    );
  });

  test.each([-1, 3, 0.5])('rejects index %d', (toIndex) => {
    expect(getRuleError(moveMilestone, WORKSPACE, { milestoneId: 'A', toIndex }).code).toBe(
      'invalid_input',
    );
  });
});

describe('setMilestoneDone', () => {
  const doneWorkspace = buildAgreedWorkspace({
    milestones: [buildMilestone({ id: 'A', done: true, doneAt: NOW })],
  });

  test('records the time of completion', () => {
    expect(
      applyRule(setMilestoneDone, WORKSPACE, { milestoneId: 'A', done: true }).milestones[0],
    ).toMatchObject({ done: true, doneAt: RULE_TIME });
  });

  test('keeps the first time when it is repeated', () => {
    expect(
      applyRule(setMilestoneDone, doneWorkspace, { milestoneId: 'A', done: true }).milestones[0]
        .doneAt,
    ).toBe(NOW);
  });

  test('clears the time when done is false', () => {
    expect(
      applyRule(setMilestoneDone, doneWorkspace, { milestoneId: 'A', done: false }).milestones[0],
    ).toMatchObject({ done: false, doneAt: null });
  });
});
