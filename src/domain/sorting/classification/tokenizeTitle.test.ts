import { tokenizeTitle } from './tokenizeTitle';

test.each([
  ['case', 'Call MUM', ['call', 'mum']],
  ['composed accents', 'résumé', ['resume']],
  ['decomposed accents', 're\u0301sume\u0301', ['resume']],
  ['punctuation', 'e-mail: Sam/Jo!', ['e', 'mail', 'sam', 'jo']],
  ['emoji', '📞call mum ❤️', ['call', 'mum']],
  ['determiners', 'make the bed', ['make', 'bed']],
  ['a leading adverb', 'finally book it', ['book', 'it']],
  ['a possessive ending', 'Mum’s gift', ['mum', 'gift']],
  ['other apostrophes', "o'clock", ['oclock']],
])('removes %s', (_difference, title, expected) => {
  expect(tokenizeTitle(title)).toEqual(expected);
});

test('keeps the words of other scripts', () => {
  expect(tokenizeTitle('купить 牛乳')).toEqual(['купить', '牛乳']);
});

test('moves a final particle next to its verb', () => {
  expect(tokenizeTitle('pick the kids up')).toEqual(['pick', 'up', 'kids']);
});

test('leaves a final particle when the first word is not a separable verb', () => {
  expect(tokenizeTitle('parcel pick up')).toEqual(['parcel', 'pick', 'up']);
});

test('returns no words for punctuation alone', () => {
  expect(tokenizeTitle('?!')).toEqual([]);
});
