import { LIMITS } from '../../../src/rules/limits';
import type { ScreenState } from './screenState';
import {
  failStorageWrites,
  openGig,
  pastePitch,
  scrollToHeading,
  suspendSaves,
  tapButton,
  tapControl,
  typeText,
} from './steps';

const PITCH_MESSAGE = `Hello! Two concepts and print-ready files for $480, ready in 2 weeks. We ask for a $100 deposit.

Thanks,
Alder Design
hello@alder.example`;

const OPEN_PITCH_LIST = [openGig('Logo and menu boards'), scrollToHeading('5 pitches')];
const OPEN_EDITOR = [...OPEN_PITCH_LIST, tapButton('Add pitch')];
const OPEN_DETAIL = [...OPEN_PITCH_LIST, tapButton('Fern Studio')];
const OPEN_SHEET = [...OPEN_PITCH_LIST, tapButton('Accept Fern Studio')];
const FILL_SHEET = [
  ...OPEN_SHEET,
  tapButton('In '),
  tapControl('radio', 'On milestones'),
  tapControl('checkbox', 'Split in 3'),
  tapControl('button', 'Bank transfer'),
];

export const PITCH_STATES: Record<string, ScreenState> = {
  'pitch-editor-new': { steps: OPEN_EDITOR, expectedText: 'Paste a pitch' },
  'pitch-editor-pasted': {
    steps: [...OPEN_EDITOR, pastePitch(PITCH_MESSAGE)],
    expectedText: /^Filled /,
  },
  'pitch-editor-long-paste': {
    steps: [...OPEN_EDITOR, pastePitch('word '.repeat(LIMITS.pitchMessage.max / 4))],
    expectedText: 'Shorten to fit',
  },
  'pitch-editor-empty-clipboard-toast': {
    steps: [...OPEN_EDITOR, pastePitch(' ')],
    expectedText: /^Nothing to paste/,
  },
  'pitch-editor-invalid': {
    steps: [...OPEN_EDITOR, tapControl('button', 'Save')],
    expectedText: /^(Enter|Fill) /,
  },
  'pitch-editor-filled': { steps: [...OPEN_DETAIL, tapButton('Edit')], expectedText: 'Edit pitch' },
  'pitch-detail': { steps: OPEN_DETAIL, expectedText: 'Private note' },
  'pitch-detail-accepted': {
    steps: [openGig('Spring catalogue'), scrollToHeading('2 pitches'), tapButton('North Light')],
    expectedText: 'Message',
  },
  'pitch-detail-declined-toast': {
    steps: [...OPEN_DETAIL, tapControl('button', 'Decline')],
    expectedText: 'Undo',
  },
  'pitch-detail-reply-dialog': {
    steps: [...OPEN_DETAIL, tapButton('Reply with')],
    expectedText: 'Courteous decline',
  },
  'terms-sheet': { steps: OPEN_SHEET, expectedText: 'Agree terms' },
  'terms-sheet-own-pitch': {
    steps: [openGig('WordPress site'), scrollToHeading('1 pitch'), tapButton('Accept')],
    expectedText: 'Who you are doing this work for',
  },
  'terms-sheet-safety-tip': {
    steps: [...OPEN_SHEET, typeText('Agreed amount', '5000'), tapControl('radio', 'On completion')],
    expectedText: /is paid at the end/,
  },
  'terms-sheet-upfront': {
    steps: [...OPEN_SHEET, tapControl('radio', 'Upfront %')],
    expectedText: / upfront$/,
  },
  'terms-sheet-milestones': { steps: FILL_SHEET, expectedText: 'Final delivery' },
  'terms-sheet-milestone-fields': {
    steps: [...FILL_SHEET, tapButton('Edit First draft')],
    expectedText: 'Remove',
  },
  'terms-sheet-split-dialog': {
    steps: [...FILL_SHEET, tapButton('Add milestone'), tapControl('checkbox', 'Split in 2')],
    expectedText: /^Replace/,
  },
  'terms-sheet-busy': {
    steps: [...FILL_SHEET, suspendSaves, tapButton('Confirm')],
    expectedText: 'Confirm',
  },
  'terms-sheet-failed': {
    steps: [...FILL_SHEET, failStorageWrites, tapButton('Confirm')],
    expectedText: /^Not saved/,
  },
  'terms-confirmed-toast': {
    steps: [...FILL_SHEET, tapButton('Confirm')],
    expectedText: 'Agreement created',
  },
  'missing-record': {
    steps: [
      ...FILL_SHEET,
      tapButton('Confirm'),
      tapControl('button', 'View agreement'),
      tapButton('Undo'),
    ],
    expectedText: 'This agreement is gone',
  },
};
