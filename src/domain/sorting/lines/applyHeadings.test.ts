import { applyHeadings } from './applyHeadings';
import { parseLine } from './parseLine';

function getLabels(lines) {
  return applyHeadings(lines.map(parseLine)).map(
    line => line.labelToken?.text ?? null,
  );
}

test('applies a day label until the next one', () => {
  expect(
    getLabels(['milk', 'Tomorrow:', 'eggs', 'rice', 'Later:', 'tea']),
  ).toEqual([null, 'Tomorrow', 'Tomorrow', 'Later']);
});

test('ends a day section at a heading of the same level', () => {
  expect(getLabels(['# Tomorrow', '# Work', 'slides'])).toEqual([null]);
});

test('continues a day section under a nested heading', () => {
  expect(getLabels(['# Tomorrow', '## Work', 'slides'])).toEqual(['Tomorrow']);
});

test('applies an inline label to its own line only', () => {
  expect(getLabels(['Tomorrow: eggs', 'rice'])).toEqual(['Tomorrow', null]);
});
