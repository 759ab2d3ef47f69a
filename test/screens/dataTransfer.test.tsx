import { screen } from '@testing-library/react-native';
import { serializeExport } from '../../src/storage/exportFile';
import {
  buildAgreedWorkspace,
  buildGig,
  buildMessage,
  buildPaymentLink,
  buildWorkspace,
  NOW,
} from '../support/builders';
import { failWrites } from '../support/failWrites';
import { flushUpdates, pressButton } from '../support/interactions';
import { openProfile } from '../support/openProfile';

const WORKSPACE = buildAgreedWorkspace({ paymentLinks: [buildPaymentLink()] });
const EXPORT_TEXT = serializeExport(WORKSPACE, NOW);
const TRUNCATED_TEXT = EXPORT_TEXT.slice(0, 100);

async function pickImportFile(text: string, workspace = buildWorkspace()) {
  const app = await openProfile({ workspace });
  app.services.files.pickFile.mockResolvedValue({
    byteCount: text.length,
    readText: async () => text,
  });
  await pressButton('Import data');
  return app;
}

describe('Export data', () => {
  test('is described as the only backup', async () => {
    await openProfile();

    expect(screen.getByText(/an export is your only backup/)).toBeOnTheScreen();
  });

  test('saves the workspace to a dated file', async () => {
    const { services } = await openProfile({ workspace: WORKSPACE });
    await pressButton('Export data');

    expect(services.files.saveFile).toHaveBeenCalledWith('handsel-2027-01-08.json', EXPORT_TEXT);
    expect(screen.getByText('Data exported')).toBeOnTheScreen();
  });

  test('reports nothing when it is cancelled', async () => {
    const { services } = await openProfile();
    services.files.saveFile.mockResolvedValue('cancelled');
    await pressButton('Export data');

    expect(screen.queryByText(/exported/i)).toBeNull();
  });

  test('reports a failed write', async () => {
    const { services } = await openProfile();
    services.files.saveFile.mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Export data');

    expect(screen.getByText('Nothing was exported')).toBeOnTheScreen();
  });

  test('warns when one gig alone exceeds the import limit', async () => {
    const body = '字'.repeat(2000);
    const messages = Array.from({ length: 9000 }, (_, index) =>
      buildMessage({ id: `message-${index}`, body }),
    );
    await openProfile({ workspace: buildAgreedWorkspace({ messages }) });
    await pressButton('Export data');

    expect(screen.getByText(/over the 50 MB import limit/)).toBeOnTheScreen();
  });
});

describe('Export data over 50 MB', () => {
  async function startLargeExport() {
    const brief = '字'.repeat(5000);
    const gigs = Array.from({ length: 3500 }, (_, index) =>
      buildGig({ id: `gig-${index}`, brief }),
    );
    const app = await openProfile({ workspace: buildWorkspace({ gigs }) });
    await pressButton('Export data');
    return app.services.files;
  }

  test('saves each part after a confirmation', async () => {
    const { saveFile } = await startLargeExport();
    await pressButton('Export');

    expect(saveFile.mock.calls.map(([fileName]) => fileName)).toEqual([
      'handsel-2027-01-08-part-1-of-2.json',
      'handsel-2027-01-08-part-2-of-2.json',
    ]);
  });

  test('reports an incomplete export when a later part is cancelled', async () => {
    const { saveFile } = await startLargeExport();
    saveFile.mockResolvedValueOnce('saved').mockResolvedValueOnce('cancelled');
    await pressButton('Export');

    expect(screen.getByText('The export is incomplete')).toBeOnTheScreen();
  });
});

describe('Import data', () => {
  test('names the counts in its confirmation', async () => {
    await pickImportFile(EXPORT_TEXT);

    expect(
      screen.getByText(/^This adds 1 gig, 1 pitch, 1 agreement and 1 payment link\./),
    ).toBeOnTheScreen();
  });

  test('adds the records on Import', async () => {
    const { readWorkspace } = await pickImportFile(EXPORT_TEXT);
    await pressButton('Import');

    expect(await readWorkspace()).toEqual(WORKSPACE);
  });

  test('changes nothing on Cancel', async () => {
    const { readWorkspace } = await pickImportFile(EXPORT_TEXT);
    await pressButton('Cancel');

    expect(await readWorkspace()).toEqual(buildWorkspace());
  });

  test('warns that the profile is replaced on a device with no gigs', async () => {
    await pickImportFile(EXPORT_TEXT);

    expect(screen.getByText(/Your profile is replaced/)).toBeOnTheScreen();
  });

  test('names the records that it skips', async () => {
    await pickImportFile(EXPORT_TEXT, buildWorkspace({ gigs: [buildGig()] }));

    expect(
      screen.getByText(
        'This adds 1 payment link. It skips 1 gig that you already have. Nothing on this device is replaced.',
      ),
    ).toBeOnTheScreen();
  });

  test('reports a file with no new records', async () => {
    await pickImportFile(EXPORT_TEXT, WORKSPACE);

    expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  });

  test('keeps the cause of an error on screen', async () => {
    await pickImportFile(TRUNCATED_TEXT);
    await flushUpdates(60_000);

    expect(screen.getByText(/^This file is cut off/)).toBeOnTheScreen();
  });

  test('Dismiss removes the error', async () => {
    await pickImportFile(TRUNCATED_TEXT);
    await pressButton('Dismiss');

    expect(screen.queryByText(/^This file is cut off/)).toBeNull();
  });

  test('reports a failed save', async () => {
    const { services } = await pickImportFile(EXPORT_TEXT);
    failWrites(services.storage);
    await pressButton('Import');

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  });

  test('reports a file picker error', async () => {
    const { services } = await openProfile();
    services.files.pickFile.mockRejectedValue(new Error('EACCES'));
    await pressButton('Import data');

    expect(screen.getByText('Nothing was imported')).toBeOnTheScreen();
  });
});

describe.each([
  ['Export data', 'saveFile'],
  ['Import data', 'pickFile'],
])('while %s is pending', (label, method) => {
  async function startPendingTransfer() {
    const { services } = await openProfile();
    services.files[method].mockReturnValue(new Promise(() => {}));
    await pressButton(label);
    return services.files[method];
  }

  test('its button is busy', async () => {
    await startPendingTransfer();

    expect(screen.getByRole('button', { name: label })).toBeBusy();
  });

  test('a second tap is ignored', async () => {
    const fileMethod = await startPendingTransfer();
    await pressButton(label);

    expect(fileMethod).toHaveBeenCalledTimes(1);
  });
});
