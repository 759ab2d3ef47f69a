import { addHours } from '../../../src/rules/dates';
import { PITCH_SORT_ORDERS, sortPitches } from '../../../src/rules/pitches/pitchOrder';
import { buildPitch, NOW } from '../../support/builders';

const PITCHES = Object.freeze([
  buildPitch({ id: 'a', price: '1000', days: 3, receivedAt: addHours(NOW, -1) }),
  buildPitch({ id: 'b', price: '90', days: 20, receivedAt: addHours(NOW, -2) }),
  buildPitch({ id: 'c', price: '450.5', days: 9, receivedAt: NOW, shortlisted: true }),
]);

test.each([
  ['shortlist', ['c', 'b', 'a']],
  ['price', ['b', 'c', 'a']],
  ['days', ['a', 'c', 'b']],
  ['oldest', ['b', 'a', 'c']],
  ['newest', ['c', 'a', 'b']],
] as const)('sorts by %s', (order, expectedIds) => {
  expect(sortPitches(PITCHES, order).map(({ id }) => id)).toEqual(expectedIds);
});

test('newest puts the last added first among pitches with the same receivedAt', () => {
  const pitches = [
    buildPitch({ id: 'a', createdAt: '2027-01-08T12:00:10.000Z' }),
    buildPitch({ id: 'b', createdAt: '2027-01-08T12:00:40.000Z' }),
  ];
  expect(sortPitches(pitches, 'newest').map(({ id }) => id)).toEqual(['b', 'a']);
});

test.each(PITCH_SORT_ORDERS)('%s puts accepted first and declined last', (order) => {
  const pitches = [
    buildPitch({ status: 'declined', price: '1', days: 1, shortlisted: true }),
    buildPitch({ status: 'pending', receivedAt: addHours(NOW, -1) }),
    buildPitch({ status: 'accepted', price: '9000', days: 90 }),
  ];

  expect(sortPitches(pitches, order).map(({ status }) => status)).toEqual([
    'accepted',
    'pending',
    'declined',
  ]);
});
