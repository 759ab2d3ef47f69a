import { createMemoryStorage } from '../../dev/memoryStorage';
import exportFixture from '../fixtures/format1/export.json';
import storageFixture from '../fixtures/format1/storage.json';
import { readImportText } from '../support/importText';
import { readStoredWorkspace } from '../support/stores';

const { app, formatVersion, exportedAt, ...records } = exportFixture;

test('a stored workspace of format 1 loads completely', async () => {
  const storage = createMemoryStorage(new Map(Object.entries(storageFixture)));
  expect(await readStoredWorkspace(storage)).toEqual({
    ...records,
    entitlement: {
      premiumActive: true,
      productId: 'premium_monthly',
      expiresAt: '2027-02-08T12:00:00.000Z',
      willRenew: true,
      checkedAt: '2027-01-08T12:00:00.000Z',
    },
    preferences: {
      gigSortOrder: 'newest',
      premiumRemindersEnabled: false,
      premiumReminderAt: '2026-12-04T09:30:00.000Z',
    },
  });
});

test('an export of format 1 is read completely', async () => {
  expect(await readImportText(JSON.stringify(exportFixture))).toEqual({ ok: true, records });
});
