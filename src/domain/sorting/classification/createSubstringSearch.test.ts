import fc from 'fast-check';
import { createSubstringSearch } from './createSubstringSearch';

test('lists a line once however often it contains the substring', () => {
  const searchLines = createSubstringSearch(['paint paint', 'milk', 'repaint']);

  expect(searchLines('paint')).toEqual([0, 2]);
});

test('agrees with includes on each line', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'b', ' ', '🎸'),
    maxLength: 4,
  });

  fc.assert(
    fc.property(fc.array(text), text, (lines, substring) => {
      const expected = [...lines.keys()].filter(index =>
        lines[index].includes(substring),
      );

      expect(createSubstringSearch(lines)(substring)).toEqual(expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});
