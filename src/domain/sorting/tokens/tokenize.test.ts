import { joinTokens } from './token';
import { tokenize } from './tokenize';

function getTexts(line) {
  return tokenize(line).map(token => token.text);
}

test('separates punctuation from words', () => {
  expect(getTexts('feed cat,buy milk!')).toEqual([
    'feed',
    'cat',
    ',',
    'buy',
    'milk',
    '!',
  ]);
});

test.each([
  '$1,250.50',
  '3:30',
  'v2.3.1',
  'jo.smith@example.com',
  'https://example.com/a,b?x=1.2',
  '(towel, goggles)',
  '[a, b]',
  '"Eat, Pray, Love"',
  "'War and Peace'",
  '`a; b`',
  '「牛乳、卵」',
  ':)',
])('keeps %s as one token', text => {
  expect(getTexts(`see ${text} now`)).toEqual(['see', text, 'now']);
});

test('leaves the period after a URL out of it', () => {
  expect(getTexts('read https://example.com.')).toEqual([
    'read',
    'https://example.com',
    '.',
  ]);
});

test('does not read inch marks as a quotation', () => {
  expect(getTexts('6" nails, 4" pipe')).toContain(',');
});

test.each(['Dr. Call', 'J. Smith', 'Feb. 2'])(
  'keeps the period of the abbreviation in "%s"',
  line => {
    expect(getTexts(line)).toEqual(line.split(' '));
  },
);

test('ends a sentence at an abbreviation before a verb', () => {
  expect(getTexts('vitamin D. Call')).toEqual(['vitamin', 'D', '.', 'Call']);
});

test('ends a sentence that lacks the space after its period', () => {
  expect(getTexts('buy milk.call mum')).toEqual([
    'buy',
    'milk',
    '.',
    'call',
    'mum',
  ]);
});

test.each([
  ['TMRW', 'tomorrow'],
  ['dont', "don't"],
  ['&', 'and'],
  ['、', ','],
  ['constructor', 'constructor'],
])('gives %s the key %s', (text, expected) => {
  expect(tokenize(text)[0].key).toBe(expected);
});

test('joinTokens restores the line', () => {
  const line = 'Call Dr. Patel (re: results),then rest.';

  expect(joinTokens(tokenize(line))).toBe(line);
});
