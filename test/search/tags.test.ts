import { formatTagQuery, getMostUsedTags } from '../../src/search/tags';
import { buildGig } from '../support/builders';
import { buildGigs, runSearch } from './searchHelpers';

const TAGS = [
  'logo',
  'logos',
  'logo design',
  'design',
  'C',
  'C#',
  'C++',
  '27" screen',
  '“new”',
  '-',
  '🎉',
];

test.each(TAGS)('formatTagQuery(%j) lists exactly the gigs with that tag', (tag) => {
  const gigs = TAGS.map((id) => buildGig({ id, tags: ['other', id], brief: tag }));
  expect(runSearch({ gigs }, { query: formatTagQuery(tag) }).ids).toEqual([tag]);
});

test('getMostUsedTags orders by descending use', () => {
  const gigs = buildGigs({ first: { tags: ['print', 'logo'] }, second: { tags: ['logo'] } });
  expect(getMostUsedTags(gigs)).toEqual(['logo', 'print']);
});

test('getMostUsedTags merges spellings under the most used one', () => {
  const gigs = ['print', 'print', 'cafe', 'Café', 'Café'].map((tag) => buildGig({ tags: [tag] }));
  expect(getMostUsedTags(gigs)).toEqual(['Café', 'print']);
});
