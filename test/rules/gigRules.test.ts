import { createGig, deleteGig, duplicateGig, updateGig } from '../../src/rules/gigs/gigRules';
import {
  buildAgreedWorkspace,
  buildAgreement,
  buildGig,
  buildMessage,
  buildMilestone,
  buildPitch,
  buildWorkspace,
} from '../support/builders';
import { buildGigFields } from '../support/fieldBuilders';
import { applyRule, getRuleError, getRuleSuccess, RULE_TIME } from '../support/runRule';

const gigId = 'gig-1';
const NEW_DRAFT = {
  status: 'draft',
  createdAt: RULE_TIME,
  updatedAt: RULE_TIME,
  publishedAt: null,
};

describe('createGig', () => {
  test('appends a draft even when the free plan is at its limit', () => {
    const { workspace, value } = getRuleSuccess(
      createGig,
      buildAgreedWorkspace(),
      buildGigFields(),
    );
    expect(workspace.gigs[1]).toEqual({ ...buildGigFields(), ...NEW_DRAFT, id: value });
  });

  test('rejects invalid fields', () => {
    expect(getRuleError(createGig, buildWorkspace(), buildGigFields({ title: '' }))).toEqual({
      code: 'invalid_input',
      message: 'Enter a title.',
    });
  });
});

describe('updateGig', () => {
  const currencyChange = { gigId, fields: buildGigFields({ currency: 'JPY' }) };

  test('keeps the status of a published gig on a plan that is over its limit', () => {
    const workspace = buildWorkspace({ gigs: [buildGig(), buildGig({ id: 'gig-2' })] });
    const { gigs } = applyRule(updateGig, workspace, {
      gigId,
      fields: buildGigFields({ title: 'Menus' }),
    });
    expect(gigs[0]).toEqual(buildGig({ title: 'Menus', updatedAt: RULE_TIME }));
  });

  test.each(['agreed', 'completed'])('locks the currency of a gig that is %s', (status) => {
    const workspace = buildWorkspace({ gigs: [buildGig({ status })] });
    expect(getRuleError(updateGig, workspace, currencyChange).message).toContain(
      'currency can’t change',
    );
  });

  test('does not convert pitch prices when the currency changes', () => {
    const workspace = buildWorkspace({ gigs: [buildGig()], pitches: [buildPitch()] });
    expect(applyRule(updateGig, workspace, currencyChange)).toMatchObject({
      gigs: [{ currency: 'JPY' }],
      pitches: [{ price: '450' }],
    });
  });

  test('rejects a currency with fewer decimals than a pitch price has', () => {
    const workspace = buildWorkspace({
      gigs: [buildGig()],
      pitches: [buildPitch({ price: '450.5' })],
    });
    expect(getRuleError(updateGig, workspace, currencyChange).message).toContain(
      'Fern Studio has more decimals than JPY allows',
    );
  });
});

describe('duplicateGig', () => {
  test('copies the fields into a new draft at the plan limit', () => {
    const { workspace, value } = getRuleSuccess(duplicateGig, buildAgreedWorkspace(), { gigId });
    expect(workspace.gigs[1]).toEqual({ ...buildGigFields(), ...NEW_DRAFT, id: value });
  });

  test('does not copy pitches', () => {
    expect(applyRule(duplicateGig, buildAgreedWorkspace(), { gigId }).pitches).toHaveLength(1);
  });
});

describe('deleteGig', () => {
  const records = {
    agreements: [buildAgreement({ id: 'past', status: 'cancelled' }), buildAgreement()],
    milestones: [buildMilestone({ agreementId: 'past' })],
    messages: [buildMessage()],
    coachDismissals: [{ gigId, ruleId: 'short_brief' }],
  };

  test('deletes every record of the gig, including past agreements', () => {
    expect(applyRule(deleteGig, buildAgreedWorkspace(records), { gigId })).toEqual(
      buildWorkspace(),
    );
  });

  test('keeps the records of other gigs', () => {
    const expected = buildAgreedWorkspace(records);
    const workspace = { ...expected, gigs: [...expected.gigs, buildGig({ id: 'gig-2' })] };
    expect(applyRule(deleteGig, workspace, { gigId: 'gig-2' })).toEqual(expected);
  });

  test('fails for a missing gig', () => {
    expect(getRuleError(deleteGig, buildWorkspace(), { gigId }).code).toBe('not_found');
  });
});
