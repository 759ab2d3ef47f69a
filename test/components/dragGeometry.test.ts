import { getDropIndex, getRowTranslation } from '../../src/components/sortableList/dragGeometry';

const ROW_HEIGHTS = [60, 200, 80];

function listTranslations(fromIndex: number, distance: number) {
  return ROW_HEIGHTS.map((_height, index) =>
    getRowTranslation(ROW_HEIGHTS, { fromIndex, distance }, index),
  );
}

test.each([
  [0, 99, 0],
  [0, 101, 1],
  [0, 239, 1],
  [0, 241, 2],
  [1, -31, 0],
  [1, 41, 2],
  [2, -1000, 0],
])('row %i dragged by %i drops at index %i', (fromIndex, distance, expectedIndex) => {
  expect(getDropIndex(ROW_HEIGHTS, { fromIndex, distance })).toBe(expectedIndex);
});

test('a row passed on the way down shifts up by the height of the dragged row', () => {
  expect(listTranslations(0, 150)).toEqual([150, -60, 0]);
});

test('a row passed on the way up shifts down by the height of the dragged row', () => {
  expect(listTranslations(2, -150)).toEqual([0, 80, -150]);
});

test('the dragged row stops at the end of the list', () => {
  expect(listTranslations(0, 1000)).toEqual([280, -60, -60]);
});
