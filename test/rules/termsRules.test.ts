import { acceptPitch, updateTerms } from '../../src/rules/agreements/termsRules';
import { getAgreementMilestones } from '../../src/rules/queries';
import {
  buildAgreedWorkspace,
  buildAgreement,
  buildGig,
  buildMilestone,
  buildPitch,
  buildWorkspace,
  NOW,
} from '../support/builders';
import { buildAgreementFields, buildMilestoneFields } from '../support/fieldBuilders';
import { applyRule, getRuleError, getRuleSuccess, RULE_TIME } from '../support/runRule';

describe('acceptPitch', () => {
  const draftGig = buildGig({ status: 'draft', publishedAt: null });
  const buildOpenWorkspace = (overrides = {}) =>
    buildWorkspace({
      gigs: [buildGig()],
      pitches: [buildPitch(), buildPitch({ id: 'pitch-2' })],
      ...overrides,
    });
  const buildInput = (overrides = {}, milestones = []) => ({
    pitchId: 'pitch-1',
    fields: buildAgreementFields(overrides),
    milestones,
  });

  test('creates an agreement in the currency of the gig and returns its id', () => {
    const before = buildOpenWorkspace({ gigs: [buildGig({ currency: 'EUR' })] });
    const { workspace, value } = getRuleSuccess(acceptPitch, before, buildInput());
    expect(workspace.agreements).toEqual([
      buildAgreement({ id: value, currency: 'EUR', confirmedAt: RULE_TIME }),
    ]);
  });

  test('sets the statuses of the gig and its pitches', () => {
    expect(applyRule(acceptPitch, buildOpenWorkspace(), buildInput())).toMatchObject({
      gigs: [{ status: 'agreed', publishedAt: NOW }],
      pitches: [{ status: 'accepted' }, { status: 'declined' }],
    });
  });

  test('creates the milestones in order', () => {
    const input = buildInput({ paymentTerms: 'milestones' }, [
      buildMilestoneFields({ title: 'Draft' }),
      buildMilestoneFields({ title: 'Final' }),
    ]);
    const { workspace, value } = getRuleSuccess(acceptPitch, buildOpenWorkspace(), input);
    expect(getAgreementMilestones(workspace, value)).toMatchObject([
      { title: 'Draft', done: false },
      { title: 'Final', done: false },
    ]);
  });

  test('publishes a draft', () => {
    const { gigs } = applyRule(acceptPitch, buildOpenWorkspace({ gigs: [draftGig] }), buildInput());
    expect(gigs[0]).toMatchObject({ status: 'agreed', publishedAt: RULE_TIME });
  });

  test('fails on a draft when the free plan is at its limit', () => {
    const workspace = buildOpenWorkspace({ gigs: [draftGig, buildGig({ id: 'gig-2' })] });
    expect(getRuleError(acceptPitch, workspace, buildInput()).code).toBe('active_gig_limit');
  });

  test('succeeds on an active gig when a lapsed plan is over its limit', () => {
    const workspace = buildOpenWorkspace({ gigs: [buildGig(), buildGig({ id: 'gig-2' })] });
    expect(applyRule(acceptPitch, workspace, buildInput()).gigs[0].status).toBe('agreed');
  });

  test.each([
    { direction: 'mine', client: '', expected: 'Corner Café' },
    { direction: 'mine', client: 'Ada', expected: 'Ada' },
    { direction: 'incoming', client: '', expected: '' },
  ])(
    'with direction $direction, client "$client" becomes "$expected"',
    ({ direction, client, expected }) => {
      const workspace = buildWorkspace({
        gigs: [buildGig({ client })],
        pitches: [buildPitch({ direction })],
      });
      const { gigs } = applyRule(
        acceptPitch,
        workspace,
        buildInput({ counterparty: 'Corner Café' }),
      );
      expect(gigs[0].client).toBe(expected);
    },
  );

  test.each(['pitch-1', 'pitch-2'])('rejects %s once a pitch is accepted', (pitchId) => {
    const workspace = applyRule(acceptPitch, buildOpenWorkspace(), buildInput());
    expect(getRuleError(acceptPitch, workspace, { ...buildInput(), pitchId }).code).toBe(
      'invalid_state',
    );
  });

  test('rejects a declined pitch', () => {
    const workspace = buildOpenWorkspace({ pitches: [buildPitch({ status: 'declined' })] });
    expect(getRuleError(acceptPitch, workspace, buildInput()).message).toContain('Reopen');
  });

  test('rejects a blank deadline', () => {
    expect(
      getRuleError(acceptPitch, buildOpenWorkspace(), buildInput({ deadline: '' })).message,
    ).toBe('Choose a deadline.');
  });

  test('rejects milestone terms without a milestone', () => {
    const input = buildInput({ paymentTerms: 'milestones' });
    expect(getRuleError(acceptPitch, buildOpenWorkspace(), input).message).toContain(
      'at least one milestone',
    );
  });

  test('rejects milestones over the amount', () => {
    const input = buildInput({ amount: '1000' }, [
      buildMilestoneFields({ amount: '600' }),
      buildMilestoneFields({ amount: '500' }),
    ]);
    expect(getRuleError(acceptPitch, buildOpenWorkspace(), input).message).toContain('$100 over');
  });
});

describe('updateTerms', () => {
  const doneMilestone = buildMilestone({ done: true, doneAt: NOW });
  const existingInput = { ...buildMilestoneFields(), id: doneMilestone.id };
  const workspace = buildAgreedWorkspace({ milestones: [doneMilestone] });
  const buildInput = (overrides, milestones) => ({
    agreementId: 'agreement-1',
    fields: buildAgreementFields(overrides),
    milestones,
  });

  test('replaces the terms', () => {
    const { agreements } = applyRule(
      updateTerms,
      workspace,
      buildInput({ amount: '600' }, [existingInput]),
    );
    expect(agreements).toEqual([buildAgreement({ amount: '600' })]);
  });

  test.each([
    { client: 'Fern Studio', expected: 'Corner Café' },
    { client: 'Ada', expected: 'Ada' },
  ])('renaming the counterparty makes client "$client" "$expected"', ({ client, expected }) => {
    const before = buildAgreedWorkspace({
      gigs: [buildGig({ status: 'agreed', client })],
      pitches: [buildPitch({ status: 'accepted', direction: 'mine' })],
      agreements: [buildAgreement({ counterparty: 'Fern Studio' })],
    });
    const { gigs } = applyRule(
      updateTerms,
      before,
      buildInput({ counterparty: 'Corner Café' }, []),
    );
    expect(gigs[0].client).toBe(expected);
  });

  test('keeps the identity of unchanged milestones', () => {
    expect(
      applyRule(updateTerms, workspace, buildInput({ amount: '600' }, [existingInput])).milestones,
    ).toBe(workspace.milestones);
  });

  test('keeps done and doneAt on an edited milestone', () => {
    const { milestones } = applyRule(
      updateTerms,
      workspace,
      buildInput({}, [{ ...existingInput, title: 'Sketches' }]),
    );
    expect(milestones).toEqual([{ ...doneMilestone, title: 'Sketches' }]);
  });

  test('deletes an omitted milestone', () => {
    expect(applyRule(updateTerms, workspace, buildInput({}, [])).milestones).toEqual([]);
  });

  test('rejects an amount below the milestone total', () => {
    expect(
      getRuleError(updateTerms, workspace, buildInput({ amount: '100' }, [existingInput])).message,
    ).toContain('$50 over');
  });

  test('rejects an unknown milestone id', () => {
    expect(
      getRuleError(updateTerms, workspace, buildInput({}, [{ ...existingInput, id: 'missing' }]))
        .code,
    ).toBe('not_found');
  });

  test('rejects a repeated milestone id', () => {
    expect(
      getRuleError(updateTerms, workspace, buildInput({}, [existingInput, existingInput])).code,
    ).toBe('invalid_input');
  });
});
