import { archiveGig, publishGig, restoreGig } from '../../src/rules/gigs/gigStatusRules';
import {
  buildAgreedWorkspace,
  buildAgreement,
  buildGig,
  buildPitch,
  buildWorkspace,
  NOW,
  PREMIUM_ENTITLEMENT,
} from '../support/builders';
import { applyRule, getRuleError, RULE_TIME } from '../support/runRule';

const INPUT = { gigId: 'gig-1' };
const DRAFT_GIG = buildGig({ status: 'draft', publishedAt: null });
const ARCHIVED_GIG = buildGig({ status: 'archived' });
const OTHER_ACTIVE_GIG = buildGig({ id: 'gig-2' });
const LAPSED_ENTITLEMENT = { ...PREMIUM_ENTITLEMENT, expiresAt: NOW, willRenew: false };

describe('publishGig', () => {
  test('makes a draft active', () => {
    const { gigs } = applyRule(publishGig, buildWorkspace({ gigs: [DRAFT_GIG] }), INPUT);
    expect(gigs[0]).toMatchObject({ status: 'active', publishedAt: RULE_TIME });
  });

  test.each([
    ['free', null],
    ['lapsed', LAPSED_ENTITLEMENT],
  ])('rejects a second active gig on a %s plan', (_name, entitlement) => {
    const workspace = buildWorkspace({ gigs: [DRAFT_GIG, OTHER_ACTIVE_GIG], entitlement });
    expect(getRuleError(publishGig, workspace, INPUT).code).toBe('active_gig_limit');
  });

  test('succeeds on a lapsed plan once no other gig is active', () => {
    const workspace = buildWorkspace({
      gigs: [DRAFT_GIG, buildGig({ id: 'gig-2', status: 'completed' })],
      entitlement: LAPSED_ENTITLEMENT,
    });
    expect(applyRule(publishGig, workspace, INPUT).gigs[0].status).toBe('active');
  });

  test('allows a second active gig on Premium', () => {
    const workspace = buildWorkspace({
      gigs: [DRAFT_GIG, OTHER_ACTIVE_GIG],
      entitlement: PREMIUM_ENTITLEMENT,
    });
    expect(applyRule(publishGig, workspace, INPUT).gigs[0].status).toBe('active');
  });

  test.each(['active', 'agreed', 'completed', 'archived'])('rejects a gig that is %s', (status) => {
    const workspace = buildWorkspace({ gigs: [buildGig({ status })] });
    expect(getRuleError(publishGig, workspace, INPUT).code).toBe('invalid_state');
  });
});

describe('archiveGig', () => {
  test.each(['draft', 'active', 'completed'])('archives a gig that is %s', (status) => {
    const workspace = buildWorkspace({ gigs: [buildGig({ status })] });
    expect(applyRule(archiveGig, workspace, INPUT).gigs[0].status).toBe('archived');
  });

  test('cancels the agreement of an agreed gig', () => {
    expect(applyRule(archiveGig, buildAgreedWorkspace(), INPUT)).toMatchObject({
      gigs: [{ status: 'archived' }],
      agreements: [{ status: 'cancelled' }],
      pitches: [{ status: 'pending' }],
    });
  });
});

describe('restoreGig', () => {
  test('makes an archived gig an unpublished draft', () => {
    const { gigs } = applyRule(restoreGig, buildWorkspace({ gigs: [ARCHIVED_GIG] }), INPUT);
    expect(gigs[0]).toMatchObject({ status: 'draft', publishedAt: null });
  });

  test('fails when the free plan is at its limit', () => {
    const workspace = buildWorkspace({ gigs: [ARCHIVED_GIG, OTHER_ACTIVE_GIG] });
    expect(getRuleError(restoreGig, workspace, INPUT).code).toBe('active_gig_limit');
  });

  test('succeeds on Premium while another gig is active', () => {
    const workspace = buildWorkspace({
      gigs: [ARCHIVED_GIG, OTHER_ACTIVE_GIG],
      entitlement: PREMIUM_ENTITLEMENT,
    });
    expect(applyRule(restoreGig, workspace, INPUT).gigs[0].status).toBe('draft');
  });

  test('reopens the pitches of a completed gig and keeps its agreement as history', () => {
    const workspace = buildAgreedWorkspace({
      gigs: [ARCHIVED_GIG],
      agreements: [buildAgreement({ status: 'completed' })],
    });
    expect(applyRule(restoreGig, workspace, INPUT)).toMatchObject({
      pitches: [{ status: 'pending' }],
      agreements: workspace.agreements,
    });
  });

  test('keeps pitches declined when the gig was never completed', () => {
    const workspace = buildWorkspace({
      gigs: [ARCHIVED_GIG],
      pitches: [buildPitch({ status: 'declined' })],
    });
    expect(applyRule(restoreGig, workspace, INPUT).pitches).toBe(workspace.pitches);
  });
});
