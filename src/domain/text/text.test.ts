import {
  countCodePoints,
  formatCount,
  formatList,
  normalizeForSearch,
} from './text';

test('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('a🦝')).toBe(2);
});

test('normalizeForSearch ignores case, accents, quote style and whitespace', () => {
  expect(normalizeForSearch(' Zoë’s\u00a0 CAFÉ ')).toBe("zoe's cafe");
});

test.each([
  [0, '0 things'],
  [1, '1 thing'],
  [1200, '1,200 things'],
])('formatCount formats %d as "%s"', (itemCount, expected) => {
  expect(formatCount(itemCount, 'thing')).toBe(expected);
});

test.each([
  [['a'], 'a'],
  [['a', 'b', 'c'], 'a, b and c'],
])('formatList formats %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
