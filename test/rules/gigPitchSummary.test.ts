import { addHours } from '../../src/rules/dates';
import { summarizeGigPitches } from '../../src/rules/gigs/gigPitchSummary';
import type { Pitch } from '../../src/rules/records';
import { buildGig, buildPitch, NOW } from '../support/builders';

const OVERDUE = { receivedAt: addHours(NOW, -49) };

function summarizePitches(pitches: Partial<Pitch>[], gig = buildGig()) {
  return summarizeGigPitches(gig, pitches.map(buildPitch), { locale: 'en-US', now: NOW });
}

test.each([
  ['1 pitch at $450', [{}]],
  ['2 pitches from $90', [{ price: '1000' }, { price: '90' }]],
  ['1 pitch at $450 · 1 declined', [{}, { price: '90', status: 'declined' }]],
  ['2 pitches declined', [{ status: 'declined' }, { status: 'declined' }]],
  ['You accepted Fern Studio', [{ status: 'declined' }, { status: 'accepted' }]],
  ['You pitched $450 yesterday', [{ direction: 'mine', receivedAt: addHours(NOW, -24) }]],
  ['You pitched $450, 3 days ago', [{ direction: 'mine', receivedAt: addHours(NOW, -72) }]],
  ['Your pitch was accepted', [{ direction: 'mine', status: 'accepted' }]],
  ['Your pitch was declined', [{ direction: 'mine', status: 'declined' }]],
])('formats "%s"', (expectedText, pitches) => {
  expect(summarizePitches(pitches)).toMatchObject([{ text: expectedText }]);
});

test('reports the latest of several own pitches', () => {
  const lines = summarizePitches([
    { direction: 'mine', price: '400' },
    { direction: 'mine', ...OVERDUE },
  ]);
  expect(lines).toMatchObject([{ text: 'You pitched $400 today' }]);
});

test('returns one line for each direction', () => {
  expect(summarizePitches([{ direction: 'mine' }, {}])).toMatchObject([
    { kind: 'incoming' },
    { kind: 'mine' },
  ]);
});

test.each([
  ['1 needs a reply', [OVERDUE, {}]],
  ['2 need a reply', [OVERDUE, OVERDUE]],
])('warns "%s"', (expectedWarning, pitches) => {
  expect(summarizePitches(pitches)[0].warning).toBe(expectedWarning);
});

test('does not warn on an archived gig', () => {
  expect(summarizePitches([OVERDUE], buildGig({ status: 'archived' }))[0].warning).toBeUndefined();
});
