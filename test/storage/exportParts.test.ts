import { generateWorkspace } from '../../dev/generatedWorkspace';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { createSampleWorkspace } from '../../dev/sampleWorkspace';
import { importRecords } from '../../src/rules/importRecords';
import { serializeExport } from '../../src/storage/exportFile';
import { createExportParts } from '../../src/storage/exportParts';
import { getRecords } from '../../src/storage/snapshot';
import { mapCollections } from '../../src/storage/workspaceSchema';
import { buildGig, buildWorkspace, NOW } from '../support/builders';
import { readImportText } from '../support/importText';
import { openStore } from '../support/stores';

const MAX_BYTE_COUNT = 12_000;

async function importParts(parts) {
  const store = await openStore(createMemoryStorage());
  for (const { text } of parts) {
    await store.dispatch(importRecords, (await readImportText(text)).records);
  }
  return store.getState();
}

function getRecordSets(workspace) {
  return mapCollections((name) => new Set(getRecords(workspace, name)));
}

test('the file name has the local date', () => {
  const localEvening = new Date(2027, 2, 15, 23, 30).toISOString();
  const [part] = createExportParts(buildWorkspace(), localEvening);
  expect(part.fileName).toBe('handsel-2027-03-15.json');
});

describe('a workspace with multibyte text', () => {
  const gigs = ['first', 'second'].map((id) => buildGig({ id, brief: '字'.repeat(5000) }));
  const workspace = buildWorkspace({ gigs });
  const byteCount = Buffer.byteLength(serializeExport(workspace, NOW));

  test('is one part when its UTF-8 size equals the limit', () => {
    expect(createExportParts(workspace, NOW, byteCount)).toHaveLength(1);
  });

  test('is numbered parts when it is one byte over the limit', () => {
    const parts = createExportParts(workspace, NOW, byteCount - 1);
    expect(parts.map((part) => part.fileName)).toEqual([
      'handsel-2027-01-08-part-1-of-2.json',
      'handsel-2027-01-08-part-2-of-2.json',
    ]);
  });
});

test('no part exceeds the limit', () => {
  const parts = createExportParts(generateWorkspace(100, NOW), NOW, MAX_BYTE_COUNT);
  const byteCounts = parts.map((part) => Buffer.byteLength(part.text));
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_BYTE_COUNT);
});

test.each([
  ['in order', (parts) => parts],
  ['in reverse order', (parts) => [...parts].reverse()],
])('importing the parts %s restores every record', async (_name, orderParts) => {
  const workspace = { ...createSampleWorkspace(NOW), entitlement: null };
  const parts = createExportParts(workspace, NOW, MAX_BYTE_COUNT);

  expect(parts.length).toBeGreaterThan(2);
  expect(getRecordSets(await importParts(orderParts(parts)))).toEqual(getRecordSets(workspace));
});

test('a gig that exceeds the limit alone is flagged in its own part', () => {
  const gigs = [buildGig({ id: 'large', brief: '字'.repeat(5000) }), buildGig({ id: 'small' })];
  const parts = createExportParts(buildWorkspace({ gigs }), NOW, MAX_BYTE_COUNT);
  expect(parts.map((part) => part.exceedsLimit)).toEqual([true, false]);
});
