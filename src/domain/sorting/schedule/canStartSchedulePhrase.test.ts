import fc from 'fast-check';
import { tokenize } from '../tokens/tokenize';
import { canStartSchedulePhrase } from './canStartSchedulePhrase';
import { readSchedulePhrase } from './readSchedulePhrase';

const PREFIXES = [
  '',
  '@',
  'about',
  'after',
  'around',
  'at',
  'before',
  'but',
  'by',
  'due',
  'each',
  'every',
  'for',
  'from',
  'in',
  'in the next',
  'is',
  'next',
  'on',
  'on every',
  'on the',
  'over',
  'the coming',
  'this',
  'this upcoming',
  'until',
  'weekly on',
  'within',
];

const HEADS = [
  '3pm',
  '~20 min',
  '½ hour',
  '25/1',
  'a couple of hours',
  'a week from today',
  'an hour',
  'day after tomorrow',
  'end of month',
  'eod',
  'five',
  'forty-five minutes',
  'friday',
  'half past two',
  'march 3',
  'mon-fri',
  'mondays',
  'no rush',
  'noon',
  'quarter of an hour',
  'single day',
  'the 20th',
  'the end of may',
  'the weekend',
  'three quarters of an hour',
  'tomorrow',
  "tomorrow's",
  'twenty first of may',
  'weekdays',
];

test('accepts the start of every phrase that a reader accepts', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...PREFIXES),
      fc.constantFrom(...HEADS),
      (prefix, head) => {
        const tokens = tokenize(`${prefix} ${head}`.trim());
        fc.pre(readSchedulePhrase(tokens, 0) !== null);
        return canStartSchedulePhrase(tokens, 0);
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});

test.each(['milk', 'the dentist', 'for the kids'])(
  'rejects the start of "%s"',
  line => {
    expect(canStartSchedulePhrase(tokenize(line), 0)).toBe(false);
  },
);
