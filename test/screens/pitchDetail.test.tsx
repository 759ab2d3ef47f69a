import { screen } from '@testing-library/react-native';
import MissingRecordView from '../../src/components/layout/MissingRecordView';
import type { Pitch } from '../../src/rules/records';
import { buildAgreedWorkspace, buildGig, buildPitch, buildWorkspace } from '../support/builders';
import { pressButton, pressControl } from '../support/interactions';
import { openGigDetail } from '../support/openGigDetail';

jest.mock('../../src/components/layout/MissingRecordView', () => jest.fn(() => null));

async function openPitch(overrides: Partial<Pitch> = {}) {
  const pitch = buildPitch(overrides);
  const app = await openGigDetail(buildWorkspace({ gigs: [buildGig()], pitches: [pitch] }));
  await pressButton(pitch.applicantName);
  return { ...app, readPitches: async () => (await app.readWorkspace()).pitches };
}

test('shows the whole message and the private note', async () => {
  const message = `${'Three concepts. '.repeat(100)}Ask for Dana.`;
  await openPitch({ message, privateNote: 'Lovely lettering' });

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByText('Lovely lettering')).toBeOnTheScreen();
});

test('Copy contact writes the contact note to the clipboard', async () => {
  const { services } = await openPitch({ contactNote: 'hello@fern.example' });
  await pressButton('Copy contact');

  expect(await services.clipboard.readText()).toBe('hello@fern.example');
});

test('Edit opens the pitch in the editor', async () => {
  await openPitch();
  await pressButton('Edit');

  expect(screen.getByLabelText('Applicant name')).toHaveDisplayValue('Fern Studio');
});

test('the star removes the pitch from the shortlist', async () => {
  const { readPitches } = await openPitch({ shortlisted: true });
  await pressControl('checkbox', 'Shortlist Fern Studio');

  expect(await readPitches()).toMatchObject([{ shortlisted: false }]);
});

test.each([
  ['Decline', 'pending', 'declined'],
  ['Reopen', 'declined', 'pending'],
] as const)('%s changes the status from %s to %s', async (label, status, expectedStatus) => {
  const { readPitches } = await openPitch({ status });
  await pressButton(label);

  expect(await readPitches()).toMatchObject([{ status: expectedStatus }]);
});

test('Accept opens the terms sheet', async () => {
  await openPitch();
  await pressButton('Accept');

  expect(await screen.findByLabelText('Agreed amount')).toHaveDisplayValue('450');
});

test.each([
  ['incoming', 'Reply with a courteous decline', /Thank you for your pitch/],
  ['mine', 'Follow up', /following up on my pitch/],
] as const)('direction %s offers “%s”', async (direction, label, expectedText) => {
  const { services } = await openPitch({ direction });
  await pressButton(label);
  await pressButton('Copy');

  expect(await services.clipboard.readText()).toMatch(expectedText);
});

describe('Delete', () => {
  test('returns to the gig without rendering the missing record view', async () => {
    await openPitch();
    await pressButton('Delete');

    expect(screen.getByText('No pitches yet')).toBeOnTheScreen();
    expect(MissingRecordView).not.toHaveBeenCalled();
  });

  test('can be undone', async () => {
    const { readPitches } = await openPitch();
    await pressButton('Delete');
    await pressButton('Undo');

    expect(await readPitches()).toEqual([buildPitch()]);
  });
});

describe('on an agreed gig', () => {
  const workspace = buildAgreedWorkspace({
    pitches: [
      buildPitch({ status: 'accepted' }),
      buildPitch({ id: 'pitch-2', applicantName: 'Inkwell Signs', status: 'declined' }),
    ],
  });

  test('the accepted pitch is read-only', async () => {
    await openGigDetail(workspace);
    await pressButton('Fern Studio');

    expect(screen.getByText(/can’t be changed/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Edit|Delete|Decline|Shortlist)/)).toBeNull();
  });

  test('a declined pitch explains why it cannot be reopened', async () => {
    await openGigDetail(workspace);
    await pressButton('Inkwell Signs');

    expect(screen.getByText(/Another pitch was accepted/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reopen' })).toBeNull();
  });
});
