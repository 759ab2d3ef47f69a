import { serializeExport } from '../../src/storage/exportFile';
import { waitForReminderSync } from '../support/agreementScreens';
import {
  buildAgreedWorkspace,
  buildGig,
  buildPitch,
  buildWorkspace,
  NOW,
} from '../support/builders';
import { createFakeReminderScheduler } from '../support/fakeReminderScheduler';
import { fillField, openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { selectRequiredTerms } from '../support/termsSheet';

async function launchWithPitch(options?: Parameters<typeof createFakeReminderScheduler>[0]) {
  const reminders = createFakeReminderScheduler(options);
  const workspace = buildWorkspace({ gigs: [buildGig()], pitches: [buildPitch()] });
  return { ...(await renderApp({ workspace, reminders })), reminders };
}

async function confirmAgreement() {
  await pressButton(/Logo for a corner café/);
  await pressButton('Accept Fern Studio');
  await fillField('Scope', 'One logo and two menu boards.');
  await selectRequiredTerms();
  await pressButton('Confirm');
  await waitForReminderSync();
}

test('confirming an agreement requests the permission', async () => {
  const { reminders } = await launchWithPitch();
  await confirmAgreement();

  expect(reminders.requestPermission).toHaveBeenCalledTimes(1);
});

test('granting the request schedules the new deadline', async () => {
  const { reminders } = await launchWithPitch({ promptResult: 'granted' });
  await confirmAgreement();

  expect(reminders.getScheduled()).toMatchObject([{ title: 'Deadline tomorrow' }]);
});

test('a denied request is not repeated, although Android would allow it', async () => {
  const { reminders, restartApp } = await launchWithPitch({ promptResult: 'undetermined' });
  await confirmAgreement();
  await pressButton('Undo');
  await restartApp();
  await confirmAgreement();

  expect(reminders.requestPermission).toHaveBeenCalledTimes(1);
});

test('a rejected request leaves the agreement saved', async () => {
  const { reminders, readWorkspace } = await launchWithPitch();
  reminders.requestPermission.mockRejectedValue(new Error('native module error'));
  await confirmAgreement();

  expect((await readWorkspace()).agreements).toHaveLength(1);
});

test('launch does not request the permission', async () => {
  const { services } = await renderApp({ workspace: buildAgreedWorkspace() });
  await waitForReminderSync();

  expect(services.reminders.requestPermission).not.toHaveBeenCalled();
});

test('the Premium reminder does not request the permission', async () => {
  const { reminders, readWorkspace } = await launchWithPitch();
  await pressButton('New gig');
  await fillField('Title', 'Shop sign');
  await pressButton('Publish');
  await waitForReminderSync();

  expect((await readWorkspace()).preferences.premiumReminderAt).not.toBeNull();
  expect(reminders.requestPermission).not.toHaveBeenCalled();
});

test('an imported agreement does not request the permission', async () => {
  const { services, readWorkspace } = await renderApp();
  const text = serializeExport(buildAgreedWorkspace(), NOW);
  jest
    .mocked(services.files.pickFile)
    .mockResolvedValue({ byteCount: text.length, readText: async () => text });
  await openTab('Profile');
  await pressButton('Import data');
  await pressButton('Import');
  await waitForReminderSync();

  expect((await readWorkspace()).agreements).toHaveLength(1);
  expect(services.reminders.requestPermission).not.toHaveBeenCalled();
});
