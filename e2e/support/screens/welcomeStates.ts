import { getFreshInstallOptions } from './launchOptions';
import { waitForAnimations, type ScreenState } from './screenState';
import { failNumberFormatting, restartWithCorruptIndex, tapButton, tapTab } from './steps';

export const WELCOME_STATES: Record<string, ScreenState> = {
  intro: { getLaunchOptions: getFreshInstallOptions, steps: [], expectedText: 'Next' },
  'intro-last-card': {
    getLaunchOptions: getFreshInstallOptions,
    steps: [tapButton('Next'), waitForAnimations, tapButton('Next'), waitForAnimations],
    expectedText: 'Get started',
  },
  'profile-setup': {
    getLaunchOptions: getFreshInstallOptions,
    steps: [tapButton('Skip')],
    expectedText: 'Your profile',
  },
  'profile-setup-invalid': {
    getLaunchOptions: getFreshInstallOptions,
    steps: [tapButton('Skip'), tapButton('Continue')],
    expectedText: /^(Enter|Fill) /,
  },
  'error-boundary': {
    steps: [tapTab('Profile'), failNumberFormatting, tapTab('Agreements')],
    expectedText: 'Something went wrong',
  },
  recovery: { steps: [restartWithCorruptIndex], expectedText: 'Try again' },
  'recovery-failed-toast': {
    steps: [restartWithCorruptIndex, tapButton('Try again')],
    expectedText: /^Your data still/,
  },
  'recovery-erase-dialog': {
    steps: [restartWithCorruptIndex, tapButton('Start over')],
    expectedText: 'Erase everything',
  },
};
