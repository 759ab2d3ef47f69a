import { readImportFile } from '../../src/storage/importFile';
import exportFixture from '../fixtures/format1/export.json';
import { readImportText } from '../support/importText';

const CLEAN_TEXT = JSON.stringify(exportFixture);

const getAtPath = (root, keys) => keys.reduce((value, key) => value[key], root);

/** Reads the fixture with the value at the dotted `path` replaced. Undefined omits the field. */
function readEditedFixture(path, value) {
  const content = JSON.parse(CLEAN_TEXT);
  const keys = path.split('.');
  getAtPath(content, keys.slice(0, -1))[keys.at(-1)] = value;
  return readImportText(JSON.stringify(content));
}

function reverseKeys(_key, value) {
  const isRecord = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isRecord ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

const matchError = (text) => ({ ok: false, message: expect.stringContaining(text) });

test('rejects a file over 50 MB without reading it', async () => {
  const readText = jest.fn();
  expect(await readImportFile({ byteCount: 50 * 1024 * 1024 + 1, readText })).toEqual(
    matchError('50 MB'),
  );
  expect(readText).not.toHaveBeenCalled();
});

test('reports a read error', async () => {
  const readText = () => Promise.reject(new Error('EIO'));
  expect(await readImportFile({ byteCount: 1, readText })).toEqual(matchError('could not be read'));
});

test.each([
  ['an empty file', '\n', 'is empty'],
  ['a truncated file', CLEAN_TEXT.slice(0, -20), 'cut off'],
  ['the JSON of another app', '{"notes":[]}', 'not a Handsel export'],
  ['JSON null', 'null', 'not a Handsel export'],
])('rejects %s', async (_name, text, expectedCause) => {
  expect(await readImportText(text)).toEqual(matchError(expectedCause));
});

test.each([
  ['formatVersion', 99, 'newer version'],
  ['formatVersion', undefined, 'formatVersion is missing'],
  ['gigs', undefined, 'Section gigs: It is missing.'],
  ['gigs.1', null, 'Gig 2: It must be a record'],
  [
    'gigs.1.status',
    'paused',
    'Gig 2 (“Winter menu copy”), field status (“paused”): It must be one of: draft',
  ],
  ['gigs.1.budgetMax', '1', 'field budgetMax (“1”): The maximum can’t be less than the minimum.'],
  ['gigs.1.location', 'x'.repeat(101), 'xxx…”): 1 character too long.'],
  ['gigs.1.tags', [7], 'field tags: It must be text'],
  ['gigs.1.id', '', 'field id: It must not be empty.'],
  ['gigs.4.id', exportFixture.gigs[3].id, 'Two gigs have the same id.'],
  [
    'gigs.1.createdAt',
    '2027-01-08T12:00:00',
    'field createdAt (“2027-01-08T12:00:00”): It must be a real time with its',
  ],
  ['gigs.1.createdAt', '2027-01-08', 'field createdAt (“2027-01-08”): It must be a real time'],
  [
    'gigs.1.createdAt',
    '2027-02-30T12:00:00Z',
    'field createdAt (“2027-02-30T12:00:00Z”): It must be a real time',
  ],
  ['gigs.0.status', 'active', 'has an agreement in progress but is not Agreed'],
  ['profile.currency', 'XYZ', 'Profile, field currency (“XYZ”):'],
  [
    'paymentLinks.0.url',
    'javascript:alert(1)',
    'Payment link 1 (“Invoices”), field url (“javascript:alert(1)”):',
  ],
  [
    'pitches.3.gigId',
    'deleted',
    'Pitch 4 (“Kite Software”), field gigId (“deleted”): No gig in the file has this id.',
  ],
  ['pitches.3.price', '1,200', 'field price (“1,200”): It must be zero or more'],
  ['pitches.3.price', '500.5', 'field price (“500.5”): JPY has no decimals.'],
  ['pitches.3.days', 1.5, 'field days: It must be a whole number.'],
  ['agreements.0.currency', 'XYZ', 'Agreement 1 (“Harbour Kitchen”), field currency (“XYZ”):'],
  ['agreements.0.deadline', '01/02/2027', 'field deadline (“01/02/2027”): It must be a real date'],
  ['agreements.0.gigId', 'deleted', 'field gigId (“deleted”): No gig'],
  ['agreements.0.scope', 'Short', 'field scope (“Short”): Use at least 20 characters.'],
  ['milestones.0.amount', '151', 'add up to more than the agreed amount'],
  [
    'milestones.0.agreementId',
    'deleted',
    'Milestone 1 (“First draft”), field agreementId (“deleted”): No agreement',
  ],
  ['messages.0.body', '', 'Message 1, field body:'],
  ['messages.0.agreementId', 'deleted', 'field agreementId (“deleted”): No agreement'],
  ['savedSearches.0.filters.budget.min', '1e3', 'field filters.budget.min (“1e3”):'],
])('rejects %s = %j', async (path, value, expectedCause) => {
  expect(await readEditedFixture(path, value)).toEqual(matchError(expectedCause));
});

test.each([
  ['gigs.0.createdAt', '2027-01-02T12:00:00Z', '2027-01-02T12:00:00.000Z'],
  ['gigs.0.createdAt', '2027-01-02T14:00:00.123456+02:00', '2027-01-02T12:00:00.123Z'],
  ['gigs.0.budgetMax', null, '400'],
  ['gigs.0.client', undefined, ''],
  ['gigs.0.location', null, ''],
  ['pitches.0.price', '450.00', '450'],
  ['pitches.0.receivedAt', undefined, exportFixture.pitches[0].createdAt],
  ['pitches.0.shortlisted', undefined, false],
  ['pitches.0.privateNote', undefined, ''],
  ['agreements.1.upfrontPct', null, 0],
  ['savedSearches', undefined, []],
])('reads %s = %j as %j', async (path, value, expected) => {
  expect(await readEditedFixture(path, value)).toHaveProperty(`records.${path}`, expected);
});

test.each(['entitlement', 'preferences', 'gigs.0.extra', 'savedSearches.0.filters.extra'])(
  'drops the key %s',
  async (path) => {
    expect(await readEditedFixture(path, { premiumActive: true })).toEqual(
      await readImportText(CLEAN_TEXT),
    );
  },
);

test.each([
  ['a byte-order mark', `\uFEFF${CLEAN_TEXT}`],
  ['indentation and CRLF', JSON.stringify(exportFixture, null, '\t').replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(exportFixture, reverseKeys)],
])('reads a file with %s as the clean file', async (_name, text) => {
  expect(await readImportText(text)).toEqual(await readImportText(CLEAN_TEXT));
});
