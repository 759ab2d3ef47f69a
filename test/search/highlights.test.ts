import type { Gig, Pitch } from '../../src/rules/records';
import { getGigHighlights, type HighlightedText } from '../../src/search/highlights';
import { buildGig, buildPitch } from '../support/builders';
import { runSearch } from './searchHelpers';

function highlightGig(query: string, fields: Partial<Gig>, pitches: Pitch[] = []) {
  const gig = buildGig({ title: 'Loyalty cards', ...fields });
  return getGigHighlights(gig, pitches, runSearch({ gigs: [gig], pitches }, { query }).terms);
}

function formatRanges({ text, ranges }: HighlightedText) {
  return ranges.reduceRight(
    (output, { start, end }) =>
      `${output.slice(0, start)}[${output.slice(start, end)}]${output.slice(end)}`,
    text,
  );
}

test.each([
  ['cafe log', '[Log]o for a [café]'],
  ['cafe logo', '[Cafe\u0301] [logo]'],
  ['strasse 5', 'Große [Straße] [5]'],
  ['stras', '[Straß]e'],
  ['logo', '👩‍🎨 İ ﬁne [logo] 🎉'],
  ['👍', 'Good [👍🏽]'],
  ['ui', '[UI] build, [UI]/UX'],
  ['nodejs', '[Node.js] API'],
  ['.net', 'ASP[.NET]'],
  ["owner's", 'The [owner’s] guide'],
  ['标志', '咖啡店[标志]设计'],
  ['ロゴ', 'デザインと[ロゴ]作成'],
  ['"menu board"', 'A menu and a [menu  board]'],
  ['log logo', '[Logo]s'],
  ['wrodpress', '[WordPress] site'],
  ['qordpress', 'A W[ordPress] site'],
  ['press', 'Word[Press] site'],
  ['', 'No query'],
])('%j highlights %j', (query, expected) => {
  const title = expected.replace(/[[\]]/g, '');
  expect(formatRanges(highlightGig(query, { title }).title)).toBe(expected);
});

test('highlights the client', () => {
  expect(formatRanges(highlightGig('soren', { client: 'Søren Ltd' }).client)).toBe('[Søren] Ltd');
});

test('highlights the location', () => {
  const { location } = highlightGig('lodz', { location: 'Łódź', isRemote: false });
  expect(formatRanges(location)).toBe('[Łódź]');
});

test('lists matching tags first', () => {
  const { tags } = highlightGig('brand', { tags: ['logo', 'print', 'branding'] });
  expect(tags.map(formatRanges)).toEqual(['[brand]ing', 'logo', 'print']);
});

test('a tag term highlights only the tag', () => {
  const { title, tags } = highlightGig('#log', { title: 'Logo', tags: ['logo'] });
  expect([title, ...tags].map(formatRanges)).toEqual(['Logo', '[logo]']);
});

describe('snippet', () => {
  test('is null when the card shows every term', () => {
    expect(highlightGig('loyalty -print', { brief: 'Loyalty matters.' }).snippet).toBeNull();
  });

  test('shows a short brief whole, on one line', () => {
    const { snippet } = highlightGig('logo', { brief: 'Use the\n\nnew logo.' });
    expect(formatRanges(snippet)).toBe('Use the new [logo].');
  });

  test('shows whole words around the term that the card lacks', () => {
    const brief = `Loyalty ${'opening '.repeat(20)}café’s logo ${'afterwards '.repeat(20)}`;
    expect(formatRanges(highlightGig('loyalty cafe logo', { brief }).snippet)).toBe(
      '…opening opening opening [café]’s [logo] afterwards afterwards afterwards afterwards…',
    );
  });

  test('does not split a surrogate pair', () => {
    const { snippet } = highlightGig('logo', {
      brief: `${'🎉'.repeat(50)}(logo)${'🎉'.repeat(50)}`,
    });
    expect(formatRanges(snippet)).toMatch(/^…🎉+\(\[logo\]\)🎉+…$/u);
  });

  test('shows the matching applicant', () => {
    const pitches = [
      buildPitch({ applicantName: 'Inkwell' }),
      buildPitch({ applicantName: 'Fern Studio' }),
    ];
    expect(highlightGig('fern', {}, pitches).snippet).toEqual({
      source: 'applicant',
      text: 'Fern Studio',
      ranges: [{ start: 0, end: 4 }],
    });
  });
});
