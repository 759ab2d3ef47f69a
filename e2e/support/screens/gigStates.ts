import { getEmptyWorkspaceOptions } from './launchOptions';
import type { ScreenState } from './screenState';
import {
  failStorageWrites,
  openGig,
  scrollToHeading,
  searchGigs,
  suspendSaves,
  tapButton,
  typeText,
} from './steps';

const OPEN_GIG = openGig('Logo and menu boards');
const OPEN_MENU = [OPEN_GIG, tapButton('More actions')];
const FILL_NEW_GIG = [tapButton('New gig'), typeText('Title', 'Shop sign')];

export const GIG_STATES: Record<string, ScreenState> = {
  gigs: { steps: [], expectedText: '14 gigs' },
  'gigs-empty': {
    getLaunchOptions: getEmptyWorkspaceOptions,
    steps: [],
    expectedText: 'No gigs yet',
  },
  'gigs-suggestions': { steps: [searchGigs('')], expectedText: /^Open design work/ },
  'gigs-search': { steps: [searchGigs('cafe logo')], expectedText: 'Best match' },
  'gigs-close-matches': { steps: [searchGigs('wordpres sitte')], expectedText: 'Close matches' },
  'gigs-no-matches': { steps: [searchGigs('zeppelin')], expectedText: 'No matches' },
  'gigs-order-menu': { steps: [tapButton('Order: ')], expectedText: 'Order by' },
  'gigs-filters-dialog': { steps: [tapButton('Filters')], expectedText: 'Show 14 gigs' },
  'gigs-saved-searches-dialog': {
    steps: [tapButton('Saved searches')],
    expectedText: 'Save search',
  },
  'gig-editor-new': { steps: [tapButton('New gig')], expectedText: 'Publish' },
  'gig-editor-filled': { steps: [OPEN_GIG, tapButton('Edit')], expectedText: 'Edit gig' },
  'gig-editor-currency-dialog': {
    steps: [
      OPEN_GIG,
      tapButton('Edit'),
      (page) => page.getByRole('combobox', { name: 'Currency' }).selectOption('EUR'),
      tapButton('Save'),
    ],
    expectedText: 'Change currency',
  },
  'gig-editor-invalid': {
    steps: [tapButton('New gig'), typeText('Budget minimum', 'a lot'), tapButton('Publish')],
    expectedText: /^(Enter|Fill) /,
  },
  'gig-editor-busy': {
    steps: [...FILL_NEW_GIG, suspendSaves, tapButton('Publish')],
    expectedText: 'Save as Draft',
  },
  'gig-editor-failed': {
    steps: [...FILL_NEW_GIG, failStorageWrites, tapButton('Publish')],
    expectedText: /^Not saved/,
  },
  'gig-editor-restored-draft': {
    steps: [...FILL_NEW_GIG, tapButton('Back'), tapButton('New gig')],
    expectedText: 'Discard',
  },
  'gig-detail': { steps: [OPEN_GIG], expectedText: '5 pitches' },
  'gig-detail-pitches': {
    steps: [OPEN_GIG, scrollToHeading('5 pitches')],
    expectedText: /^Fern Studio/,
  },
  'gig-detail-own-pitch': { steps: [openGig('WordPress site')], expectedText: '1 pitch' },
  'gig-detail-draft': { steps: [openGig('Loyalty cards')], expectedText: 'No pitches yet' },
  'gig-detail-agreed': { steps: [openGig('Spring catalogue')], expectedText: 'View agreement' },
  'gig-detail-menu': { steps: OPEN_MENU, expectedText: 'Duplicate as draft' },
  'gig-detail-share-dialog': {
    steps: [...OPEN_MENU, tapButton('Share as text')],
    expectedText: 'Copy',
  },
  'gig-detail-archive-dialog': {
    steps: [openGig('Spring catalogue'), tapButton('More actions'), tapButton('Archive')],
    expectedText: 'Keep agreement',
  },
  'gig-detail-delete-dialog': {
    steps: [...OPEN_MENU, tapButton('Delete')],
    expectedText: 'Delete this gig?',
  },
  'gig-detail-archived-toast': {
    steps: [...OPEN_MENU, tapButton('Archive')],
    expectedText: 'Undo',
  },
};
