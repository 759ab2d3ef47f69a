import { fireEvent, screen } from '@testing-library/react-native';
import { addDays, addHours, getLocalDate } from '../../src/rules/dates';
import { buildGig, buildPitchedWorkspace, buildWorkspace, NOW } from '../support/builders';
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
  selectDate,
} from '../support/interactions';
import { openGigDetail } from '../support/openGigDetail';
import { renderApp } from '../support/renderApp';
import { delayWrites } from '../support/slowStorage';
import { openStore, patchWorkspace } from '../support/stores';

const FERN_PITCH =
  'Three concepts for $450, ready in 2 weeks. We ask for a $100 deposit.\n\nThanks,\nFern Studio\nhello@fern.example';

async function navigateToEditor() {
  await pressButton(/Logo for a corner café/);
  await pressButton('Add pitch');
}

async function openEditor() {
  const app = await renderApp({ workspace: buildWorkspace({ gigs: [buildGig()] }) });
  await navigateToEditor();
  return {
    ...app,
    readPitches: async () => (await app.readWorkspace()).pitches,
    pasteText: async (text: string) => {
      await app.services.clipboard.writeText(text);
      await pressButton('Paste a pitch');
    },
  };
}

function getFieldText(label: string) {
  return screen.getByLabelText(label).props.value;
}

describe('pasting', () => {
  test('fills the name, contact, price and days', async () => {
    const { pasteText, readPitches } = await openEditor();
    await pasteText(FERN_PITCH);
    await pressButton('Save');

    expect(await readPitches()).toMatchObject([
      {
        applicantName: 'Fern Studio',
        contactNote: 'hello@fern.example',
        price: '450',
        days: 14,
        message: FERN_PITCH,
        receivedAt: NOW,
      },
    ]);
  });

  test('lists the filled fields', async () => {
    const { pasteText } = await openEditor();
    await pasteText('$450, 2 weeks');

    expect(screen.getByText(/^Filled price and days\./)).toBeOnTheScreen();
  });

  test('into the message field fills the same fields', async () => {
    await openEditor();
    await fillField('Message', FERN_PITCH);

    expect(getFieldText('Proposed price')).toBe('450');
  });

  test('is not triggered by typing', async () => {
    await openEditor();
    for (const text of ['$', '$4', '$45']) await fillField('Message', text);

    expect(getFieldText('Proposed price')).toBe('');
  });

  test('never replaces a typed field', async () => {
    const { pasteText } = await openEditor();
    await fillField('Proposed price', '500');
    await pasteText(FERN_PITCH);

    expect(getFieldText('Proposed price')).toBe('500');
  });

  test('keeps a field that is typed while the clipboard permission is pending', async () => {
    const { services } = await openEditor();
    services.clipboard.readText = () =>
      new Promise((resolve) => setTimeout(resolve, 1000, FERN_PITCH));
    await pressButton('Paste a pitch');
    await fillField('Proposed price', '500');
    await flushUpdates(1000);

    expect(['Proposed price', 'Message'].map(getFieldText)).toEqual(['500', FERN_PITCH]);
  });

  test('twice keeps a typed message', async () => {
    const { pasteText } = await openEditor();
    await fillField('Message', 'Forwarded');
    await pasteText('$450, 2 weeks');
    await pasteText('Thanks again');

    expect(getFieldText('Message')).toBe('Forwarded\n\n$450, 2 weeks\n\nThanks again');
  });

  test('another pitch replaces every field of the first', async () => {
    const { pasteText } = await openEditor();
    await pasteText(FERN_PITCH);
    await pasteText('$380, 5 days');

    expect(['Applicant name', 'Proposed price', 'Message'].map(getFieldText)).toEqual([
      '',
      '380',
      '$380, 5 days',
    ]);
  });

  test('another pitch replaces a pasted one that was restored from a form draft', async () => {
    const { pasteText } = await openEditor();
    await pasteText(FERN_PITCH);
    await pressButton('Back');
    await pressButton('Add pitch');
    await pasteText('$380, 5 days');

    expect(['Applicant name', 'Proposed price', 'Message'].map(getFieldText)).toEqual([
      '',
      '380',
      '$380, 5 days',
    ]);
  });

  test('another pitch replaces the fields of one whose message was cleared', async () => {
    const { pasteText } = await openEditor();
    await pasteText(FERN_PITCH);
    await fillField('Message', '');
    await pasteText('$380, 5 days');

    expect(['Applicant name', 'Proposed price'].map(getFieldText)).toEqual(['', '380']);
  });

  test('offers other amounts as chips', async () => {
    const { pasteText } = await openEditor();
    await pasteText(FERN_PITCH);
    await pressButton('Use $100 deposit as the price');

    expect(getFieldText('Proposed price')).toBe('100');
  });

  test('explains that an hourly rate is not a price', async () => {
    const { pasteText } = await openEditor();
    await pasteText('My rate is $40/hour');

    expect(screen.getByText(/hourly rate/)).toBeOnTheScreen();
  });

  test('an empty clipboard shows an error', async () => {
    const { pasteText } = await openEditor();
    await pasteText('');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing to paste/);
  });

  test('2,600 characters stay in the field, flagged as 600 too long', async () => {
    const { pasteText } = await openEditor();
    await pasteText('x'.repeat(2600));

    expect(getFieldText('Message')).toHaveLength(2600);
    expect(screen.getByRole('alert')).toHaveTextContent(/^600 characters too long/);
  });

  test('an overlong message is shortened in one tap', async () => {
    const { pasteText } = await openEditor();
    await pasteText('😀'.repeat(2600));
    await pressButton('Shorten to fit');

    expect(getFieldText('Message')).toBe('😀'.repeat(2000));
  });

  test('1 MB is rejected and the field keeps its text', async () => {
    await openEditor();
    await fillField('Message', 'Hello');
    await fillField('Message', '$1, '.repeat(250_000));

    expect(getFieldText('Message')).toBe('Hello');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Not pasted/);
  });
});

describe('recording', () => {
  test('Mine fills in the profile name', async () => {
    await openEditor();
    await pressControl('radio', 'Mine');

    expect(getFieldText('Applicant name')).toBe('Robin Vale');
  });

  test('stores an earlier received date', async () => {
    const { pasteText, readPitches } = await openEditor();
    await pasteText(FERN_PITCH);
    await selectDate('Received on', addDays(getLocalDate(NOW), -3));
    await pressButton('Save');

    expect(await readPitches()).toMatchObject([{ receivedAt: '2027-01-05T12:00:00.000Z' }]);
  });

  test('rejects a future received date', async () => {
    const { pasteText } = await openEditor();
    await pasteText(FERN_PITCH);
    await selectDate('Received on', '2027-02-01');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier date.');
  });

  test('Save and add another leaves an empty editor open', async () => {
    const { pasteText, readPitches } = await openEditor();
    await pasteText(FERN_PITCH);
    await pressButton('Save and add another');

    expect(await readPitches()).toHaveLength(1);
    expect(['Applicant name', 'Message'].map(getFieldText)).toEqual(['', '']);
  });

  test('a second tap on Save while storage is slow creates one pitch', async () => {
    const { pasteText, readPitches, services } = await openEditor();
    await pasteText(FERN_PITCH);
    delayWrites(services.storage);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save and add another');
    await flushUpdates(10_000);

    expect(await readPitches()).toHaveLength(1);
  });

  test('unsaved input is restored after a restart', async () => {
    const { restartApp } = await openEditor();
    await fillField('Applicant name', 'Fern Stu');
    await restartApp();
    await navigateToEditor();

    expect(getFieldText('Applicant name')).toBe('Fern Stu');
  });

  test('a pitch restored days later keeps the date on which it was typed', async () => {
    const { services, pasteText, restartApp, readPitches } = await openEditor();
    await pasteText(FERN_PITCH);
    services.clock.setNow(addHours(NOW, 72));
    await restartApp();
    await navigateToEditor();
    await pressButton('Save');

    const [pitch] = await readPitches();
    expect(getLocalDate(pitch.receivedAt)).toBe(getLocalDate(NOW));
  });
});

test('the editor reports a pitch that another app instance deleted', async () => {
  const { services } = await openGigDetail(buildPitchedWorkspace());
  await pressButton('Fern Studio');
  await pressButton('Edit');
  await fillField('Proposed days', '10');
  const otherStore = await openStore(services.storage);
  await otherStore.dispatch(patchWorkspace, { pitches: [] });
  await pressButton('Save');

  expect(screen.getByText('This pitch is gone')).toBeOnTheScreen();
});
