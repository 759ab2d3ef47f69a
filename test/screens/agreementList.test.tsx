import { screen } from '@testing-library/react-native';
import { colors } from '../../src/theme/tokens';
import { openAgreementDetail, openAgreementList } from '../support/agreementScreens';
import {
  buildAgreedWorkspace,
  buildAgreement,
  buildMilestone,
  buildWorkspace,
} from '../support/builders';
import {
  flushUpdates,
  pressButton,
  pressControl,
  returnToForeground,
} from '../support/interactions';

function openListWithDeadline(deadline: string) {
  return openAgreementList({
    workspace: buildAgreedWorkspace({ agreements: [buildAgreement({ deadline })] }),
  });
}

test('the empty state explains how to start an agreement', async () => {
  await openAgreementList({ workspace: buildWorkspace() });

  expect(screen.getByText('Accept a pitch to start an agreement.')).toBeVisible();
});

test('a card summarizes its agreement', async () => {
  await openAgreementList();

  expect(screen.getByRole('button', { name: /Logo for a corner café/ })).toHaveTextContent(
    /Due Jan 22.*With Fern Studio.*\$450.*No milestones/,
  );
});

test('a card shows the progress made on the detail screen', async () => {
  const milestones = [
    buildMilestone(),
    buildMilestone({ id: 'milestone-2', title: 'Revisions', sortIndex: 1 }),
  ];
  await openAgreementDetail({ workspace: buildAgreedWorkspace({ milestones }) });
  await pressControl('checkbox', 'Done: First draft');
  await pressButton('Back');

  expect(screen.getByText('1 of 2 milestones done')).toBeVisible();
});

test('an overdue deadline is red', async () => {
  await openListWithDeadline('2027-01-06');

  expect(screen.getByText('2 days overdue')).toHaveStyle({ color: colors.error });
});

test('the badge updates when the app stays open past midnight', async () => {
  const { services } = await openListWithDeadline('2027-01-08');
  expect(screen.getByText('Due today')).toBeVisible();

  services.clock.setNow(new Date('2027-01-09T00:00:10').toISOString());
  await flushUpdates(60_000);

  expect(screen.getByText('1 day overdue')).toBeVisible();
});

test('the badge updates when the app returns the next day', async () => {
  const { services } = await openListWithDeadline('2027-01-08');

  services.clock.setNow(new Date('2027-01-09T08:00:00').toISOString());
  await returnToForeground();

  expect(screen.getByText('1 day overdue')).toBeVisible();
});
