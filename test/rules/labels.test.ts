import { formatDuration, formatLocation } from '../../src/rules/labels';

test.each([
  [1, 'months', '1 month'],
  [3, 'weeks', '3 weeks'],
])('formatDuration formats %d %s as "%s"', (durationValue, durationUnit, expected) => {
  expect(formatDuration({ durationValue, durationUnit })).toBe(expected);
});

test.each([
  [{ isRemote: true, location: '' }, 'Remote'],
  [{ isRemote: true, location: 'Europe' }, 'Remote, Europe'],
  [{ isRemote: false, location: 'Portland' }, 'Portland'],
  [{ isRemote: false, location: '' }, 'On site'],
])('formatLocation formats %j as "%s"', (gig, expected) => {
  expect(formatLocation(gig)).toBe(expected);
});
