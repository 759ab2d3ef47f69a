import {
  addPitch,
  declinePitch,
  deletePitch,
  reopenPitch,
  setPitchShortlisted,
  updatePitch,
} from '../../src/rules/pitches/pitchRules';
import { buildAgreedWorkspace, buildGig, buildPitch, buildWorkspace } from '../support/builders';
import { buildPitchFields } from '../support/fieldBuilders';
import { applyRule, getRuleError, getRuleSuccess, RULE_TIME } from '../support/runRule';

const gigId = 'gig-1';
const pitchId = 'pitch-1';
const fields = buildPitchFields();
const WORKSPACE = buildWorkspace({ gigs: [buildGig()], pitches: [buildPitch()] });

test.each(['draft', 'active'])('addPitch adds a pending pitch to a gig that is %s', (status) => {
  const { workspace, value } = getRuleSuccess(
    addPitch,
    buildWorkspace({ gigs: [buildGig({ status })] }),
    { gigId, fields },
  );
  expect(workspace.pitches).toEqual([buildPitch({ id: value, createdAt: RULE_TIME })]);
});

test.each(['agreed', 'completed', 'archived'])('addPitch rejects a gig that is %s', (status) => {
  const workspace = buildWorkspace({ gigs: [buildGig({ status })] });
  expect(getRuleError(addPitch, workspace, { gigId, fields }).code).toBe('invalid_state');
});

test.each(Object.entries({ addPitch, updatePitch }))(
  '%s validates the price in the currency of the gig',
  (_name, rule) => {
    const workspace = { ...WORKSPACE, gigs: [buildGig({ currency: 'JPY' })] };
    const input = { gigId, pitchId, fields: buildPitchFields({ price: '500.5' }) };
    expect(getRuleError(rule, workspace, input).code).toBe('invalid_input');
  },
);

test('updatePitch replaces the fields', () => {
  const input = { pitchId, fields: buildPitchFields({ price: '500' }) };
  expect(applyRule(updatePitch, WORKSPACE, input).pitches).toEqual([buildPitch({ price: '500' })]);
});

test('setPitchShortlisted sets the flag', () => {
  const { pitches } = applyRule(setPitchShortlisted, WORKSPACE, { pitchId, shortlisted: true });
  expect(pitches[0].shortlisted).toBe(true);
});

test('declinePitch declines a pending pitch', () => {
  expect(applyRule(declinePitch, WORKSPACE, { pitchId }).pitches[0].status).toBe('declined');
});

test('reopenPitch makes a declined pitch pending', () => {
  const workspace = { ...WORKSPACE, pitches: [buildPitch({ status: 'declined' })] };
  expect(applyRule(reopenPitch, workspace, { pitchId })).toEqual(WORKSPACE);
});

test('reopenPitch fails while another pitch is accepted', () => {
  const pitches = [
    buildPitch({ status: 'accepted' }),
    buildPitch({ id: 'other', status: 'declined' }),
  ];
  expect(
    getRuleError(reopenPitch, buildAgreedWorkspace({ pitches }), { pitchId: 'other' }).code,
  ).toBe('invalid_state');
});

test('deletePitch removes the pitch', () => {
  expect(applyRule(deletePitch, WORKSPACE, { pitchId }).pitches).toEqual([]);
});

describe.each(
  Object.entries({ updatePitch, setPitchShortlisted, declinePitch, reopenPitch, deletePitch }),
)('%s', (_name, rule) => {
  const input = { pitchId, fields, shortlisted: true };

  test('rejects an accepted pitch', () => {
    expect(getRuleError(rule, buildAgreedWorkspace(), input).message).toContain(
      'has been accepted',
    );
  });

  test('fails for a missing pitch', () => {
    expect(getRuleError(rule, buildWorkspace(), input).code).toBe('not_found');
  });
});
