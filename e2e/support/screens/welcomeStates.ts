import { getFreshInstallOptions } from './launchOptions';
import { waitForAnimations, type ScreenState } from './screenState';
import { restartWithCorruptIndex, tapButton } from './steps';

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
  recovery: { steps: [restartWithCorruptIndex], expectedText: 'Try again' },
  'recovery-erase-dialog': {
    steps: [restartWithCorruptIndex, tapButton('Start over')],
    expectedText: 'Erase everything',
  },
};
