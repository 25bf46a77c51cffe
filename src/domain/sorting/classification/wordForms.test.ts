import { getInvariantPrefix, listWordForms } from './wordForms';
import { AMERICAN_SPELLINGS } from './wordLists';

const INFLECTIONS = [
  ['eggs', 'egg'],
  ['boxes', 'box'],
  ['invoices', 'invoice'],
  ['berries', 'berry'],
  ['cookies', 'cookie'],
  ['called', 'call'],
  ['tidied', 'tidy'],
  ['baking', 'bake'],
  ['mopping', 'mop'],
];

test.each(INFLECTIONS)('%s has the base form %s', (word, expected) => {
  expect(listWordForms(word)).toContain(expected);
});

test('lists the word as written first', () => {
  expect(listWordForms('meeting')[0]).toBe('meeting');
});

test.each(['ring', 'bed', 'milk'])('%s has no other form', word => {
  expect(listWordForms(word)).toEqual([word]);
});

test.each([...INFLECTIONS, ...AMERICAN_SPELLINGS])(
  '%s and %s each start with the invariant prefix of the other',
  (firstWord, secondWord) => {
    expect(firstWord.startsWith(getInvariantPrefix(secondWord))).toBe(true);
    expect(secondWord.startsWith(getInvariantPrefix(firstWord))).toBe(true);
  },
);
