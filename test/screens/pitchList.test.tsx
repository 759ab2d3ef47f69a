import { screen } from '@testing-library/react-native';
import { addHours } from '../../src/rules/dates';
import type { Pitch } from '../../src/rules/records';
import {
  buildAgreedWorkspace,
  buildAgreement,
  buildGig,
  buildPitch,
  buildWorkspace,
  NOW,
} from '../support/builders';
import { flushUpdates, pressButton, pressControl } from '../support/interactions';
import { openGigDetail } from '../support/openGigDetail';
import { delayWrites } from '../support/slowStorage';

const FERN_PITCH = buildPitch({
  receivedAt: addHours(NOW, -72),
  message: 'Hello,\n\nThree concepts.',
});
const INKWELL_PITCH = buildPitch({
  id: 'pitch-2',
  applicantName: 'Inkwell Signs',
  price: '880',
  days: 10,
});

function openPitchList(pitches: Pitch[] = [FERN_PITCH, INKWELL_PITCH]) {
  return openGigDetail(buildWorkspace({ gigs: [buildGig()], pitches }));
}

describe('comparing', () => {
  test('a row previews a pasted email without its headers', async () => {
    await openPitchList([
      buildPitch({ message: 'From: Fern <hi@fern.example>\nSubject: Logo\n\nThree concepts.' }),
    ]);

    expect(screen.getByText('Three concepts.')).toBeOnTheScreen();
  });

  test('a row shows the price, days, budget position, waiting time and message', async () => {
    await openPitchList([FERN_PITCH]);

    for (const text of [
      '$450',
      '14 days · in budget',
      'Waiting 3 days',
      'Hello, Three concepts.',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('the price strip has a text equivalent', async () => {
    await openPitchList();

    expect(screen.getByRole('img')).toHaveAccessibleName(
      '2 prices: low $450, median $665, high $880. Budget $400 – $700: 1 within, 1 over.',
    );
  });

  test('one pitch has no price strip', async () => {
    await openPitchList([FERN_PITCH]);

    expect(screen.queryByRole('img')).toBeNull();
  });
});

describe('row actions', () => {
  test('the star shortlists its pitch', async () => {
    const { readWorkspace } = await openPitchList();
    await pressControl('checkbox', 'Shortlist Inkwell Signs');

    expect((await readWorkspace()).pitches).toMatchObject([
      { shortlisted: false },
      { shortlisted: true },
    ]);
  });

  test('Decline can be undone', async () => {
    const { readWorkspace } = await openPitchList();
    await pressButton('Decline Fern Studio');
    expect(screen.getByText('Declined')).toBeOnTheScreen();

    await pressButton('Undo');
    expect((await readWorkspace()).pitches).toEqual([FERN_PITCH, INKWELL_PITCH]);
  });

  test('a repeated Decline is ignored while two pitches are being declined', async () => {
    const { services } = await openPitchList();
    delayWrites(services.storage, 200);
    await pressButton('Decline Fern Studio');
    await pressButton('Decline Inkwell Signs');
    await pressButton('Decline Fern Studio');
    await flushUpdates(2000);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('Reopen makes a declined pitch pending', async () => {
    const { readWorkspace } = await openPitchList([buildPitch({ status: 'declined' })]);
    await pressButton('Reopen Fern Studio');

    expect((await readWorkspace()).pitches[0].status).toBe('pending');
  });

  test('Accept opens the terms sheet for its pitch', async () => {
    await openPitchList();
    await pressButton('Accept Inkwell Signs');

    expect(await screen.findByLabelText('Agreed amount')).toHaveDisplayValue('880');
  });

  test('a declined incoming pitch offers the courteous decline', async () => {
    const { services } = await openPitchList([buildPitch({ status: 'declined' })]);
    await pressButton('Reply to Fern Studio');
    await pressButton('Copy');

    expect(await services.clipboard.readText()).toMatch(/^Hello Fern Studio,.*Robin Vale$/s);
  });

  test('an outgoing pitch offers the follow-up', async () => {
    const { services } = await openPitchList([
      buildPitch({ direction: 'mine', applicantName: 'Robin Vale' }),
    ]);
    await pressButton('Follow up as Robin Vale');
    await pressButton('Share');

    expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('following up'));
  });

  test('an archived gig offers no decision', async () => {
    await openGigDetail(
      buildWorkspace({ gigs: [buildGig({ status: 'archived' })], pitches: [FERN_PITCH] }),
    );

    expect(screen.getByText('Fern Studio')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Accept|Decline) / })).toBeNull();
  });
});

describe('on an agreed gig', () => {
  const workspace = buildAgreedWorkspace({
    pitches: [
      { ...FERN_PITCH, status: 'accepted' },
      { ...INKWELL_PITCH, status: 'declined' },
    ],
  });

  test('the accepted row links to its agreement', async () => {
    await openGigDetail(workspace);
    await pressButton('View agreement for Fern Studio');

    expect(screen.getByText(buildAgreement().scope)).toBeOnTheScreen();
  });

  test('a declined row cannot be reopened', async () => {
    await openGigDetail(workspace);

    expect(screen.getByText('Declined')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Reopen/ })).toBeNull();
  });
});
