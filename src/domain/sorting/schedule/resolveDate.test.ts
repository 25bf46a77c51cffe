import { tokenize } from '../tokens/tokenize';
import { readDate } from './readDate';
import { resolveDate } from './resolveDate';

const WEDNESDAY = '2027-01-13';

function getDate(text, today = WEDNESDAY) {
  const tokens = tokenize(text);
  const result = readDate(tokens, 0, true);
  return result?.endIndex === tokens.length
    ? resolveDate(result.value, today)?.date ?? null
    : null;
}

test.each([
  ['Wednesday', '2027-01-13'],
  ['Fri', '2027-01-15'],
  ['this Monday', '2027-01-18'],
  ['next Friday', '2027-01-22'],
  ['next Sunday', '2027-01-24'],
  ['Tuesday next week', '2027-01-19'],
  ['the day after tomorrow', '2027-01-15'],
  ['13 Jan', '2027-01-13'],
  ['March 3rd', '2027-03-03'],
  ['the twenty-first of May', '2027-05-21'],
  ['Sat 23rd Jan', '2027-01-23'],
  ['Feb. 29, 2028', '2028-02-29'],
  ['march first twenty twenty eight', '2028-03-01'],
  ['2027-02-10', '2027-02-10'],
  ['25/1', '2027-01-25'],
  ['1/25', '2027-01-25'],
  ['4/4', '2027-04-04'],
  ['15.02.2027', '2027-02-15'],
  ['25/1/28', '2028-01-25'],
  ['the 13th', '2027-01-13'],
  ['the 5th', '2027-02-05'],
  ['the 20th of next month', '2027-02-20'],
  ['in 3 days', '2027-01-16'],
  ["in two weeks' time", '2027-01-27'],
  ['in a fortnight', '2027-01-27'],
  ['in 2 months', '2027-03-13'],
  ['a week from tomorrow', '2027-01-21'],
  ['a week on Friday', '2027-01-22'],
  ['EOD', '2027-01-13'],
  ['end of the week', '2027-01-15'],
  ['end of month', '2027-01-31'],
  ['the end of next month', '2027-02-28'],
  ['end of January', '2027-01-31'],
  ['end of the year', '2027-12-31'],
])('resolves "%s" to %s', (text, expected) => {
  expect(getDate(text)).toBe(expected);
});

test.each([
  ['2 Jan', '2027-12-30', '2028-01-02'],
  ['the 30th', '2027-01-31', '2027-03-30'],
  ['next Monday', '2027-01-17', '2027-01-18'],
  ['end of next month', '2028-01-31', '2028-02-29'],
  ['in a month', '2027-01-31', '2027-02-28'],
  ['29 Feb', '2027-12-01', '2028-02-29'],
  ['in 2 days', '2027-03-13', '2027-03-15'],
])('resolves "%s" on %s to %s', (text, today, expected) => {
  expect(getDate(text, today)).toBe(expected);
});

test.each(['Feb 30', '31 April 2027', '13/13', '2027-02-31', 'the 32nd'])(
  'rejects "%s", which is no date',
  text => {
    expect(getDate(text)).toBeNull();
  },
);

test.each(['3/4', '3/4/2027'])(
  'rejects "%s", whose field order is unclear',
  text => {
    expect(getDate(text)).toBeNull();
  },
);

test('rejects a date without a year that has just passed', () => {
  expect(getDate('10 Jan')).toBeNull();
});

test.each(['25/1/0227', '25/1/1027', '25/1/2207'])(
  'rejects "%s", which is over 100 years from today',
  text => {
    expect(getDate(text)).toBeNull();
  },
);
