import { fireEvent, screen } from '@testing-library/react-native';
import { buildPaymentLink, buildWorkspace } from '../support/builders';
import {
  fillField,
  flushUpdates,
  getFocusedFieldLabel,
  pressButton,
  pressControl,
} from '../support/interactions';
import { openProfile } from '../support/openProfile';

const LINK = buildPaymentLink();

async function openLinks(paymentLinks = [LINK]) {
  const app = await openProfile({ workspace: buildWorkspace({ paymentLinks }) });
  return { ...app, readLinks: async () => (await app.readWorkspace()).paymentLinks };
}

async function fillNewLink(url: string) {
  const app = await openLinks([]);
  await pressButton('Add link');
  await fillField('Label', 'Invoices');
  await fillField('URL', url);
  return app;
}

describe('a new link', () => {
  test('focuses its first field', async () => {
    await openLinks([]);
    await pressButton('Add link');

    expect(getFocusedFieldLabel()).toBe('Label');
  });

  test.each([
    ['HTTPS://PayPal.me/x', { url: 'HTTPS://PayPal.me/x', kind: 'paypal' }],
    [' https://pay.example/a ', { url: 'https://pay.example/a', kind: 'other' }],
  ])('accepts %j', async (url, expected) => {
    const { readLinks } = await fillNewLink(url);
    await pressButton('Save');

    expect(await readLinks()).toMatchObject([{ label: 'Invoices', ...expected }]);
  });

  test.each([
    ['http://pay.example/a', 'The link must start with https://'],
    ['https:foo', 'The link must start with https://'],
    ['javascript:void(0)', 'The link must start with https://'],
    ['https://a:b@pay.example', 'Remove the user name or password from the link.'],
  ])('rejects %j with the cause', async (url, expected) => {
    const { readLinks } = await fillNewLink(url);
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: expected })).toBeOnTheScreen();
    expect(await readLinks()).toEqual([]);
  });

  test('shows a toast when it is rejected', async () => {
    await fillNewLink('http://pay.example/a');
    await pressButton('Save');

    expect(screen.getByText(/^Link not saved/)).toBeOnTheScreen();
  });

  test('is created once by a double tap on Save', async () => {
    const { readLinks } = await fillNewLink(LINK.url);
    const button = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(await readLinks()).toHaveLength(1);
  });
});

describe('the kind', () => {
  test('follows the host', async () => {
    await fillNewLink('https://paypal.me/robin');
    await fillField('URL', 'https://venmo.com/robin');

    expect(screen.getByRole('radio', { name: 'Wallet' })).toBeChecked();
  });

  test('stops following the host once it is selected', async () => {
    await fillNewLink('');
    await pressControl('radio', 'Other');
    await fillField('URL', 'https://paypal.me/robin');

    expect(screen.getByRole('radio', { name: 'Other' })).toBeChecked();
  });

  test('keeps an earlier selection when the URL is edited', async () => {
    await openLinks([buildPaymentLink({ kind: 'bank' })]);
    await pressButton('Edit Invoices');
    await fillField('URL', 'https://paypal.me/robin');

    expect(screen.getByRole('radio', { name: 'Bank' })).toBeChecked();
  });
});

describe('a saved link', () => {
  test('is listed by its sortIndex', async () => {
    await openLinks([buildPaymentLink({ id: 'link-2', label: 'Tips', sortIndex: 1 }), LINK]);

    const [firstButton] = screen.getAllByRole('button', { name: /^Copy / });
    expect(firstButton).toHaveAccessibleName('Copy Invoices');
  });

  test('Copy writes its URL to the clipboard', async () => {
    const { services } = await openLinks();
    await pressButton('Copy Invoices');

    expect(await services.clipboard.readText()).toBe(LINK.url);
  });

  test('Share passes its URL to the share sheet', async () => {
    const { services } = await openLinks();
    await pressButton('Share Invoices');

    expect(services.shareText).toHaveBeenCalledWith(LINK.url);
  });

  test('Edit updates the same record', async () => {
    const { readLinks } = await openLinks();
    await pressButton('Edit Invoices');
    await fillField('Label', 'Deposits');
    await pressButton('Save');

    expect(await readLinks()).toEqual([{ ...LINK, label: 'Deposits' }]);
  });

  test('Delete removes it', async () => {
    await openLinks();
    await pressButton('Delete Invoices');

    expect(screen.getByText(/^No payment links yet/)).toBeOnTheScreen();
  });

  test('Undo reverts Delete', async () => {
    const { readLinks } = await openLinks();
    await pressButton('Delete Invoices');
    await pressButton('Undo');

    expect(await readLinks()).toEqual([LINK]);
  });
});
