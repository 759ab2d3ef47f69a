import { generateWorkspace } from '../../dev/generatedWorkspace';
import { findIntegrityError } from '../../src/rules/integrity';
import { GIG_STATUSES } from '../../src/rules/records';
import { serializeExport } from '../../src/storage/exportFile';
import { NOW } from '../support/builders';
import { readImportText } from '../support/importText';

const workspace = generateWorkspace(1000, NOW);

test('returns the same workspace for the same arguments', () => {
  expect(generateWorkspace(50, NOW)).toEqual(generateWorkspace(50, NOW));
});

test('satisfies every cross-record invariant', () => {
  expect(findIntegrityError(workspace)).toBeUndefined();
});

test('generates gigs of every status', () => {
  expect(new Set(workspace.gigs.map((gig) => gig.status))).toEqual(new Set(GIG_STATUSES));
});

test('generates about three pitches for each gig', () => {
  expect(workspace.pitches.length / 1000).toBeCloseTo(3, 0);
});

test('1,000 gigs serialize to fewer than 2 million characters', () => {
  expect(JSON.stringify(workspace).length).toBeLessThan(2_000_000);
});

test('passes the field validation of an import', async () => {
  const result = await readImportText(serializeExport(workspace, NOW));
  expect(result.ok).toBe(true);
});
