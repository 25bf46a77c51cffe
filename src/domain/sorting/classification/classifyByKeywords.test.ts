import { classifyByKeywords } from './classifyByKeywords';
import { tokenizeTitle } from './tokenizeTitle';

function classifyTitle(title, lifeArea = 'both') {
  return classifyByKeywords(tokenizeTitle(title), lifeArea);
}

test.each([
  ['email boss the report', 'Contact'],
  ['ring the bank', 'Contact'],
  ['buy laundry basket', 'Errands'],
  ['wash gym kit', 'Chores'],
])('a strong verb wins over its object: %s is %s', (title, expected) => {
  expect(classifyTitle(title)).toBe(expected);
});

test.each([
  ['get a bathroom mirror', 'Errands'],
  ['get the sink fixed', 'Errands'],
  ['iron work shirts', 'Chores'],
])('a verb wins over a term: %s is %s', (title, expected) => {
  expect(classifyTitle(title)).toBe(expected);
});

test('a strong term wins over a verb', () => {
  expect(classifyTitle('get the slides ready')).toBe('Work');
});

test.each([
  ['send birthday card', 'Contact'],
  ['send the proposal', 'Work'],
  ['send Jo the parcel', 'Errands'],
  ['fix the tap', 'Chores'],
  ['fix login bug', 'Work'],
  ['make dentist appointment', 'Errands'],
  ['read the textbook', 'Work'],
  ['print tickets', 'Errands'],
])('the object decides a weak verb: %s is %s', (title, expected) => {
  expect(classifyTitle(title)).toBe(expected);
});

test('a weak verb wins over any number of weak terms', () => {
  expect(classifyTitle('make chicken and mushroom pie')).toBe('Chores');
});

test.each([
  ['oat milk', 'Errands'],
  ['kitchen', 'Chores'],
  ['timesheet', 'Work'],
  ['yoga', 'Other'],
])('a title needs no verb: %s is %s', (title, expected) => {
  expect(classifyTitle(title)).toBe(expected);
});

test('a word is a verb only at the start of the title', () => {
  expect(classifyTitle('book a table')).toBe('Errands');
  expect(classifyTitle('finish my book')).toBe('Other');
});

test('a verb later in the title decides when nothing else does', () => {
  expect(classifyTitle('time to hoover')).toBe('Chores');
});

test.each([
  ['phone bill', 'Errands'],
  ['walk the dog', 'Chores'],
  ['wash my hair', 'Other'],
  ['put the shopping away', 'Chores'],
])('a phrase wins over its words: %s is %s', (title, expected) => {
  expect(classifyTitle(title)).toBe(expected);
});

test.each([
  ['calling the bank', 'Contact'],
  ['gutters', 'Chores'],
  ['cover letters', 'Work'],
])('an inflected keyword matches: %s is %s', (title, expected) => {
  expect(classifyTitle(title)).toBe(expected);
});

test('a listed inflection wins over its base form', () => {
  expect(classifyTitle('contacts')).toBe('Errands');
});

test('a two-word phrase matches when written as one word', () => {
  expect(classifyTitle('fishtank')).toBe('Chores');
});

test('a term before a preposition wins over an equal term after it', () => {
  expect(classifyTitle('gift for the client')).toBe('Errands');
});

test('the last of two equal terms wins', () => {
  expect(classifyTitle('client gift')).toBe('Errands');
});

test.each([
  ['garden project', 'home', 'Chores'],
  ['garden project', 'work', 'Work'],
  ['sort files', 'home', 'Chores'],
  ['sort files', 'work', 'Work'],
])(
  'lifeArea decides a close score: %s with %s is %s',
  (title, lifeArea, expected) => {
    expect(classifyTitle(title, lifeArea)).toBe(expected);
  },
);

test.each([
  ['fix the server', 'home', 'Work'],
  ['build the wardrobe', 'work', 'Chores'],
])(
  'lifeArea leaves a clear score: %s with %s is %s',
  (title, lifeArea, expected) => {
    expect(classifyTitle(title, lifeArea)).toBe(expected);
  },
);

test.each([
  ['both', 'Errands'],
  ['home', 'Errands'],
  ['work', 'Work'],
])('an unknown bare name with lifeArea %s is %s', (lifeArea, expected) => {
  expect(classifyTitle('Gochujang', lifeArea)).toBe(expected);
});

test.each(['that thing from yesterday', '牛乳を買う', '42', '🎈'])(
  'any other unknown title is Other: %s',
  title => {
    expect(classifyTitle(title)).toBe('Other');
  },
);
