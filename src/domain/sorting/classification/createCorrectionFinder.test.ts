import { DEFAULT_TYPE_IDS } from '../../taskTypes/taskType';
import { createCorrectionFinder } from './createCorrectionFinder';

/** `correctedTitles` is newest first. */
function findCorrectedTitle(title, correctedTitles, typeId = 'user-type') {
  const corrections = correctedTitles.map(normalizedTitle => ({
    normalizedTitle,
    typeId,
    updatedAt: '2027-01-13T10:00:00.000Z',
  }));
  return createCorrectionFinder(corrections)(title)?.normalizedTitle;
}

test.each(['buy paint', 'do it', '🎸', 'ギター'])(
  'finds the same title: %s',
  title => {
    expect(findCorrectedTitle(title, [title])).toBe(title);
  },
);

test.each([
  ['buy paint', 'buy the paint!'],
  ['buy paint', 'order more white paint'],
  ['buy paint', 'buy paint brushes'],
  ['buy milk', 'buy oat milk'],
  ['buy battery', 'buy batteries'],
  ['call mum', 'text mum'],
  ['dentist', 'call the dentist at 3pm'],
  ['practise guitar scales', 'guitar practice'],
  ['practise guitar scales', 'practise guitar chords'],
  ['stretch for 10 minutes', 'stretching'],
])('a correction of "%s" applies to "%s"', (correctedTitle, title) => {
  expect(findCorrectedTitle(title, [correctedTitle])).toBe(correctedTitle);
});

test.each([
  ['the verb', 'buy paint', 'buy milk'],
  ['a verb without a type', 'check oil', 'check weather'],
  ['a verb phrase', 'send an email to sam', 'send an email to jo'],
  ['the verb, which has no object', 'buy', 'buy milk'],
  ['a generic word', 'buy blue paint', 'buy blue cheese'],
  ['a clock time', 'call sam at 3pm', 'call jo at 3pm'],
  ['a secondary word', 'buy paint brush', 'buy hair brush'],
  ['part of a word', 'buy carpet', 'buy car'],
  ['the object of verbs of different types', 'buy paint', 'ask jo about paint'],
  ['having no words', '🎸', '🎈'],
])(
  'titles that share only %s are not similar',
  (_sharedPart, correctedTitle, title) => {
    expect(findCorrectedTitle(title, [correctedTitle])).toBeUndefined();
  },
);

test('a correction to a default type applies across verbs of one type', () => {
  expect(
    findCorrectedTitle('order paint', ['buy paint'], DEFAULT_TYPE_IDS.Chores),
  ).toBe('buy paint');
});

test('a correction to a default type does not apply when only one title has a verb', () => {
  expect(
    findCorrectedTitle('call the gym', ['gym'], DEFAULT_TYPE_IDS.Errands),
  ).toBeUndefined();
});

test('a correction to a default type needs more than a shared first word', () => {
  expect(
    findCorrectedTitle('school fees', ['school essay'], DEFAULT_TYPE_IDS.Work),
  ).toBeUndefined();
});

test('the newest of two similar corrections wins', () => {
  const correctedTitles = ['scales on guitar', 'guitar chords'];

  expect(findCorrectedTitle('guitar scales', correctedTitles)).toBe(
    'scales on guitar',
  );
});

test('the correction of the same title wins over a newer similar one', () => {
  const correctedTitles = ['guitar chords', 'guitar scales'];

  expect(findCorrectedTitle('guitar scales', correctedTitles)).toBe(
    'guitar scales',
  );
});

test('finds the oldest of 1,000 corrections', () => {
  const newerTitles = Array.from(
    { length: 999 },
    (_, index) => `pay invoice ${index}`,
  );

  expect(findCorrectedTitle('guitar', [...newerTitles, 'play guitar'])).toBe(
    'play guitar',
  );
});
