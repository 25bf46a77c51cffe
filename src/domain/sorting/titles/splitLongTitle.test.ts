import { splitLongTitle } from './splitLongTitle';

test('keeps 200 code points whole', () => {
  const title = '🦝'.repeat(200);

  expect(splitLongTitle(title)).toEqual([title]);
});

test('cuts at the last space that fits', () => {
  const firstPart = `${'a'.repeat(100)} ${'b'.repeat(99)}`;

  expect(splitLongTitle(`${firstPart} c`)).toEqual([firstPart, 'c']);
});

test('cuts a word that has no space at 200 code points', () => {
  expect(splitLongTitle('🦝'.repeat(201))).toEqual(['🦝'.repeat(200), '🦝']);
});

test('does not cut inside an emoji sequence', () => {
  const farmer = '👩\u200d🌾';

  expect(splitLongTitle('a'.repeat(198) + farmer)).toEqual([
    'a'.repeat(198),
    farmer,
  ]);
});
