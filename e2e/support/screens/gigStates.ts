import type { ScreenState } from './screenState';
import {
  failStorageWrites,
  openGig,
  scrollToHeading,
  suspendSaves,
  tapButton,
  typeText,
} from './steps';

const OPEN_GIG = openGig('Logo and menu boards');
const OPEN_MENU = [OPEN_GIG, tapButton('More actions')];
const FILL_NEW_GIG = [tapButton('New gig'), typeText('Title', 'Shop sign')];

export const GIG_STATES: Record<string, ScreenState> = {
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
  'gig-editor-locked-currency': {
    steps: [openGig('Spring catalogue'), tapButton('Edit')],
    expectedText: /its currency is fixed/,
  },
  'gig-editor-long-tag': {
    steps: [
      ...FILL_NEW_GIG,
      typeText('Tags', 'signs, hand-painted lettering on reclaimed oak boards,'),
      tapButton('Publish'),
    ],
    expectedText: /characters/,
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
  'gig-detail-completed': { steps: [openGig('Shop shelving')], expectedText: 'View agreement' },
  'gig-detail-archived-no-pitches': {
    steps: [openGig('Loyalty cards'), tapButton('More actions'), tapButton('Archive')],
    expectedText: 'Restore this gig to add one.',
  },
  'gig-detail-order-menu': {
    steps: [OPEN_GIG, tapButton('Order: Shortlist')],
    expectedText: 'Order by',
  },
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
