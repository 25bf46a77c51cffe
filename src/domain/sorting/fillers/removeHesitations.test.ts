import { joinTokens } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import { removeHesitations } from './removeHesitations';

test.each([
  ['um call the uh dentist', 'call the dentist'],
  ['call, um, the dentist', 'call the dentist'],
  ['laundry, um, dishes', 'laundry, dishes'],
  ['UM CALL JO', 'CALL JO'],
  ['call the ER', 'call the ER'],
])('turns "%s" into "%s"', (line, expected) => {
  expect(joinTokens(removeHesitations(tokenize(line)))).toBe(expected);
});
