import { tokenize } from '../tokens/tokenize';
import { formatTitle } from './formatTitle';

test.each([
  ['email HR', 'Email HR'],
  ['écrire à Léa', 'Écrire à Léa'],
])('changes only the first letter of "%s"', (text, expected) => {
  expect(formatTitle(tokenize(text))).toBe(expected);
});

test.each(['iPhone backup', 'https://example.com', 'jo@example.com'])(
  'keeps the first letter of "%s"',
  text => {
    expect(formatTitle(tokenize(text))).toBe(text);
  },
);

test('removes separators at both ends', () => {
  expect(formatTitle(tokenize(', call Jo, and'))).toBe('Call Jo');
});

test('removes a doubled comma', () => {
  expect(formatTitle(tokenize('dentist, , 3pm'))).toBe('Dentist, 3pm');
});
