import { markSchedulePhrases } from '../schedule/markSchedulePhrases';
import { joinTokens } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import { markFillerPhrases } from './markFillerPhrases';
import { removeFillerPhrases } from './removeFillerPhrases';

function getContent(clause) {
  return joinTokens(
    removeFillerPhrases(
      markFillerPhrases(markSchedulePhrases(tokenize(clause))),
    ),
  );
}

test('removes filler and separators at both ends', () => {
  expect(getContent('okay, I need to call Jo, please!')).toBe('call Jo');
});

test('keeps filler between two words', () => {
  expect(getContent('buy milk and maybe eggs')).toBe('buy milk and maybe eggs');
});

test('removes an opener between two words', () => {
  expect(getContent('when I get home remind me to rest')).toBe(
    'when I get home rest',
  );
});

test('keeps a day that stands inside the opening', () => {
  expect(getContent('remind me tomorrow to call Jo')).toBe('tomorrow call Jo');
});

test('moves a time from inside the opening to the end', () => {
  expect(getContent('remind me at 5 to call Jo')).toBe('call Jo at 5');
});

test('leaves a leading time where it is when there is no opener', () => {
  expect(getContent('at 5, call Jo')).toBe('at 5, call Jo');
});

test('keeps the opener of a clause that has a schedule and no word', () => {
  expect(getContent('please remind me at 5')).toBe('remind me at 5');
});

test('keeps nothing of a clause that is only filler', () => {
  expect(getContent('okay so I need to')).toBe('');
});
