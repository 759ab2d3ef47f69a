import { createSampleWorkspace } from '../../dev/sampleWorkspace';
import { getLocalDate } from '../../src/rules/dates';
import { findIntegrityError } from '../../src/rules/integrity';
import { isOpenForPitches, needsMyReply } from '../../src/rules/pitches/replyStatus';
import { isPremium } from '../../src/rules/plan';
import { getGigPitches } from '../../src/rules/queries';
import { AGREEMENT_STATUSES, GIG_STATUSES } from '../../src/rules/records';
import { serializeExport } from '../../src/storage/exportFile';
import { NOW } from '../support/builders';
import { readImportText } from '../support/importText';

describe.each([NOW, '2032-02-29T23:59:00.000Z'])('the sample workspace at %s', (now) => {
  const workspace = createSampleWorkspace(now);

  test('passes the field validation of an import', async () => {
    expect(await readImportText(serializeExport(workspace, now))).toMatchObject({ ok: true });
  });

  test('satisfies the cross-record invariants', () => {
    expect(findIntegrityError(workspace)).toBeUndefined();
  });

  test.each([
    ['gigs', GIG_STATUSES],
    ['agreements', AGREEMENT_STATUSES],
  ])('has %s in every status', (collectionName, statuses) => {
    expect(new Set(workspace[collectionName].map(({ status }) => status))).toEqual(
      new Set(statuses),
    );
  });

  test('is on Premium', () => {
    expect(isPremium(workspace.entitlement, now)).toBe(true);
  });

  test('has two pitches that need a reply', () => {
    const pitches = workspace.gigs
      .filter(isOpenForPitches)
      .flatMap(({ id }) => getGigPitches(workspace, id));
    expect(pitches.filter((pitch) => needsMyReply(pitch, now))).toHaveLength(2);
  });

  test('has one overdue agreement', () => {
    const overdueAgreements = workspace.agreements.filter(
      ({ status, deadline }) => status === 'in_progress' && deadline < getLocalDate(now),
    );
    expect(overdueAgreements).toHaveLength(1);
  });
});
