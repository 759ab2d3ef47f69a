import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { buildGig, buildWorkspace } from '../support/builders';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { seedStore } from '../support/stores';

describe('launch', () => {
  test('shows only the splash screen while storage is loading', async () => {
    jest.mocked(SplashScreen.hide).mockClear();
    const storage = { ...createMemoryStorage(), getItem: () => new Promise(() => {}) };
    await renderApp({ workspace: null, storage });

    expect(screen.queryByText(/./)).toBeNull();
    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  test('opens Gigs for an onboarded user', async () => {
    jest.mocked(SplashScreen.hide).mockClear();
    await renderApp();

    expect(screen.getByRole('heading', { name: 'Gigs' })).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});

describe('onboarding', () => {
  test('shows three cards before the profile form', async () => {
    await renderApp({ workspace: null });

    expect(screen.getByText('One workspace for every gig')).toBeOnTheScreen();
    await pressButton('Next');
    expect(screen.getByText('Pay directly, with no fees')).toBeOnTheScreen();
    await pressButton('Next');
    expect(screen.getByText('Private, on your device')).toBeOnTheScreen();
    await pressButton('Get started');
    expect(screen.getByLabelText('Display name')).toBeOnTheScreen();
  });

  test('requires a display name', async () => {
    const { readWorkspace } = await renderApp({ workspace: null });
    await pressButton('Skip');
    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(/name/);
    expect((await readWorkspace()).profile).toBeNull();
  });

  test('defaults to the currency of the locale', async () => {
    const { readWorkspace } = await renderApp({ workspace: null, locale: 'de-DE' });
    await pressButton('Skip');
    await fillField('Display name', 'Robin');
    await pressButton('Continue');

    expect((await readWorkspace()).profile.currency).toBe('EUR');
  });

  test('stores the name and the selected currency', async () => {
    const { readWorkspace } = await renderApp({ workspace: null });
    await pressButton('Skip');
    await fillField('Display name', ' Robin ');
    await selectOption('Default currency', 'JPY');
    await pressButton('Continue');

    expect((await readWorkspace()).profile).toMatchObject({
      displayName: 'Robin',
      currency: 'JPY',
    });
  });
});

describe('recovery', () => {
  async function renderCorruptApp() {
    const entries = new Map();
    const storage = createMemoryStorage(entries);
    await seedStore(storage, buildWorkspace({ gigs: [buildGig()] }));
    const [documentKey, document] = [...entries].find(([, value]) => value.includes('corner café'));
    entries.set(documentKey, document.slice(0, -20));
    const app = await renderApp({ workspace: null, storage });
    return { ...app, entries, repairStorage: () => entries.set(documentKey, document) };
  }

  test('opens instead of onboarding when stored data is unreadable', async () => {
    await renderCorruptApp();

    expect(screen.getByText('Your data couldn’t be opened')).toBeOnTheScreen();
  });

  test('opens the workspace when a retry succeeds', async () => {
    const { repairStorage } = await renderCorruptApp();
    repairStorage();
    await pressButton('Try again');

    expect(await screen.findByText('Logo for a corner café')).toBeOnTheScreen();
  });

  test('saves the raw data to a file', async () => {
    const { services } = await renderCorruptApp();
    await pressButton('Save raw data to a file');

    expect(services.files.saveFile).toHaveBeenCalledWith(
      'handsel-raw-data.json',
      expect.stringContaining('corner café'),
    );
  });

  test('warns when the saved raw data is incomplete', async () => {
    const { services } = await renderCorruptApp();
    jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('EIO'));
    await pressButton('Save raw data to a file');

    expect(screen.getByRole('alert')).toHaveTextContent(/missing from the file/);
  });

  test('erases nothing when starting over is cancelled', async () => {
    const { entries } = await renderCorruptApp();
    const expectedEntries = new Map(entries);
    await pressButton('Start over');
    await pressButton('Cancel');

    expect(entries).toEqual(expectedEntries);
  });

  test('opens onboarding when starting over is confirmed', async () => {
    await renderCorruptApp();
    await pressButton('Start over');
    await pressButton('Erase everything');

    expect(await screen.findByText('One workspace for every gig')).toBeOnTheScreen();
  });
});
