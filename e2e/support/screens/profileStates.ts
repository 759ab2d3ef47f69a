import { serializeExport } from '../../../src/storage/exportFile';
import { buildAgreedWorkspace, NOW, PREMIUM_ENTITLEMENT } from '../../../test/support/builders';
import { getEmptyWorkspaceOptions, getFreePlanOptions } from './launchOptions';
import { waitForAnimations, type ScreenState } from './screenState';
import {
  failDownloads,
  importFile,
  openGig,
  suspendSaves,
  tapButton,
  tapControl,
  tapTab,
  typeText,
} from './steps';

const EXPORT_TEXT = serializeExport(buildAgreedWorkspace(), NOW);
const LAPSED_ENTITLEMENT = {
  ...PREMIUM_ENTITLEMENT,
  premiumActive: false,
  expiresAt: '2026-12-20T12:00:00.000Z',
  willRenew: false,
};

const OPEN_PROFILE = tapTab('Profile');
const OPEN_PREMIUM = [OPEN_PROFILE, tapButton('Get Premium')];

export const PROFILE_STATES: Record<string, ScreenState> = {
  profile: { steps: [OPEN_PROFILE], expectedText: 'Payment links' },
  'profile-empty': {
    getLaunchOptions: getEmptyWorkspaceOptions,
    steps: [OPEN_PROFILE],
    expectedText: /^No payment links yet/,
  },
  'profile-import-dialog': {
    steps: [OPEN_PROFILE, importFile(EXPORT_TEXT)],
    expectedText: 'Import this file?',
  },
  'profile-import-failed': {
    steps: [OPEN_PROFILE, importFile('{')],
    expectedText: 'Nothing was imported',
  },
  'profile-import-nothing-new': {
    getLaunchOptions: () => ({ workspace: buildAgreedWorkspace() }),
    steps: [OPEN_PROFILE, importFile(EXPORT_TEXT)],
    expectedText: 'Nothing new to import',
  },
  'profile-export-failed': {
    steps: [OPEN_PROFILE, failDownloads, tapButton('Export')],
    expectedText: 'Nothing was exported',
  },
  'profile-plan-lapsed': {
    getLaunchOptions: (workspace) => ({
      workspace: { ...workspace, entitlement: LAPSED_ENTITLEMENT },
    }),
    steps: [OPEN_PROFILE],
    expectedText: /^Your Premium ended/,
  },
  'profile-restore-busy': {
    getLaunchOptions: () => ({ settings: { billing: 'unresponsive' } }),
    steps: [OPEN_PROFILE, tapButton('Restore Purchases')],
    expectedText: 'Restore Purchases',
  },
  'profile-offline-toast': {
    getLaunchOptions: () => ({ isOnline: false }),
    steps: [OPEN_PROFILE, tapButton('Restore Purchases')],
    expectedText: /^Store unavailable/,
  },
  'profile-editor': {
    steps: [OPEN_PROFILE, tapButton('Edit profile')],
    expectedText: 'Edit profile',
  },
  'link-editor': {
    steps: [OPEN_PROFILE, tapButton('Edit Business account')],
    expectedText: 'Edit payment link',
  },
  'link-editor-invalid-toast': {
    steps: [
      OPEN_PROFILE,
      tapButton('Add link'),
      waitForAnimations,
      typeText('URL', 'http://pay.example'),
      tapControl('button', 'Save'),
    ],
    expectedText: /^Link not saved/,
  },
  'privacy-and-terms': {
    steps: [OPEN_PROFILE, tapButton('Privacy and terms')],
    expectedText: 'Backups are up to you',
  },
  premium: { getLaunchOptions: getFreePlanOptions, steps: OPEN_PREMIUM, expectedText: /4\.99/ },
  'premium-loading': {
    getLaunchOptions: (workspace) => ({
      ...getFreePlanOptions(workspace),
      settings: { billing: 'unresponsive' },
    }),
    steps: OPEN_PREMIUM,
    expectedText: 'Loading prices…',
  },
  'premium-gig-limit': {
    getLaunchOptions: getFreePlanOptions,
    steps: [openGig('Loyalty cards'), tapButton('Publish')],
    expectedText: 'The free plan includes one active gig',
  },
  'premium-busy': {
    getLaunchOptions: getFreePlanOptions,
    steps: [...OPEN_PREMIUM, suspendSaves, tapButton('Subscribe')],
    expectedText: 'Subscribe',
  },
  'premium-store-unavailable': {
    getLaunchOptions: (workspace) => ({
      ...getFreePlanOptions(workspace),
      settings: { billing: 'none' },
    }),
    steps: OPEN_PREMIUM,
    expectedText: 'Try again',
  },
  'premium-subscribed': {
    steps: [OPEN_PROFILE, tapButton('View Premium')],
    expectedText: 'You have Premium',
  },
};
