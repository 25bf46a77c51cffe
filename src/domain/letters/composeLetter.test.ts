import { buildCharm, buildTask } from '../../../test/builders';
import { DEFAULT_TYPE_IDS } from '../taskTypes/taskType';
import { composeLetter } from './composeLetter';

const { Chores, Work } = DEFAULT_TYPE_IDS;

function buildCompletion(day, typeId, shape = 1) {
  const task = buildTask({ typeId, doneAt: `2027-01-${day}T10:00` });
  return { task, charm: buildCharm(task, { shape }) };
}

const WEEK = [
  buildCompletion(11, Work),
  buildCompletion(13, Chores),
  buildCompletion(13, Chores, 3),
];

function composeTestLetter(input) {
  return composeLetter({
    completions: WEEK,
    taskTypes: [],
    letterIndex: 0,
    ...input,
  });
}

test.each([
  ['count', '3 things'],
  ['main type', 'things around the home'],
  ['fullest day', 'Wednesday'],
  ['newest charm', 'acorn'],
])('names the %s', (_name, expected) => {
  expect(composeTestLetter()).toContain(expected);
});

test('names no fullest day when days are tied', () => {
  expect(
    composeTestLetter({ completions: [buildCompletion(11, Work), ...WEEK] }),
  ).not.toMatch(/Monday|Wednesday/);
});

test('names a custom type', () => {
  expect(
    composeTestLetter({
      completions: [buildCompletion(11, 'garden')],
      taskTypes: [{ id: 'garden', name: 'Garden' }],
    }),
  ).toContain('“Garden”');
});

test('consecutive letters share no sentence', () => {
  const getSentences = letterIndex =>
    composeTestLetter({ letterIndex }).split(/\n\n|\. /);

  for (let letterIndex = 0; letterIndex < 100; letterIndex++) {
    const nextSentences = getSentences(letterIndex + 1);
    expect(
      getSentences(letterIndex).filter(sentence =>
        nextSentences.includes(sentence),
      ),
    ).toEqual([]);
  }
});
