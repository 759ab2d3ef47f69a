import { importRecords, planImport } from '../../src/rules/importRecords';
import records from '../fixtures/format1/export.json';
import {
  buildGig,
  buildPaymentLink,
  buildPitch,
  buildWorkspace,
  NOW,
  PREMIUM_ENTITLEMENT,
} from '../support/builders';

const CONTEXT = { now: NOW, locale: 'en-US', createId: () => 'unused' };
const EDITED_GIG = buildGig({ id: records.gigs[0].id, title: 'Edited on this device' });

const importFixture = (overrides) => importRecords(buildWorkspace(overrides), records, CONTEXT);

describe('importRecords', () => {
  test('adds a new gig with all its records', () => {
    const { gigs, pitches, agreements, milestones, messages, coachDismissals } = records;
    expect(importFixture({}).workspace).toMatchObject({
      gigs,
      pitches,
      agreements,
      milestones,
      messages,
      coachDismissals,
    });
  });

  test('leaves an existing gig and its records unchanged', () => {
    expect(importFixture({ gigs: [EDITED_GIG] }).workspace).toMatchObject({
      gigs: [EDITED_GIG, ...records.gigs.slice(1)],
      pitches: records.pitches.slice(2),
      agreements: records.agreements.slice(0, 2),
      milestones: [],
      messages: [],
      coachDismissals: [],
    });
  });

  test('replaces the profile on a device with no gigs', () => {
    expect(importFixture({}).workspace.profile).toEqual(records.profile);
  });

  test('keeps the profile on a device with a gig', () => {
    expect(importFixture({ gigs: [buildGig()] }).workspace.profile.id).toBe('profile-1');
  });

  test('adds links by id, after the existing ones', () => {
    const link = buildPaymentLink({ id: records.paymentLinks[0].id, label: 'Mine', sortIndex: 4 });
    expect(importFixture({ paymentLinks: [link] }).workspace.paymentLinks).toEqual([
      { ...link, sortIndex: 0 },
      { ...records.paymentLinks[1], sortIndex: 1 },
    ]);
  });

  test('keeps a saved search that has the same id', () => {
    const savedSearches = [{ ...records.savedSearches[0], name: 'Mine' }];
    expect(importFixture({ savedSearches }).workspace.savedSearches).toBe(savedSearches);
  });

  test('keeps active gigs past the limit of the free plan', () => {
    const { gigs } = importFixture({ gigs: [buildGig()] }).workspace;
    expect(gigs.filter(({ status }) => status === 'active')).toHaveLength(2);
  });

  test('keeps the entitlement of the device', () => {
    expect(importFixture({ entitlement: PREMIUM_ENTITLEMENT }).workspace.entitlement).toBe(
      PREMIUM_ENTITLEMENT,
    );
  });

  test('fails when a new pitch has the id of a pitch of another gig', () => {
    const pitches = [buildPitch({ id: records.pitches[0].id })];
    expect(importFixture({ gigs: [buildGig()], pitches }).error.message).toContain('same id');
  });
});

describe('planImport', () => {
  test('counts the added and the skipped records', () => {
    expect(planImport(buildWorkspace({ gigs: [EDITED_GIG] }), records)).toMatchObject({
      added: {
        gigs: 4,
        pitches: 2,
        agreements: 2,
        milestones: 0,
        paymentLinks: 2,
        savedSearches: 1,
      },
      skipped: { gigs: 1, pitches: 2, agreements: 1, milestones: 2, messages: 2 },
      replacesProfile: false,
      hasChanges: true,
    });
  });

  test('reports a profile replacement on a device with no gigs', () => {
    expect(planImport(buildWorkspace(), records).replacesProfile).toBe(true);
  });

  test('reports no changes for a file that was already imported', () => {
    expect(planImport(importFixture({}).workspace, records).hasChanges).toBe(false);
  });
});
