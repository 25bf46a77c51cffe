import { pickCharmDesign } from './charm';

test.each([
  [0, { shape: 1, color: 0 }],
  [0.999, { shape: 12, color: 5 }],
])('pickCharmDesign maps random number %d to %j', (randomNumber, expected) => {
  expect(pickCharmDesign([], () => randomNumber)).toEqual(expected);
});

test('pickCharmDesign excludes recent shapes', () => {
  expect(pickCharmDesign([{ shape: 1, color: 0 }], () => 0).shape).toBe(2);
});
