import { screen } from '@testing-library/react-native';
import { openAgreementDetail } from '../support/agreementScreens';
import {
  buildAgreedWorkspace,
  buildAgreement,
  buildGig,
  buildMessage,
  buildMilestone,
  buildPitch,
  buildWorkspace,
  NOW,
} from '../support/builders';
import { fillField, openTab, pressButton, pressControl } from '../support/interactions';

function openDetail(overrides: Parameters<typeof buildAgreedWorkspace>[0] = {}) {
  return openAgreementDetail({ workspace: buildAgreedWorkspace(overrides) });
}

describe('terms', () => {
  test('a long scope is collapsed until Show full scope is pressed', async () => {
    const scope = 'One logo and two menu boards. '.repeat(20).trim();
    await openDetail({ agreements: [buildAgreement({ scope })] });
    expect(screen.queryByText(scope)).toBeNull();

    await pressButton('Show full scope');
    expect(screen.getByText(scope)).toBeVisible();
  });

  test('upfront terms show both sums', async () => {
    await openDetail({
      agreements: [buildAgreement({ paymentTerms: 'upfront_pct', upfrontPct: 30 })],
    });

    expect(screen.getByText('30% upfront ($135), then $315 on completion')).toBeVisible();
  });

  test('Edit terms updates the terms on screen', async () => {
    await openDetail();
    await pressButton('Edit terms');
    await fillField('Agreed amount', '500');
    await pressButton('Save');

    expect(screen.getByText('$500')).toBeVisible();
  });

  test('closing the sheet that the coach opened reveals the agreement', async () => {
    await openDetail({ agreements: [buildAgreement({ amount: '900' })] });
    await pressButton('View gig');
    await pressButton(/upfront/i);
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Edit terms' })).toBeVisible();
  });

  test('Copy puts the terms on the clipboard', async () => {
    const { services } = await openDetail();
    await pressButton('Share terms');
    await pressButton('Copy');

    expect(await services.clipboard.readText()).toContain('One logo and two menu boards.');
  });

  test('Share passes the terms to the share sheet', async () => {
    const { services } = await openDetail();
    await pressButton('Share terms');
    await pressButton('Share');

    expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('Amount: $450'));
  });
});

describe('Mark completed', () => {
  test('is disabled while a milestone is not done', async () => {
    await openDetail({ milestones: [buildMilestone()] });

    expect(screen.getByRole('button', { name: 'Mark completed' })).toBeDisabled();
    expect(screen.getByText('1 milestone still to do')).toBeVisible();
  });

  test('completes the agreement and the gig once every milestone is done', async () => {
    const { readWorkspace } = await openDetail({ milestones: [buildMilestone()] });
    await pressControl('checkbox', 'Done: First draft');
    await pressButton('Mark completed');

    expect(await readWorkspace()).toMatchObject({
      agreements: [{ status: 'completed' }],
      gigs: [{ status: 'completed' }],
    });
  });

  test('can be undone', async () => {
    const { readWorkspace } = await openDetail({
      milestones: [buildMilestone({ done: true, doneAt: NOW })],
    });
    await pressButton('Mark completed');
    await pressButton('Undo');

    expect((await readWorkspace()).agreements).toMatchObject([{ status: 'in_progress' }]);
  });

  test.each([
    ['Mark completed', 'completed'],
    ['Not yet', 'in_progress'],
  ])('without milestones, answering "%s" leaves the status %s', async (answer, status) => {
    const { readWorkspace } = await openDetail();
    await pressButton('Mark completed');
    await pressButton(answer);

    expect((await readWorkspace()).agreements).toMatchObject([{ status }]);
  });
});

describe('Cancel agreement', () => {
  test.each([
    ['Cancel agreement', 'cancelled'],
    ['Keep it', 'in_progress'],
  ])('answering "%s" leaves the status %s', async (answer, status) => {
    const { readWorkspace } = await openDetail();
    await pressButton('Cancel agreement');
    await pressButton(answer);

    expect((await readWorkspace()).agreements).toMatchObject([{ status }]);
  });
});

test('an ended agreement is read-only', async () => {
  await openAgreementDetail({
    workspace: buildWorkspace({
      gigs: [buildGig()],
      pitches: [buildPitch()],
      agreements: [buildAgreement({ status: 'cancelled' })],
      milestones: [buildMilestone()],
      messages: [buildMessage()],
    }),
  });

  const buttonNames = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(buttonNames).toEqual(['Back', 'Share terms', 'View gig']);
  expect(screen.getByRole('checkbox', { name: 'Done: First draft' })).toBeDisabled();
});

describe('messages', () => {
  test('a new message shows its direction and time', async () => {
    const { services } = await openDetail();
    services.clock.setNow(new Date('2027-01-08T14:30:00').toISOString());
    await pressButton('Add message');
    await pressControl('radio', 'Received');
    await fillField('Message', 'The sketches look good.');
    await pressButton('Save');

    expect(screen.getByText('The sketches look good.')).toBeVisible();
    expect(screen.getByText('Received')).toBeVisible();
    expect(screen.getByText('Jan 8, 2027 2:30 PM')).toBeVisible();
  });

  test('a blank message is flagged', async () => {
    await openDetail();
    await pressButton('Add message');
    await fillField('Message', '  ');
    await pressButton('Save');

    expect(screen.getByText('Enter a message.')).toBeVisible();
  });

  test('an unsaved message survives a restart', async () => {
    const { restartApp } = await openDetail();
    await pressButton('Add message');
    await fillField('Message', 'Asked about');
    await restartApp();
    await openTab('Agreements');
    await pressButton(/Logo for a corner café/);
    await pressButton('Add message');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Asked about');
  });

  test('Delete removes the message', async () => {
    const { readWorkspace } = await openDetail({ messages: [buildMessage()] });
    await pressButton(/^Delete message sent/);

    expect((await readWorkspace()).messages).toEqual([]);
  });

  test('Undo restores a deleted message', async () => {
    await openDetail({ messages: [buildMessage()] });
    await pressButton(/^Delete message sent/);
    await pressButton('Undo');

    expect(screen.getByText('Sent the first sketches.')).toBeVisible();
  });
});
