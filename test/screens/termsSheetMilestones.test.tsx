import { fireEvent, screen } from '@testing-library/react-native';
import { buildPitchedWorkspace } from '../support/builders';
import { fillField, pressButton, pressControl, selectDate } from '../support/interactions';
import { addMilestoneRow, openAcceptSheet, selectRequiredTerms } from '../support/termsSheet';

async function openMilestoneTerms(amount = '450', currency = 'USD') {
  const { readWorkspace } = await openAcceptSheet({
    workspace: buildPitchedWorkspace({ currency }),
  });
  await selectRequiredTerms('On milestones');
  await fillField('Agreed amount', amount);
  return {
    confirmAndReadMilestones: async () => {
      await pressButton('Confirm');
      return (await readWorkspace()).milestones;
    },
  };
}

describe('the total', () => {
  test('100.40 and 200.30 fit an agreement of 300.70', async () => {
    const { confirmAndReadMilestones } = await openMilestoneTerms('300.70');
    await addMilestoneRow('Sketches', '100.40');
    await addMilestoneRow('Artwork', '200.30');

    expect(await confirmAndReadMilestones()).toMatchObject([
      { title: 'Sketches', amount: '100.4' },
      { title: 'Artwork', amount: '200.3' },
    ]);
  });

  test('one cent over blocks Confirm and states the excess', async () => {
    await openMilestoneTerms('300.70');
    await addMilestoneRow('Sketches', '100.40');
    await addMilestoneRow('Artwork', '200.31');

    expect(screen.getByText('To fix: milestones ($0.01 over)')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  test('shows the remainder after a row is removed', async () => {
    await openMilestoneTerms();
    await pressControl('checkbox', 'Split in 3');
    await pressButton(/^Edit Revisions/);
    await pressButton('Remove Revisions');

    expect(screen.getByText('$300 of $450 assigned · $150 left')).toBeOnTheScreen();
  });
});

describe('a split', () => {
  test.each([
    ['USD', ['333.33', '333.33', '333.34']],
    ['JPY', ['333', '333', '334']],
  ])('of 1,000 %s in three is exact', async (currency, expectedAmounts) => {
    const { confirmAndReadMilestones } = await openMilestoneTerms('1,000', currency);
    await pressControl('checkbox', 'Split in 3');

    expect((await confirmAndReadMilestones()).map(({ amount }) => amount)).toEqual(expectedAmounts);
  });

  test('follows a later amount and deadline', async () => {
    const { confirmAndReadMilestones } = await openMilestoneTerms();
    await pressControl('checkbox', 'Split in 2');
    await fillField('Agreed amount', '600');
    await selectDate('Deadline', '2027-01-28');

    expect(await confirmAndReadMilestones()).toMatchObject([
      { amount: '300', dueDate: '2027-01-18' },
      { amount: '300', dueDate: '2027-01-28' },
    ]);
  });

  test('stays selected when the amount of a row loses focus unchanged', async () => {
    await openMilestoneTerms();
    await pressControl('checkbox', 'Split in 2');
    await pressButton(/^Edit First draft/);
    fireEvent(screen.getByLabelText('Milestone amount'), 'blur', { nativeEvent: {} });

    expect(screen.getByRole('checkbox', { name: 'Split in 2' })).toBeChecked();
  });

  test.each([
    ['Cancel', ['Sketches']],
    ['Replace', ['First draft', 'Final delivery']],
  ])('over typed rows asks first, and %s leaves %j', async (answer, expectedTitles) => {
    const { confirmAndReadMilestones } = await openMilestoneTerms();
    await addMilestoneRow('Sketches', '100');
    await pressControl('checkbox', 'Split in 2');
    await pressButton(answer);

    expect((await confirmAndReadMilestones()).map(({ title }) => title)).toEqual(expectedTitles);
  });
});

describe('a row', () => {
  test('shows its error while collapsed', async () => {
    await openMilestoneTerms();
    await pressButton('Add milestone');
    await pressButton(/^Edit Milestone 1/);

    expect(screen.queryByLabelText('Milestone title')).toBeNull();
    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  });

  test('due after the deadline has a warning that does not block Confirm', async () => {
    await openMilestoneTerms();
    await addMilestoneRow('Aftercare', '50');
    await selectDate('Due date', '2027-02-01');

    expect(screen.getByText('This is after the deadline.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
  });
});
