import {
  matchFirst,
  matchLookahead,
  matchNegativeLookahead,
  matchOptional,
  matchPhrases,
  matchRepeated,
  matchSequence,
  matchToken,
  matchWithin,
} from './matchers';
import { tokenize } from './tokenize';

const matchA = matchPhrases(['a']);
const matchB = matchPhrases(['b']);

function getEndIndex(matcher, line) {
  return matcher(tokenize(line), 0);
}

test('matchPhrases matches the longest complete phrase', () => {
  expect(getEndIndex(matchPhrases(['a', 'a b', 'a b c d']), 'a b c')).toBe(2);
});

test('matchSequence fails when a later part fails', () => {
  expect(getEndIndex(matchSequence(matchA, matchB), 'a c')).toBeNull();
});

test('matchFirst prefers the earlier alternative', () => {
  expect(getEndIndex(matchFirst(matchA, matchPhrases(['a b'])), 'a b')).toBe(1);
});

test('matchFirst tries an alternative that starts with an optional part', () => {
  const matcher = matchFirst(
    matchA,
    matchSequence(matchOptional(matchA), matchB),
  );

  expect(getEndIndex(matcher, 'b')).toBe(1);
});

test('matchRepeated stops after 6 matches', () => {
  expect(getEndIndex(matchRepeated(matchA), 'a a a a a a a a')).toBe(6);
});

test('matchLookahead consumes no token', () => {
  expect(getEndIndex(matchLookahead(matchA), 'a')).toBe(0);
});

test('matchNegativeLookahead fails where its matcher succeeds', () => {
  expect(getEndIndex(matchNegativeLookahead(matchA), 'a')).toBeNull();
});

test('matchToken fails after the last token', () => {
  expect(matchToken(() => true)([], 0)).toBeNull();
});

test.each([
  ['x x b', 3],
  ['x x x b', null],
  ['x y b', null],
])('matchWithin skips at most 2 allowed tokens in "%s"', (line, expected) => {
  const matcher = matchWithin(2, token => token.key === 'x', matchB);

  expect(getEndIndex(matcher, line)).toBe(expected);
});
