import { tokenize } from '../tokens/tokenize';
import { markSchedulePhrases } from './markSchedulePhrases';

function getPhraseTexts(line) {
  return markSchedulePhrases(tokenize(line))
    .filter(token => token.kind === 'schedule')
    .map(token => token.text);
}

test.each([
  'by Feb. 2, 2027',
  'every Monday, Wednesday and Friday',
  'for an hour and a half',
  'a week from today',
])('merges "%s" into one token', phrase => {
  expect(getPhraseTexts(`swim ${phrase}`)).toEqual([phrase]);
});

test('marks adjacent phrases separately', () => {
  expect(getPhraseTexts('swim tomorrow at 3pm for 20 min')).toEqual([
    'tomorrow',
    'at 3pm',
    'for 20 min',
  ]);
});

test('marks each phrase in a parenthesis that holds nothing else', () => {
  expect(getPhraseTexts('essay (due Friday, 2h)')).toEqual([
    '(due Friday)',
    '(2h)',
  ]);
});

test.each(['call Jo (away on Friday)', 'watch "Tomorrow"'])(
  'marks nothing in %s',
  line => {
    expect(getPhraseTexts(line)).toEqual([]);
  },
);
