import {
  isAwaitingTheirReply,
  isOpenForPitches,
  needsMyReply,
} from '../../src/rules/pitches/replyStatus';
import { GIG_STATUSES } from '../../src/rules/records';
import { buildPitch, NOW } from '../support/builders';

const OVERDUE_TIME = '2027-01-06T11:59:59.999Z';

test('a pitch received exactly 48 hours ago does not need a reply', () => {
  expect(needsMyReply(buildPitch({ receivedAt: '2027-01-06T12:00:00.000Z' }), NOW)).toBe(false);
});

test.each([
  ['incoming', 'pending', true],
  ['incoming', 'declined', false],
  ['mine', 'pending', false],
])('after 48 hours, needsMyReply for %s and %s is %s', (direction, status, expected) => {
  expect(needsMyReply(buildPitch({ direction, status, receivedAt: OVERDUE_TIME }), NOW)).toBe(
    expected,
  );
});

test.each([
  ['mine', 'pending', true],
  ['mine', 'declined', false],
  ['incoming', 'pending', false],
])('isAwaitingTheirReply for %s and %s is %s', (direction, status, expected) => {
  expect(isAwaitingTheirReply(buildPitch({ direction, status }))).toBe(expected);
});

test('only draft and active gigs are open for pitches', () => {
  expect(GIG_STATUSES.filter((status) => isOpenForPitches({ status }))).toEqual([
    'draft',
    'active',
  ]);
});
