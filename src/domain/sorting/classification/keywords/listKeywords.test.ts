import { tokenizeTitle } from '../tokenizeTitle';
import { listTerms, listVerbs } from './listKeywords';

function getPhrase(keyword) {
  return keyword.words.join(' ');
}

test.each([
  ['verb', listVerbs],
  ['term', listTerms],
])('no %s is listed twice', (_role, listKeywords) => {
  const phrases = listKeywords().map(getPhrase).sort();

  const duplicates = phrases.filter(
    (phrase, index) => phrase === phrases[index + 1],
  );

  expect(duplicates).toEqual([]);
});

test('every keyword is written as tokenizeTitle returns it', () => {
  const phrases = [...listVerbs(), ...listTerms()].map(getPhrase);

  const unreachablePhrases = phrases.filter(
    phrase => tokenizeTitle(phrase).join(' ') !== phrase,
  );

  expect(unreachablePhrases).toEqual([]);
});
