import { tokenize } from '../tokens/tokenize';
import { readTime } from './readTime';

test.each([
  '3pm',
  '15:30',
  'at 3 p.m.',
  'at five thirty',
  "by five o'clock",
  'at half past two',
  'for noon',
  'after work',
])('reads all of "%s"', text => {
  const tokens = tokenize(text);

  expect(readTime(tokens, 0).endIndex).toBe(tokens.length);
});

test.each([
  ['in 40 minutes', true],
  ['an hour from now', true],
  ['in 48 hours', false],
  ['at 3pm', false],
])('reads "%s" with isToday %s', (text, expected) => {
  expect(readTime(tokenize(text), 0).value.isToday).toBe(expected);
});

test.each(['for two', '5', 'at home', 'for 10 minutes'])(
  'reads no time in "%s"',
  text => {
    expect(readTime(tokenize(text), 0)).toBeNull();
  },
);
