import { markFillerPhrases } from '../fillers/markFillerPhrases';
import { tokenize } from '../tokens/tokenize';
import { markSchedulePhrases } from './markSchedulePhrases';
import { rejectDoubtfulPhrases } from './rejectDoubtfulPhrases';

function getTrustedTexts(clause) {
  const tokens = markFillerPhrases(markSchedulePhrases(tokenize(clause)));
  return rejectDoubtfulPhrases(tokens)
    .filter(token => token.kind === 'schedule')
    .map(token => token.text);
}

test.each([
  ['call Jo Friday', 'Friday'],
  ['call Jo on Friday about the keys', 'on Friday'],
  ['Friday call the bank', 'Friday'],
  ['tomorrow dentist', 'tomorrow'],
  ['Call Mom Tomorrow', 'Tomorrow'],
  ['read 15m', '15m'],
  ['set a reminder for tomorrow to call Jo', 'for tomorrow'],
  ['add yoga to my calendar for Sunday', 'for Sunday'],
  ["remind me about tomorrow's exam", "tomorrow's"],
  ['remind me about the Friday meeting', 'Friday'],
])('in "%s", trusts "%s"', (clause, expected) => {
  expect(getTrustedTexts(clause)).toEqual([expected]);
});

describe.each([
  [
    'modifies a noun',
    [
      'order Sunday roast ingredients',
      'buy 2 minute noodles',
      'fix the light on the 3rd floor',
      'daily report',
    ],
  ],
  [
    'is one of several weekdays',
    ['gym mon wed fri', 'swim on Monday, Thursday'],
  ],
  [
    'describes the object',
    [
      'pack lunch for tomorrow',
      "prepare tomorrow's slides",
      'ask Tom about Friday',
      'move the meeting to Friday',
      'plan next week',
    ],
  ],
  [
    'is part of a name',
    [
      'read Psychology Today',
      'watch The Day After Tomorrow',
      'shop on black friday',
    ],
  ],
  [
    'is one end of a range',
    ['call Jo today or tomorrow', 'gym Monday and Wednesday'],
  ],
  ['is in an embedded statement', ['check if the shop opens on Sunday']],
  [
    'is part of an unsupported recurrence',
    [
      'bins out every other Tuesday',
      'pay rent every month on the 1st',
      'take pills twice daily',
    ],
  ],
  [
    'is not working time',
    [
      'leave 10 minutes early',
      'set a timer for 10 minutes',
      'swim 50m',
      'buy hose (15m)',
    ],
  ],
])('rejects a phrase that %s', (_reason, clauses) => {
  test.each(clauses)('%s', clause => {
    expect(getTrustedTexts(clause)).toEqual([]);
  });
});
