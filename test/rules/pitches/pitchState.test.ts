import { addHours } from '../../../src/rules/dates';
import { findCurrentAgreement } from '../../../src/rules/pitches/pitchAgreement';
import { getPitchState } from '../../../src/rules/pitches/pitchState';
import { buildAgreement, buildGig, buildPitch, buildWorkspace, NOW } from '../../support/builders';

const FORMAT = { locale: 'en-US', now: NOW };

describe('getPitchState', () => {
  test.each([
    ['incoming', 0, 'pending', 'Arrived today'],
    ['incoming', 48, 'pending', 'Arrived 2 days ago'],
    ['incoming', 72, 'overdue', 'Waiting 3 days'],
    ['mine', 24, 'pending', 'You pitched yesterday'],
    ['mine', 72, 'overdue', 'No reply for 3 days'],
  ] as const)('direction %s after %i hours is %s: %s', (direction, hourCount, type, label) => {
    const pitch = buildPitch({ direction, receivedAt: addHours(NOW, -hourCount) });

    expect(getPitchState(pitch, buildGig(), FORMAT)).toEqual({ type, label });
  });

  test('a pitch on an archived gig is never overdue', () => {
    const pitch = buildPitch({ receivedAt: addHours(NOW, -72) });

    expect(getPitchState(pitch, buildGig({ status: 'archived' }), FORMAT).type).toBe('pending');
  });

  test('a declined pitch shows its status instead of its age', () => {
    const pitch = buildPitch({ status: 'declined', receivedAt: addHours(NOW, -72) });

    expect(getPitchState(pitch, buildGig(), FORMAT).label).toBe('Declined');
  });
});

describe('findCurrentAgreement', () => {
  test.each([
    [['completed', 'in_progress', 'cancelled'], 1],
    [['completed', 'completed', 'cancelled'], 1],
  ] as const)('among %j returns index %i', (statuses, expectedIndex) => {
    const agreements = statuses.map((status, index) =>
      buildAgreement({ id: `a-${index}`, status }),
    );

    expect(findCurrentAgreement(buildWorkspace({ agreements }), 'gig-1')).toBe(
      agreements[expectedIndex],
    );
  });
});
