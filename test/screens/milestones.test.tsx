import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openAgreementDetail } from '../support/agreementScreens';
import { buildAgreedWorkspace, buildAgreement, buildMilestone } from '../support/builders';
import { failWrites } from '../support/failWrites';
import { fillField, flushUpdates, pressButton, selectDate } from '../support/interactions';
import { delayWrites } from '../support/slowStorage';

const ROW_HEIGHT = 60;

function listMilestoneTitles() {
  return screen
    .getAllByRole('checkbox')
    .map(({ props }) => props.accessibilityLabel.replace('Done: ', ''));
}

describe('the editor', () => {
  function openDetail() {
    return openAgreementDetail({
      workspace: buildAgreedWorkspace({
        agreements: [buildAgreement({ amount: '1000' })],
        milestones: [buildMilestone({ amount: '600' })],
      }),
    });
  }

  async function fillNewMilestone({ amount = '400', dueDate = '2027-01-20' } = {}) {
    await pressButton('Add milestone');
    await fillField('Title', 'Delivery');
    await fillField('Amount', amount);
    await selectDate('Due date', dueDate);
  }

  test('appends a new milestone', async () => {
    const { readWorkspace } = await openDetail();
    await fillNewMilestone();
    await pressButton('Save');

    expect(listMilestoneTitles()).toEqual(['First draft', 'Delivery']);
    expect((await readWorkspace()).milestones[1]).toMatchObject({
      amount: '400',
      dueDate: '2027-01-20',
    });
  });

  test('states the available amount', async () => {
    await openDetail();
    await pressButton('Add milestone');

    expect(screen.getByText('$400 of the agreed $1,000 is available.')).toBeVisible();
  });

  test('warns about an excess while the amount is typed', async () => {
    await openDetail();
    await pressButton('Add milestone');
    await fillField('Amount', '400.01');

    expect(screen.getByText('The milestones are $0.01 over the agreed $1,000.')).toBeVisible();
  });

  test('does not save a total above the agreed amount', async () => {
    const { readWorkspace } = await openDetail();
    await fillNewMilestone({ amount: '500' });
    await pressButton('Save');

    expect(screen.getByText('The milestones are $100 over the agreed $1,000.')).toBeVisible();
    expect((await readWorkspace()).milestones).toHaveLength(1);
  });

  test('announces no excess while a valid milestone is saved', async () => {
    await openDetail();
    await fillNewMilestone();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await pressButton('Save');

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  test('does not count an edited milestone twice', async () => {
    const { readWorkspace } = await openDetail();
    await pressButton('Actions for First draft');
    await pressButton('Edit');
    await fillField('Amount', '1000');
    await pressButton('Save');

    expect((await readWorkspace()).milestones).toEqual([buildMilestone({ amount: '1000' })]);
  });

  test('allows a date after the deadline, with a warning', async () => {
    await openDetail();
    await fillNewMilestone({ dueDate: '2027-02-01' });
    expect(screen.getByText('This is after the deadline.')).toBeVisible();

    await pressButton('Save');

    expect(listMilestoneTitles()).toContain('Delivery');
  });

  test('keeps the input when the save fails', async () => {
    const { services } = await openDetail();
    await fillNewMilestone();
    failWrites(services.storage);
    await pressButton('Save');

    expect(screen.getByText(/^Not saved/)).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Delivery');
  });
});

describe('the list', () => {
  function openDetail(titles = ['Sketches', 'Revisions', 'Delivery']) {
    const agreements = [buildAgreement({ paymentTerms: 'milestones' })];
    const milestones = titles.map((title, sortIndex) =>
      buildMilestone({ id: title, title, sortIndex }),
    );
    return openAgreementDetail({ workspace: buildAgreedWorkspace({ agreements, milestones }) });
  }

  async function dragFirstRow(translationY: number, finalState: State = State.END) {
    for (const checkbox of screen.getAllByRole('checkbox')) {
      fireEvent(checkbox, 'layout', { nativeEvent: { layout: { height: ROW_HEIGHT } } });
    }
    await flushUpdates();
    await act(async () =>
      fireGestureHandler(getByGestureTestId('drag-handle-0'), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { translationY },
        { state: finalState, translationY },
      ]),
    );
    await flushUpdates();
  }

  test('a drag moves the milestone', async () => {
    await openDetail();
    await dragFirstRow(2 * ROW_HEIGHT);

    expect(listMilestoneTitles()).toEqual(['Revisions', 'Delivery', 'Sketches']);
  });

  test('a cancelled drag changes nothing', async () => {
    await openDetail();
    await dragFirstRow(2 * ROW_HEIGHT, State.CANCELLED);

    expect(listMilestoneTitles()).toEqual(['Sketches', 'Revisions', 'Delivery']);
  });

  test('a second drag keeps its order when the save of the first one finishes', async () => {
    const { services } = await openDetail();
    delayWrites(services.storage);
    await dragFirstRow(2 * ROW_HEIGHT);
    await dragFirstRow(2 * ROW_HEIGHT);
    // A save is two writes: the document and the index.
    await flushUpdates(2500);

    expect(listMilestoneTitles()).toEqual(['Delivery', 'Sketches', 'Revisions']);
  });

  test('a drag reverts when the save fails', async () => {
    const { services } = await openDetail();
    failWrites(services.storage);
    await dragFirstRow(2 * ROW_HEIGHT);

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(listMilestoneTitles()).toEqual(['Sketches', 'Revisions', 'Delivery']);
  });

  test.each([
    ['Move up', ['Revisions', 'Sketches', 'Delivery']],
    ['Move down', ['Sketches', 'Delivery', 'Revisions']],
    ['Delete', ['Sketches', 'Delivery']],
  ])('%s applies to the selected milestone', async (action, expectedTitles) => {
    await openDetail();
    await pressButton('Actions for Revisions');
    await pressButton(action);

    expect(listMilestoneTitles()).toEqual(expectedTitles);
  });

  test.each([
    ['Sketches', 'Move up'],
    ['Delivery', 'Move down'],
  ])('%s, at the end of the list, has no %s', async (title, action) => {
    await openDetail();
    await pressButton(`Actions for ${title}`);

    expect(screen.queryByRole('button', { name: action })).toBeNull();
  });

  test('payment on milestones keeps its last milestone', async () => {
    await openDetail(['Sketches']);
    await pressButton('Actions for Sketches');
    await pressButton('Delete');

    expect(
      screen.getByText('Payment on milestones needs at least one milestone.'),
    ).toBeOnTheScreen();
    expect(listMilestoneTitles()).toEqual(['Sketches']);
  });
});
