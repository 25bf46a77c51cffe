import { joinTokens } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import { extractSchedule } from './extractSchedule';
import { markSchedulePhrases } from './markSchedulePhrases';

const WEDNESDAY = '2027-01-13';

function extractFields(clause, today = WEDNESDAY) {
  const { schedule, titleTokens } = extractSchedule(
    markSchedulePhrases(tokenize(clause)),
    today,
  );
  return { ...schedule, title: joinTokens(titleTokens) };
}

test.each([
  ['pay rent', null],
  ['pay rent at 3pm', null],
  ['pay rent in 40 minutes', 'today'],
  ['pay rent on Wednesday', 'today'],
  ['pay rent on Thursday', 'tomorrow'],
  ['pay rent on Friday', 'later'],
  ['pay rent by Friday', 'today'],
  ['pay rent by 5pm Friday', 'today'],
  ['pay rent by Saturday', 'later'],
  ['pay rent due 2027-01-10', 'today'],
  ['pay rent this weekend', 'later'],
  ['pay rent tomorrow not today', 'tomorrow'],
  ['pay rent tomorrow due Friday', 'tomorrow'],
])('gives "%s" the bucket %s', (clause, expected) => {
  expect(extractFields(clause).statedBucket).toBe(expected);
});

test('gives "this weekend" the bucket today on a Saturday', () => {
  expect(extractFields('mow this weekend', '2027-01-16').statedBucket).toBe(
    'today',
  );
});

test('keeps the source text of each value as written', () => {
  expect(extractFields('swim BY Friday (2h) every Mon')).toMatchObject({
    deadline: { value: '2027-01-15', sourceText: 'BY Friday' },
    remainingMinutes: { value: 120, sourceText: '(2h)' },
    weekdays: { value: [1], sourceText: 'every Mon' },
  });
});

test.each([
  ['a clock time', 'dentist tomorrow at 3pm', 'dentist at 3pm'],
  ['an impossible date', 'order flowers by Feb 30', 'order flowers by Feb 30'],
  ['a past date', 'file receipt 3 Jan 2020', 'file receipt 3 Jan 2020'],
  ['a second date', 'pay on Friday by 20 Jan', 'pay by 20 Jan'],
])('keeps %s in the title', (_name, clause, expected) => {
  expect(extractFields(clause).title).toBe(expected);
});
