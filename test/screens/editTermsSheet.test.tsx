import { screen } from '@testing-library/react-native';
import { openAgreementDetail } from '../support/agreementScreens';
import { buildAgreedWorkspace, buildAgreement, buildMilestone, NOW } from '../support/builders';
import { fillField, pressButton, pressControl, selectDate } from '../support/interactions';
import { addMilestoneRow } from '../support/termsSheet';

const MILESTONES = [
  buildMilestone({ done: true, doneAt: NOW }),
  buildMilestone({ id: 'milestone-2', title: 'Revisions', sortIndex: 1 }),
];

async function openEditSheet() {
  const app = await openAgreementDetail({
    workspace: buildAgreedWorkspace({
      agreements: [buildAgreement({ paymentTerms: 'milestones' })],
      milestones: MILESTONES,
    }),
  });
  await pressButton('Edit terms');
  return app;
}

test('saves the changed terms', async () => {
  const { readWorkspace } = await openEditSheet();
  await fillField('Agreed amount', '600');
  await selectDate('Deadline', '2027-02-01');
  await pressButton('Save');

  expect((await readWorkspace()).agreements).toEqual([
    buildAgreement({ paymentTerms: 'milestones', amount: '600', deadline: '2027-02-01' }),
  ]);
});

test('an edited milestone stays done', async () => {
  const { readWorkspace } = await openEditSheet();
  await pressButton(/^Edit First draft/);
  await fillField('Milestone title', 'Sketches');
  await pressButton('Save');

  expect((await readWorkspace()).milestones[0]).toEqual({ ...MILESTONES[0], title: 'Sketches' });
});

test('keeps the milestones under another payment condition', async () => {
  const { readWorkspace } = await openEditSheet();
  await pressControl('radio', 'On completion');
  await pressButton('Save');

  expect(await readWorkspace()).toMatchObject({
    agreements: [{ paymentTerms: 'on_completion' }],
    milestones: MILESTONES,
  });
});

test('blocks an amount below the milestone total under another payment condition', async () => {
  await openEditSheet();
  await pressControl('radio', 'Upfront %');
  await fillField('Agreed amount', '250');

  expect(screen.getByText('The milestones are $50 over the agreed $250.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a restored form draft keeps a milestone that was added on Agreement detail', async () => {
  const { readWorkspace } = await openEditSheet();
  await addMilestoneRow('Aftercare', '50');
  await pressButton('Close');
  await pressButton('Add milestone');
  await fillField('Title', 'Print files');
  await fillField('Amount', '100');
  await selectDate('Due date', '2027-01-20');
  await pressButton('Save');
  await pressButton('Edit terms');
  await pressButton('Save');

  const { milestones } = await readWorkspace();
  expect(milestones.map(({ title }) => title)).toEqual([
    'First draft',
    'Revisions',
    'Print files',
    'Aftercare',
  ]);
});

test('lists a new milestone once while its save is finishing', async () => {
  const { services } = await openEditSheet();
  await addMilestoneRow('Aftercare', '150');
  jest.spyOn(services.storage, 'removeItems').mockReturnValue(new Promise(() => undefined));
  await pressButton('Save');

  expect(screen.getAllByRole('button', { name: /^Edit Aftercare/ })).toHaveLength(1);
});
