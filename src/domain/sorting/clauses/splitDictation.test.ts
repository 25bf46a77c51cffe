import { markFillerPhrases } from '../fillers/markFillerPhrases';
import { markSchedulePhrases } from '../schedule/markSchedulePhrases';
import { joinTokens } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import { splitDictation } from './splitDictation';

function getParts(line) {
  return splitDictation(
    markFillerPhrases(markSchedulePhrases(tokenize(line))),
  ).map(joinTokens);
}

test.each([
  'buy milk | call mom | take out the trash',
  'email john | book dentist | pay rent',
  'email sarah | call john | text mike',
  'put the washing on | make the bed',
  'charge my phone | call the bank',
  'finish the sales plan | call the bank',
  'laundry | water the plants | vacuum',
  'pick up the kids | I need to make dinner',
  "ring the bank | we're out of milk",
  'call the bank tomorrow | email the landlord',
  'today call the bank | tomorrow email the landlord',
  '🛒 buy milk | 📞 call mum',
])('splits at each bar of "%s"', markedLine => {
  const expected = markedLine.split(' | ');

  expect(getParts(expected.join(' '))).toEqual(expected);
});

test.each([
  'ask Lee to call the plumber',
  'go check the mail',
  'return the library book',
  'check the order status',
  'prepare client call notes',
  'help Dad move the sofa',
  'watch the kids play football',
  'make sure the kids brush their teeth',
  "print tomorrow's test questions",
])('keeps "%s" whole', line => {
  expect(getParts(line)).toEqual([line]);
});
