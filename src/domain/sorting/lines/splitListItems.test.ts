import { splitListItems } from './splitListItems';

test.each([
  '- ',
  '-',
  '* ',
  '+ ',
  '• ',
  '☐ ',
  '✅ ',
  '> ',
  '- [ ] ',
  '* [x] ',
  '1. ',
  '1.',
  '12) ',
  '(3) ',
  '1 - ',
  'a) ',
  'ii. ',
  '#1 ',
  'o ',
])('removes the marker %j', marker => {
  expect(splitListItems(`${marker}buy milk`)).toEqual(['buy milk']);
});

test.each([
  '2 light bulbs',
  '1.5 kg flour',
  '10:30 dentist',
  '-5 degrees bag',
  '#health checkup',
  '**Call** the bank',
  'read page 2. Rest',
])('keeps "%s" as it is', line => {
  expect(splitListItems(line)).toEqual([line]);
});

test('splits numbering inside one line', () => {
  expect(splitListItems('1. pay rent 2. read page 7. 3. rest')).toEqual([
    'pay rent',
    'read page 7.',
    'rest',
  ]);
});

test.each(['---', '=====', '* * *', ', ;', '- [ ]', '```'])(
  'finds no item in %j',
  line => {
    expect(splitListItems(line)).toEqual([]);
  },
);
