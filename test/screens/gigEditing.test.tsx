import { screen } from '@testing-library/react-native';
import { FORM_DRAFT_KEY_PREFIX } from '../../src/storage/keys';
import {
  buildAgreedWorkspace,
  buildGig,
  buildPitch,
  buildPitchedWorkspace,
  buildWorkspace,
} from '../support/builders';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { openGigDetail, pressGigMenuItem } from '../support/openGigDetail';
import { selectRequiredTerms } from '../support/termsSheet';

async function openGigEditor(...parameters: Parameters<typeof openGigDetail>) {
  const app = await openGigDetail(...parameters);
  await pressButton('Edit');
  return { ...app, readGig: async () => (await app.readWorkspace()).gigs[0] };
}

describe('a published gig', () => {
  test('has Save as its only submit button', async () => {
    await openGigEditor(buildWorkspace({ gigs: [buildGig()] }));

    expect(screen.getByRole('button', { name: /^(Save|Publish)/ })).toHaveAccessibleName('Save');
  });

  test('keeps its status, even past the active gig limit', async () => {
    const gigs = [buildGig(), buildGig({ id: 'gig-2', title: 'Shop shelving' })];
    const { readGig } = await openGigEditor(buildWorkspace({ gigs }));
    await fillField('Title', 'Logo and menu boards');
    await pressButton('Save');

    expect(await readGig()).toMatchObject({ title: 'Logo and menu boards', status: 'active' });
    expect(screen.getByRole('heading', { name: 'Logo and menu boards' })).toBeOnTheScreen();
  });
});

describe('a currency change', () => {
  async function saveInEuros(pitches = [buildPitch()]) {
    const app = await openGigEditor(buildWorkspace({ gigs: [buildGig()], pitches }));
    await selectOption('Currency', 'EUR');
    await pressButton('Save');
    return app;
  }

  test('needs no confirmation without pitches', async () => {
    const { readGig } = await saveInEuros([]);

    expect((await readGig()).currency).toBe('EUR');
  });

  test('with pitches is not saved when the confirmation is cancelled', async () => {
    const { readGig } = await saveInEuros();
    await pressButton('Cancel');

    expect((await readGig()).currency).toBe('USD');
  });

  test('with pitches converts no amount once confirmed', async () => {
    const { readWorkspace } = await saveInEuros();
    await pressButton('Change currency');

    expect(await readWorkspace()).toMatchObject({
      gigs: [{ currency: 'EUR', budgetMin: '400', budgetMax: '700' }],
      pitches: [{ price: '450' }],
    });
  });

  test('is locked on an agreed gig', async () => {
    await openGigEditor(buildAgreedWorkspace());

    expect(screen.getByText(/its currency is fixed/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Currency')).toBeNull();
  });

  test('is left out of a form draft that is restored after the terms are agreed', async () => {
    const { readGig } = await openGigEditor(buildPitchedWorkspace());
    await fillField('Title', 'Logo and menu boards');
    await selectOption('Currency', 'EUR');
    await pressButton('Back');
    await pressButton('Accept Fern Studio');
    await selectRequiredTerms();
    await pressButton('Confirm');
    await pressButton('Edit');
    await pressButton('Save');

    expect(await readGig()).toMatchObject({ title: 'Logo and menu boards', currency: 'USD' });
  });
});

test.each([
  ['en-US', 'USD', '0.01', '999999999999.99'],
  ['de-DE', 'EUR', '1.2', '1200.5'],
  ['de-DE', 'LYD', '1.2', '463.872'],
  ['en-US', 'KWD', '1.234', '1.234'],
  ['fr-FR', 'EUR', '0', '1200.5'],
  ['ar-EG', 'EGP', '12.5', '125000'],
  ['ja-JP', 'JPY', '50000', '50000'],
  ['en-US', 'USD', null, null],
])(
  'opening and saving in %s keeps a %s budget of %s to %s',
  async (locale, currency, budgetMin, budgetMax) => {
    const gig = buildGig({ currency, budgetMin, budgetMax });
    const { readGig } = await openGigEditor(buildWorkspace({ gigs: [gig] }), { locale });
    await fillField('Title', 'Renamed');
    await pressButton('Save');

    expect(await readGig()).toEqual({ ...gig, title: 'Renamed' });
  },
);

test('a form draft is removed when its gig is deleted', async () => {
  const { services } = await openGigEditor(buildWorkspace({ gigs: [buildGig()] }));
  const readDraftKeys = async () =>
    (await services.storage.getAllKeys()).filter((key) => key.startsWith(FORM_DRAFT_KEY_PREFIX));
  await fillField('Brief', 'Unsaved text');
  await pressButton('Back');
  expect(await readDraftKeys()).toHaveLength(1);

  await pressGigMenuItem('Delete');
  await pressButton('Delete');
  expect(await readDraftKeys()).toEqual([]);
});

test('the location field of a remote gig stays mounted when its text is cleared', async () => {
  await openGigEditor(buildWorkspace({ gigs: [buildGig({ isRemote: true, location: 'UK' })] }));
  await fillField('Location', '');

  expect(screen.getByLabelText('Location')).toBeOnTheScreen();
});
