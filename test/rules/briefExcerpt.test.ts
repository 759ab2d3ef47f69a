import { getBriefExcerpt } from '../../src/rules/gigs/briefExcerpt';

test('a brief of 240 characters has no excerpt', () => {
  expect(getBriefExcerpt('x'.repeat(240))).toBeUndefined();
});

test('an excerpt ends at a word boundary', () => {
  expect(getBriefExcerpt('lettered '.repeat(40))).toBe(`${'lettered '.repeat(15).trim()}…`);
});

test('a short brief with many lines keeps its first three', () => {
  expect(getBriefExcerpt('a\nb\nc\nd\ne\nf')).toBe('a\nb\nc…');
});

test('text without spaces is truncated between code points', () => {
  expect(getBriefExcerpt(`a${'🎨'.repeat(300)}`)).toBe(`a${'🎨'.repeat(139)}…`);
});
