import {
  formatGigRecordCounts,
  getAgreementMilestones,
  getGigPitches,
} from '../../src/rules/queries';
import {
  buildAgreedWorkspace,
  buildAgreement,
  buildMessage,
  buildMilestone,
  buildPitch,
  buildWorkspace,
} from '../support/builders';

test.each(['gig-1', 'gig-without-pitches'])(
  'getGigPitches returns the same array for %s until the pitches change',
  (gigId) => {
    const workspace = buildAgreedWorkspace();
    expect(getGigPitches({ ...workspace }, gigId)).toBe(getGigPitches(workspace, gigId));
  },
);

test('getAgreementMilestones sorts by sortIndex', () => {
  const milestones = [
    buildMilestone({ id: 'second', sortIndex: 10 }),
    buildMilestone({ id: 'first', sortIndex: 9 }),
  ];
  expect(getAgreementMilestones({ milestones }, 'agreement-1')).toMatchObject([
    { id: 'first' },
    { id: 'second' },
  ]);
});

describe('formatGigRecordCounts', () => {
  test('includes past agreements and their records', () => {
    const workspace = buildAgreedWorkspace({
      agreements: [buildAgreement({ id: 'past', status: 'cancelled' }), buildAgreement()],
      milestones: [buildMilestone({ agreementId: 'past' })],
      messages: [buildMessage()],
    });
    expect(formatGigRecordCounts(workspace, 'gig-1')).toBe(
      '1 pitch, 2 agreements, 1 milestone and 1 message',
    );
  });

  test('omits counts of zero', () => {
    expect(formatGigRecordCounts(buildWorkspace({ pitches: [buildPitch()] }), 'gig-1')).toBe(
      '1 pitch',
    );
  });

  test('is empty for a gig without records', () => {
    expect(formatGigRecordCounts(buildAgreedWorkspace(), 'gig-2')).toBe('');
  });
});
