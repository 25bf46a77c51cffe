import { DEFAULT_TYPE_IDS } from '../taskTypes/taskType';
import { getSuggestedStep } from './getSuggestedStep';
import { STEPS_BY_TYPE } from './stepsByType';

function getStep(title, typeName) {
  return getSuggestedStep({ title, typeId: DEFAULT_TYPE_IDS[typeName] });
}

test('chooses the step by the leading verb', () => {
  expect(getStep('call the dentist', 'Contact')).toBe('Find the number.');
});

test.each(['CALL the dentist', '📞 Call: dentist', 'Finally call the dentist'])(
  'finds the verb of "%s"',
  title => {
    expect(getStep(title, 'Contact')).toBe('Find the number.');
  },
);

test('the longest verb phrase wins', () => {
  expect(getStep('Take out the trash', 'Chores')).toBe(
    'Tie up one bag and put it by the door.',
  );
});

test('finds a phrasal verb around its object', () => {
  expect(getStep('Put the shopping away', 'Chores')).toBe(
    'Put just one thing where it lives.',
  );
});

test.each([
  ['Pick up the parcel', 'Errands', 'Check where to go, and when.'],
  ['Pick up toys', 'Chores', 'Start with the three things nearest to you.'],
])(
  'the type selects the sense of the verb in "%s"',
  (title, typeName, expected) => {
    expect(getStep(title, typeName)).toBe(expected);
  },
);

test("uses the verb's default step for a type that it does not name", () => {
  expect(getStep('Fix the login bug', 'Work')).toBe(
    'Describe what is wrong in one line.',
  );
});

test('uses the step of the type when the verb has no sense for that type', () => {
  expect(getStep('Water bill', 'Errands')).toBe(STEPS_BY_TYPE.Errands);
});

test.each(Object.keys(DEFAULT_TYPE_IDS))(
  'a title without a verb takes the step of %s',
  typeName => {
    expect(getStep('The big one', typeName)).toBe(STEPS_BY_TYPE[typeName]);
  },
);

test('a title without words takes the step of its type', () => {
  expect(getStep('🧺', 'Chores')).toBe(STEPS_BY_TYPE.Chores);
});

test('a user-made type takes the step of the verb', () => {
  expect(getSuggestedStep({ title: 'Call Mum', typeId: 'family' })).toBe(
    'Find the number.',
  );
});

test('a user-made type without a verb takes the step of Other', () => {
  expect(getSuggestedStep({ title: 'Mum', typeId: 'family' })).toBe(
    STEPS_BY_TYPE.Other,
  );
});
