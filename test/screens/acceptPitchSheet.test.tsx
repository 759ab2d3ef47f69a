import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  buildGig,
  buildPitch,
  buildPitchedWorkspace,
  PREMIUM_ENTITLEMENT,
} from '../support/builders';
import { failWrites } from '../support/failWrites';
import {
  fillField,
  flushUpdates,
  pressAndroidBack,
  pressButton,
  pressControl,
} from '../support/interactions';
import { delayWrites } from '../support/slowStorage';
import { isTermsSheetOpen, openAcceptSheet, selectRequiredTerms } from '../support/termsSheet';

describe('the form', () => {
  test('shows the count of pitches to decline', async () => {
    await openAcceptSheet();
    expect(screen.getByText('With Fern Studio. 1 other pitch will be declined.')).toBeOnTheScreen();
  });

  test('flags and names the missing terms while Confirm is disabled', async () => {
    await openAcceptSheet();

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
    expect(screen.getByText('Choose a deadline.')).toBeOnTheScreen();
    expect(
      screen.getByText('Still needed: deadline, payment conditions, payment method'),
    ).toBeOnTheScreen();
  });

  test('opens with the deadline as its only error, and a note on each other missing term', async () => {
    await openAcceptSheet();

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a deadline.');
    expect(screen.getByText('Choose when the payment is made.')).toBeOnTheScreen();
    expect(screen.getByText('Say how the payment will be made.')).toBeOnTheScreen();
  });

  test('marks a prefilled term as invalid once it is cleared', async () => {
    await openAcceptSheet();
    await fillField('Scope', '');

    expect(screen.getByLabelText('Scope')).toHaveProp('aria-invalid', true);
  });

  test('shows the two sums of an upfront percentage', async () => {
    await openAcceptSheet();
    await pressControl('radio', 'Upfront %');
    await fillField('Upfront percentage', '30');

    expect(screen.getByText('$135 upfront')).toBeOnTheScreen();
    expect(screen.getByText('$315 on completion')).toBeOnTheScreen();
  });

  test.each([
    ['500', 0],
    ['500.01', 1],
  ])('%s on completion shows %i payment safety tips', async (amount, tipCount) => {
    await openAcceptSheet();
    await pressControl('radio', 'On completion');
    await fillField('Agreed amount', amount);

    expect(screen.queryAllByText(/is paid at the end/)).toHaveLength(tipCount);
  });

  test('restores its input after a restart', async () => {
    const { restartApp } = await openAcceptSheet();
    await fillField('Agreed amount', '425');
    await restartApp();
    await pressButton(/Logo for a corner café/);
    await pressButton('Accept Fern Studio');

    expect(screen.getByLabelText('Agreed amount')).toHaveDisplayValue('425');
  });

  test('does not restore the input of another pitch', async () => {
    await openAcceptSheet();
    await fillField('Agreed amount', '425');
    await pressButton('Close');
    await pressButton('Accept Inkwell Signs');

    expect(screen.getByLabelText('Agreed amount')).toHaveDisplayValue('450');
  });
});

describe('Confirm', () => {
  test('saves the terms from the pitch, the brief and the chips', async () => {
    const { readWorkspace } = await openAcceptSheet();
    await selectRequiredTerms('Upfront %');
    await pressButton('Confirm');

    expect((await readWorkspace()).agreements).toMatchObject([
      {
        counterparty: 'Fern Studio',
        scope: 'We open in March and need a logo and two menu boards.',
        amount: '450',
        deadline: '2027-01-22',
        paymentTerms: 'upfront_pct',
        upfrontPct: 50,
        paymentMethodNote: 'Bank transfer',
      },
    ]);
  });

  test('is reverted exactly by Undo', async () => {
    const { readWorkspace } = await openAcceptSheet();
    const workspaceBefore = await readWorkspace();
    await selectRequiredTerms('On milestones');
    await pressControl('checkbox', 'Split in 3');
    await pressButton('Confirm');
    await pressButton('Undo');

    expect(await readWorkspace()).toEqual(workspaceBefore);
  });

  test('followed by Undo restores the typed terms', async () => {
    const scope = 'One logo, with two rounds of changes.';
    await openAcceptSheet();
    await fillField('Scope', scope);
    await selectRequiredTerms();
    await pressButton('Confirm');
    await pressButton('Undo');
    await pressButton('Accept Fern Studio');

    expect(screen.getByLabelText('Scope')).toHaveDisplayValue(scope);
  });

  test('creates one agreement on a double tap while storage is slow', async () => {
    const { services, readWorkspace } = await openAcceptSheet();
    await selectRequiredTerms();
    delayWrites(services.storage, 200);
    const confirmButton = screen.getByRole('button', { name: 'Confirm' });
    // One `act` scope, so that the second tap arrives before the button is disabled.
    await act(async () => {
      fireEvent.press(confirmButton);
      fireEvent.press(confirmButton);
    });
    await flushUpdates(3000);

    expect((await readWorkspace()).agreements).toHaveLength(1);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps the input and shows an error when the save fails', async () => {
    const { services } = await openAcceptSheet();
    await selectRequiredTerms();
    failWrites(services.storage);
    await pressButton('Confirm');

    expect(screen.getByRole('alert')).toHaveTextContent(/save/);
    expect(screen.getByLabelText('Payment method note')).toHaveDisplayValue('Bank transfer');
  });
});

describe('my own pitch', () => {
  const workspace = { ...buildPitchedWorkspace(), pitches: [buildPitch({ direction: 'mine' })] };

  test('requires the client', async () => {
    await openAcceptSheet({ workspace });
    await selectRequiredTerms();
    expect(screen.getByText('Still needed: client')).toBeOnTheScreen();
  });

  test('saves the client as the counterparty', async () => {
    const { readWorkspace } = await openAcceptSheet({ workspace });
    await selectRequiredTerms();
    await fillField('Client', ' Harbour Kayaks ');
    await pressButton('Confirm');

    expect((await readWorkspace()).agreements[0].counterparty).toBe('Harbour Kayaks');
  });
});

describe('a draft gig', () => {
  const draftWorkspace = buildPitchedWorkspace({ status: 'draft' });
  const workspaceAtLimit = {
    ...draftWorkspace,
    gigs: [...draftWorkspace.gigs, buildGig({ id: 'gig-2', title: 'Shop sign' })],
  };

  async function confirmAfterPremiumExpires() {
    const { services } = await openAcceptSheet({
      workspace: { ...workspaceAtLimit, entitlement: PREMIUM_ENTITLEMENT },
    });
    await selectRequiredTerms();
    services.clock.setNow('2027-03-01T12:00:00.000Z');
    await pressButton('Confirm');
  }

  test('becomes Agreed within the plan limit', async () => {
    const { readWorkspace } = await openAcceptSheet({ workspace: draftWorkspace });
    await selectRequiredTerms();
    await pressButton('Confirm');

    expect((await readWorkspace()).gigs[0].status).toBe('agreed');
  });

  test('opens Premium instead of the sheet at the plan limit', async () => {
    await openAcceptSheet({ workspace: workspaceAtLimit });
    await pressButton('Continue free');
    expect(isTermsSheetOpen()).toBe(false);
  });

  test('keeps the input when Confirm reaches the plan limit', async () => {
    await confirmAfterPremiumExpires();
    await pressButton('Continue free');
    expect(screen.getByLabelText('Payment method note')).toHaveDisplayValue('Bank transfer');
  });

  if (Platform.OS === 'android') {
    test('the back button closes Premium and not the sheet beneath it', async () => {
      await confirmAfterPremiumExpires();
      await pressAndroidBack();
      expect(isTermsSheetOpen()).toBe(true);
    });
  }
});
