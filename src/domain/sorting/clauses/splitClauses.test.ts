import { markFillerPhrases } from '../fillers/markFillerPhrases';
import { markSchedulePhrases } from '../schedule/markSchedulePhrases';
import { joinTokens } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import { splitClauses } from './splitClauses';

function getClauseTexts(line) {
  const tokens = markFillerPhrases(markSchedulePhrases(tokenize(line)));
  return splitClauses(tokens).map(clause => joinTokens(clause.tokens));
}

test.each([
  ', ',
  ',',
  '; ',
  '. ',
  '!!! ',
  ' and ',
  ' & ',
  ' + ',
  ' then ',
  ', and then ',
  ' also ',
  ' - ',
  ' / ',
  '、',
])('splits two actions at %j', separator => {
  expect(getClauseTexts(`call mum${separator}pay rent`)).toEqual([
    'call mum',
    'pay rent',
  ]);
});

test.each([
  ['laundry, dishes and groceries', ['laundry', 'dishes', 'groceries']],
  ['milk, water, bread', ['milk', 'water', 'bread']],
  ['vacuum, dust, mop', ['vacuum', 'dust', 'mop']],
  ['vacuum and call mum', ['vacuum', 'call mum']],
  [
    'call bank, post office, buy stamps',
    ['call bank', 'post office', 'buy stamps'],
  ],
  ['fix bug, deploy, write docs', ['fix bug', 'deploy', 'write docs']],
  ['call mum, laundry', ['call mum', 'laundry']],
  ['buy milk, dentist at 3pm', ['buy milk', 'dentist at 3pm']],
  ['do homework then dinner', ['do homework', 'dinner']],
  ['card for Tom, cake for Ann', ['card for Tom', 'cake for Ann']],
  ['call mum and creosote the fence', ['call mum', 'creosote the fence']],
  [
    'buy eggs, milk and bread, call the plumber',
    ['buy eggs, milk and bread', 'call the plumber'],
  ],
  ['buy milk, tomorrow, call Jo', ['buy milk, tomorrow', 'call Jo']],
  ['Buy milk. Tomorrow, call Jo', ['Buy milk', 'Tomorrow, call Jo']],
])('splits "%s"', (line, expected) => {
  expect(getClauseTexts(line)).toEqual(expected);
});

describe.each([
  [
    'an object list',
    [
      'buy apples, pears and rice',
      'buy paint and water filters',
      'clean the sink and shower',
      'meeting with Tom, Ann and Jo',
      'do laundry, dishes and ironing',
      'kit: towel, goggles',
    ],
  ],
  [
    'a shared object',
    [
      'wash and fold the laundry',
      'print, sign and scan the form',
      'sweep and mop the floor',
      'ask Lee to wash and dry the dishes',
    ],
  ],
  [
    'an action that depends on the one before',
    [
      'find the receipt and send it to Jo',
      'call the bank and ask about fees',
      'go to the shop and buy milk',
      'sit down and write the letter',
      'ask Lee to water the plants and feed the cat',
    ],
  ],
  ['a fixed pair', ['salt and pepper', 'fetch the click and collect order']],
  [
    'an introduction',
    [
      'when I get home, call mum',
      'kitchen - wipe the shelves',
      'Tomorrow, call the garage',
    ],
  ],
  [
    'a remark',
    [
      'buy soap, e.g. the lemon one',
      'frame the print, no rush',
      'Call the garage. Tomorrow',
    ],
  ],
])('keeps %s in its clause', (_name, lines) => {
  test.each(lines)('%s', line => {
    expect(getClauseTexts(line)).toEqual([line]);
  });
});
