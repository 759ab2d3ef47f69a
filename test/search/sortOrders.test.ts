import { buildAgreement, buildMessage, buildMilestone, buildPitch } from '../support/builders';
import { buildGigs, runSearch } from './searchHelpers';

function buildTimestamp(day: number) {
  return `2027-01-0${day}T12:00:00.000Z`;
}

test.each(['active_first', 'best_match'] as const)(
  '%s orders an empty query by status',
  (order) => {
    const gigs = buildGigs({
      active: { status: 'active' },
      completed: { status: 'completed' },
      agreed: { status: 'agreed' },
      draft: { status: 'draft' },
    });
    expect(runSearch({ gigs }, { order }).ids).toEqual(['active', 'agreed', 'draft', 'completed']);
  },
);

test('newest orders by creation time, regardless of score', () => {
  const gigs = buildGigs({
    second: { createdAt: buildTimestamp(2), tags: ['logo'] },
    third: { createdAt: buildTimestamp(3), brief: 'logo' },
    first: { createdAt: buildTimestamp(1), title: 'Logo' },
  });
  expect(runSearch({ gigs }, { order: 'newest', query: 'logo' }).ids).toEqual([
    'third',
    'second',
    'first',
  ]);
});

test('recent_activity orders by the latest edit, pitch, message or completed milestone', () => {
  const updatedAt = buildTimestamp(1);
  const records = {
    gigs: buildGigs({
      milestone: { updatedAt },
      message: { updatedAt },
      pitch: { updatedAt },
      edit: { updatedAt: buildTimestamp(2) },
      idle: { updatedAt },
    }),
    pitches: [buildPitch({ gigId: 'pitch', createdAt: buildTimestamp(3) })],
    agreements: [
      buildAgreement({ id: 'first', gigId: 'message' }),
      buildAgreement({ id: 'second', gigId: 'milestone' }),
    ],
    messages: [buildMessage({ agreementId: 'first', at: buildTimestamp(4) })],
    milestones: [buildMilestone({ agreementId: 'second', done: true, doneAt: buildTimestamp(5) })],
  };
  expect(runSearch(records, { order: 'recent_activity' }).ids).toEqual([
    'milestone',
    'message',
    'pitch',
    'edit',
    'idle',
  ]);
});

test('budget groups by currency, with the profile currency first and unset budgets last', () => {
  const gigs = buildGigs({
    yen: { budgetMax: '50000', currency: 'JPY' },
    highDollar: { budgetMax: '1000' },
    unset: { budgetMin: null, budgetMax: null },
    euro: { budgetMax: '950', currency: 'EUR' },
    lowDollar: { budgetMax: '900' },
  });
  expect(runSearch({ gigs }, { order: 'budget' }).ids).toEqual([
    'highDollar',
    'lowDollar',
    'euro',
    'yen',
    'unset',
  ]);
});

test('longest_wait orders by the oldest pending pitch', () => {
  const gigs = buildGigs({ long: {}, short: {}, declined: {} });
  const pitches = [
    buildPitch({ gigId: 'long', receivedAt: buildTimestamp(7) }),
    buildPitch({ gigId: 'long', receivedAt: buildTimestamp(2) }),
    buildPitch({ gigId: 'short', receivedAt: buildTimestamp(5), direction: 'mine' }),
    buildPitch({ gigId: 'declined', receivedAt: buildTimestamp(1), status: 'declined' }),
  ];
  expect(runSearch({ gigs, pitches }, { order: 'longest_wait' }).ids).toEqual([
    'long',
    'short',
    'declined',
  ]);
});
