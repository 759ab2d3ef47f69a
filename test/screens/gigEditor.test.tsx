import { fireEvent, screen } from '@testing-library/react-native';
import { buildGig, buildWorkspace } from '../support/builders';
import { failWrites } from '../support/failWrites';
import {
  fillField,
  flushUpdates,
  getFocusedFieldLabel,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { delayWrites } from '../support/slowStorage';
import { seedStore } from '../support/stores';

async function openNewGig(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressButton('New gig');
  await fillField('Title', 'Shop sign');
  return { ...app, readNewGig: async () => (await app.readWorkspace()).gigs.at(-1) };
}

describe('saving', () => {
  test('needs only a title', async () => {
    const { readNewGig } = await openNewGig();
    await pressButton('Save as Draft');

    expect(await readNewGig()).toMatchObject({
      title: 'Shop sign',
      status: 'draft',
      category: 'other',
      budgetMin: null,
      currency: 'USD',
      durationValue: 1,
      durationUnit: 'weeks',
      isRemote: true,
    });
  });

  test('stores every field', async () => {
    const { readNewGig } = await openNewGig({ locale: 'de-DE' });
    await fillField('Client (optional)', 'Harbour Kayaks');
    await selectOption('Category', 'trades');
    await selectOption('Currency', 'EUR');
    await fillField('Budget minimum', '1.200');
    await fillField('Budget maximum', '1.500,50 €');
    await fillField('Duration', '3');
    await selectOption('Duration unit', 'days');
    await pressControl('switch', 'Remote');
    await fillField('Location', 'Kiel');
    await fillField('Brief', 'Oak, painted.');
    await pressButton('Publish');

    expect(await readNewGig()).toMatchObject({
      status: 'active',
      client: 'Harbour Kayaks',
      category: 'trades',
      currency: 'EUR',
      budgetMin: '1200',
      budgetMax: '1500.5',
      durationValue: 3,
      durationUnit: 'days',
      isRemote: false,
      location: 'Kiel',
      brief: 'Oak, painted.',
    });
  });

  test.each(['Budget minimum', 'Budget maximum'])('%s alone is a fixed budget', async (label) => {
    const { readNewGig } = await openNewGig();
    await fillField(label, '450');
    await pressButton('Save as Draft');

    expect(await readNewGig()).toMatchObject({ budgetMin: '450', budgetMax: '450' });
  });

  test('a double tap on Publish creates one gig', async () => {
    const { readWorkspace } = await openNewGig();
    const button = screen.getByRole('button', { name: 'Publish' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect((await readWorkspace()).gigs).toHaveLength(1);
  });

  test('Back during a slow save stays on the gig list', async () => {
    const { services } = await openNewGig();
    delayWrites(services.storage);
    await pressButton('Save as Draft');
    await pressButton('Back');
    await flushUpdates(10_000);

    expect(await screen.findByRole('button', { name: /Shop sign/ })).toBeOnTheScreen();
  });

  test('says when another browser tab has deleted the gig', async () => {
    const { services } = await renderApp({ workspace: buildWorkspace({ gigs: [buildGig()] }) });
    await pressButton(/Logo for a corner café/);
    await pressButton('Edit');
    await seedStore(services.storage, buildWorkspace());
    await pressButton('Save');

    expect(screen.getByText('This gig is gone')).toBeOnTheScreen();
  });

  test('a failed save keeps the input and shows an error', async () => {
    const { services } = await openNewGig();
    failWrites(services.storage);
    await pressButton('Publish');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Not saved/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Shop sign');
  });
});

describe('focus', () => {
  test('Next moves to the following field', async () => {
    await openNewGig();
    fireEvent(screen.getByLabelText('Title'), 'submitEditing');

    expect(getFocusedFieldLabel()).toBe('Client (optional)');
  });

  test('an invalid submit focuses the first field with an error', async () => {
    await openNewGig();
    await fillField('Brief', 'x'.repeat(5001));
    await fillField('Duration', '0');
    await pressButton('Publish');

    expect(getFocusedFieldLabel()).toBe('Duration');
  });

  test('an error appears on blur, not while typing', async () => {
    await openNewGig();
    await fillField('Budget minimum', '1.200');
    expect(screen.queryByRole('alert')).toBeNull();

    fireEvent(screen.getByLabelText('Budget minimum'), 'blur');
    expect(screen.getByRole('alert')).toHaveTextContent(/1200/);
  });
});

describe('tags', () => {
  test.each([
    ['a comma', 'logo,'],
    ['Enter', 'logo\n'],
    ['a pasted list', 'print\nlogo'],
  ])('%s commits a tag', async (_trigger, text) => {
    await openNewGig();
    await fillField('Tags', text);

    expect(screen.getByRole('button', { name: 'Remove logo' })).toBeOnTheScreen();
  });

  test('saving commits the pending text and ignores repeats', async () => {
    const { readNewGig } = await openNewGig();
    await fillField('Tags', 'Logo, logo, C#,');
    await fillField('Tags', '#print #signs');
    await pressButton('Save as Draft');

    expect((await readNewGig()).tags).toEqual(['Logo', 'C#', 'print', 'signs']);
  });

  test('an overlong tag is named with its excess', async () => {
    await openNewGig();
    await fillField('Tags', 'seo, Search Engine Optimization');
    await pressButton('Save as Draft');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /“Search Engine Optimization” is 2 characters too long/,
    );
  });

  test('a tag of an earlier gig completes the typed text', async () => {
    const { readNewGig } = await openNewGig({
      workspace: buildWorkspace({ gigs: [buildGig({ tags: ['branding'] })] }),
    });
    await fillField('Tags', 'bra');
    await pressButton('Add branding');
    await pressButton('Save as Draft');

    expect((await readNewGig()).tags).toEqual(['branding']);
  });
});

describe('form draft', () => {
  test('keeps its currency when the default currency changes', async () => {
    const { readNewGig } = await openNewGig();
    await pressButton('Back');
    await openTab('Profile');
    await pressButton('Edit profile');
    await selectOption('Default currency', 'JPY');
    await pressButton('Save');
    await openTab('Gigs');
    await pressButton('New gig');
    await pressButton('Save as Draft');

    expect(await readNewGig()).toMatchObject({ currency: 'USD' });
  });

  test('survives Back', async () => {
    await openNewGig();
    await pressButton('Back');
    await pressButton('New gig');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Shop sign');
  });

  test('survives a restart', async () => {
    const { restartApp } = await openNewGig();
    await restartApp();
    await pressButton('New gig');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Shop sign');
  });

  test('is deleted by Discard', async () => {
    const { restartApp } = await openNewGig();
    await pressButton('Back');
    await pressButton('New gig');
    await pressButton('Discard');
    await restartApp();
    await pressButton('New gig');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  test('offers no Discard while it is being saved', async () => {
    const { services } = await openNewGig();
    await pressButton('Back');
    await pressButton('New gig');
    delayWrites(services.storage);
    await pressButton('Save as Draft');

    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });

  test('is deleted by a save', async () => {
    const { restartApp } = await openNewGig();
    await pressButton('Save as Draft');
    await restartApp();
    await pressButton('New gig');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });
});
