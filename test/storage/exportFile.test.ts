import { createMemoryStorage } from '../../dev/memoryStorage';
import { importRecords } from '../../src/rules/importRecords';
import { EMPTY_WORKSPACE } from '../../src/rules/workspace';
import { serializeExport } from '../../src/storage/exportFile';
import {
  buildAgreedWorkspace,
  buildMessage,
  buildWorkspace,
  NOW,
  PREMIUM_ENTITLEMENT,
} from '../support/builders';
import { readImportText } from '../support/importText';
import { openStore, readStoredWorkspace, seedStore } from '../support/stores';
import { CHANGES } from './ruleChanges';

test('an export has the header and the records, but no entitlement or preferences', () => {
  const workspace = buildAgreedWorkspace({ entitlement: PREMIUM_ENTITLEMENT });
  const { entitlement, preferences, ...records } = workspace;
  expect(JSON.parse(serializeExport(workspace, NOW))).toEqual({
    app: 'handsel',
    formatVersion: 1,
    exportedAt: NOW,
    ...records,
  });
});

test.each([
  ['no profile', EMPTY_WORKSPACE],
  ['only a profile', buildWorkspace()],
  [
    'quotes, line breaks, emoji and markup',
    buildAgreedWorkspace({
      messages: [buildMessage({ body: ' "Hi"\r\n🎨 <script>x</script>\u2028\\ ' })],
    }),
  ],
])(
  'an export with %s, imported twice on a fresh install, restores the data once',
  async (_name, workspace) => {
    const storage = createMemoryStorage();
    const store = await openStore(storage);
    const { records } = await readImportText(serializeExport(workspace, NOW));
    await store.dispatch(importRecords, records);
    await store.dispatch(importRecords, records);
    expect(await readStoredWorkspace(storage)).toEqual(workspace);
  },
);

test.each(CHANGES)(
  'an export after $name is read back unchanged',
  async ({ rule, input, before }) => {
    const store = await seedStore(createMemoryStorage(), before);
    const { change } = await store.dispatch(rule, input);
    const { entitlement, preferences, ...records } = change.after;
    expect(await readImportText(serializeExport(change.after, NOW))).toEqual({ ok: true, records });
  },
);
