import { getEmptyWorkspaceOptions } from './launchOptions';
import type { ScreenState } from './screenState';
import {
  openGig,
  scrollToHeading,
  tapButton,
  tapCard,
  tapControl,
  tapTab,
  typeText,
} from './steps';

const OPEN_LIST = tapTab('Agreements');
const OPEN_DETAIL = [OPEN_LIST, tapCard('Grant report edit')];
const OPEN_MILESTONE_MENU = [...OPEN_DETAIL, tapButton('Actions for Proofread')];

export const AGREEMENT_STATES: Record<string, ScreenState> = {
  agreements: { steps: [OPEN_LIST], expectedText: 'In progress' },
  'agreements-empty': {
    getLaunchOptions: getEmptyWorkspaceOptions,
    steps: [OPEN_LIST],
    expectedText: 'No agreements yet',
  },
  'agreements-due-soon': {
    getLaunchOptions: (workspace) => {
      const deadline = '2027-01-09';
      return {
        workspace: {
          ...workspace,
          agreements: workspace.agreements.map((agreement) => ({ ...agreement, deadline })),
        },
      };
    },
    steps: [OPEN_LIST],
    expectedText: 'Due soon',
  },
  'agreement-detail': { steps: OPEN_DETAIL, expectedText: 'Terms' },
  'agreement-detail-milestones': {
    steps: [...OPEN_DETAIL, scrollToHeading('Milestones')],
    expectedText: /^Proofread/,
  },
  'agreement-detail-messages': {
    steps: OPEN_DETAIL,
    expectedText: /^Figures added/,
  },
  'agreement-detail-cancelled': {
    steps: [
      ...OPEN_DETAIL,
      tapButton('Cancel agreement'),
      (page) => page.getByRole('dialog').getByRole('button', { name: 'Cancel agreement' }).click(),
      scrollToHeading('Grant report edit'),
    ],
    expectedText: 'Agreement cancelled',
  },
  'agreement-detail-completed': {
    steps: [openGig('Shop shelving'), tapControl('button', 'View agreement')],
    expectedText: 'Completed on',
  },
  'agreement-share-dialog': {
    steps: [...OPEN_DETAIL, tapButton('Share terms')],
    expectedText: 'Copy',
  },
  'agreement-cancel-dialog': {
    steps: [...OPEN_DETAIL, tapButton('Cancel agreement')],
    expectedText: 'Keep it',
  },
  'agreement-complete-dialog': {
    getLaunchOptions: (workspace) => ({ workspace: { ...workspace, milestones: [] } }),
    steps: [...OPEN_DETAIL, tapButton('Mark completed')],
    expectedText: 'Not yet',
  },
  'agreement-terms-sheet': {
    steps: [...OPEN_DETAIL, tapButton('Edit terms')],
    expectedText: /^Agree any change/,
  },
  'milestone-menu': { steps: OPEN_MILESTONE_MENU, expectedText: 'Move up' },
  'milestone-editor': {
    steps: [...OPEN_MILESTONE_MENU, tapControl('button', 'Edit')],
    expectedText: 'Edit milestone',
  },
  'milestone-editor-over-total': {
    steps: [...OPEN_DETAIL, tapButton('Add milestone'), typeText('Amount', '999999999999')],
    expectedText: /agreed/,
  },
  'message-editor': {
    steps: [...OPEN_DETAIL, tapButton('Add message')],
    expectedText: /^A note for your own records/,
  },
};
