import { buildTask } from '../../../test/builders';
import { DEFAULT_ANSWERS } from '../profile/profile';
import { DEFAULT_TYPE_IDS } from '../taskTypes/taskType';
import { getDrawWeight, pickWeightedTask } from './weightedDraw';

function buildContext(answers = {}) {
  return { today: '2027-01-13', answers: { ...DEFAULT_ANSWERS, ...answers } };
}

test.each([
  [null, 1],
  ['2027-02-01', 1],
  ['2027-01-15', 6],
  ['2027-01-13', 8],
  ['2027-01-01', 8],
])('deadline %s has weight %d', (deadline, expected) => {
  expect(getDrawWeight(buildTask({ deadline }), buildContext())).toBe(expected);
});

test.each([
  ['work', 2],
  ['home', 1],
  ['both', 1],
])('lifeArea %s gives a Work task weight %d', (lifeArea, expected) => {
  const task = buildTask({ typeId: DEFAULT_TYPE_IDS.Work });

  expect(getDrawWeight(task, buildContext({ lifeArea }))).toBe(expected);
});

test.each([
  ['tiny', 2],
  ['normal', 1],
])('stepSize %s gives a short task weight %d', (stepSize, expected) => {
  const task = buildTask({ remainingMinutes: 10 });

  expect(getDrawWeight(task, buildContext({ stepSize }))).toBe(expected);
});

test.each([
  [0.88, 'due'],
  [0.89, 'undated'],
])(
  'random number %d picks the %s task from weights 8 and 1',
  (randomNumber, expected) => {
    const candidates = [
      buildTask({ id: 'due', deadline: '2027-01-13' }),
      buildTask({ id: 'undated' }),
    ];

    expect(pickWeightedTask(candidates, buildContext(), randomNumber).id).toBe(
      expected,
    );
  },
);
