import { tokenize } from '../tokens/tokenize';
import { readDuration } from './readDuration';

function getMinutes(text) {
  const tokens = tokenize(text);
  const result = readDuration(tokens, 0);
  return result?.endIndex === tokens.length ? result.value.minutes : null;
}

test.each([
  ['10 min', 10],
  ['45mins', 45],
  ['~15 min', 15],
  ['2h', 120],
  ['1h30', 90],
  ['1h 15m', 75],
  ['about 1.5 hours', 90],
  ['for half an hour', 30],
  ['an hour and a half', 90],
  ['two and a half hours', 150],
  ['a quarter of an hour', 15],
  ['should take forty-five minutes', 45],
  ['1 hour and 20 minutes', 80],
  ['a couple of hours or so', 120],
])('reads "%s" as %d minutes', (text, expected) => {
  expect(getMinutes(text)).toBe(expected);
});

test.each(['0 min', '200 hours', '9v', '20 eggs', '14h30'])(
  'reads no duration in "%s"',
  text => {
    expect(getMinutes(text)).toBeNull();
  },
);
