import { joinTokens } from '../tokens/token';
import { parseLine } from './parseLine';

test.each([
  '# My list',
  'To do:',
  'TODO',
  'Tomorrow:',
  '**Tomorrow**',
  'Things to do today:',
  'Work:',
  '**Work**',
  'Set aside:',
  'Plan for tomorrow:',
  'Tomorrow (Thu):',
  '*Tomorrow*',
  'I need to:',
])('finds no task in "%s"', line => {
  expect(parseLine(line).tokens).toEqual([]);
});

test.each([
  'Call mum:',
  'groceries',
  'Groceries: milk, eggs',
  '#health checkup',
  'tomorrow call the bank',
])('keeps all of "%s"', line => {
  expect(joinTokens(parseLine(line).tokens)).toBe(line);
});

test('removes a label before the tasks on its line', () => {
  expect(joinTokens(parseLine('To do: buy milk').tokens)).toBe('buy milk');
});

test('removes Markdown bold marks', () => {
  expect(joinTokens(parseLine('**Call** the bank').tokens)).toBe(
    'Call the bank',
  );
});

test.each([
  ['Tomorrow: call the bank', 'tomorrow'],
  ['## Plan for tomorrow', 'tomorrow'],
  ["Tomorrow's tasks:", 'tomorrow'],
  ['Tomorrow I need to:', 'tomorrow'],
  ['Backlog:', 'later'],
])('reads the bucket that "%s" names', (line, expected) => {
  expect(parseLine(line).labelToken.phrase.bucket).toBe(expected);
});
