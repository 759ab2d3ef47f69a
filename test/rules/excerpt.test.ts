import { getExcerpt } from '../../src/rules/excerpt';

test('a text of 240 characters has no excerpt', () => {
  expect(getExcerpt('x'.repeat(240))).toBeUndefined();
});

test('an excerpt ends at a word boundary', () => {
  expect(getExcerpt('lettered '.repeat(40))).toBe(`${'lettered '.repeat(15).trim()}…`);
});

test('a short text with many lines keeps its first three', () => {
  expect(getExcerpt('a\nb\nc\nd\ne\nf')).toBe('a\nb\nc…');
});

test('text without spaces is truncated between code points', () => {
  expect(getExcerpt(`a${'🎨'.repeat(300)}`)).toBe(`a${'🎨'.repeat(139)}…`);
});
