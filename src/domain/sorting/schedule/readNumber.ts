import { createPhraseReader, type PhraseReader } from '../tokens/phraseReader';
import {
  getKey,
  startsWithLetter,
  type ReadResult,
  type Token,
} from '../tokens/token';
import { CARDINAL_NUMBERS, ORDINAL_NUMBERS } from '../wordLists/numberWords';

const CARDINAL_DIGITS = /^~?(\d{1,4}(?:\.\d\d?)?)$/;
const ORDINAL_DIGITS = /^(\d\d?)(?:st|nd|rd|th)$/;

/** The first group of `digitPattern` is the number. */
function createNumberReader(
  digitPattern: RegExp,
  valuesByName: ReadonlyMap<string, number>,
): PhraseReader<number> {
  const readName = createPhraseReader(
    [...valuesByName].map(([name, value]) => [[name], value]),
  );
  return (tokens, index) => {
    const key = getKey(tokens, index);
    if (startsWithLetter(key)) {
      return readName(tokens, index);
    }
    const match = digitPattern.exec(key);
    return match && { value: Number(match[1]), endIndex: index + 1 };
  };
}

/** Reads "20", "~20", "1.5" or "forty five". */
export const readCardinal = createNumberReader(
  CARDINAL_DIGITS,
  CARDINAL_NUMBERS,
);

/** Reads "21st" or "twenty first". */
export const readOrdinal = createNumberReader(ORDINAL_DIGITS, ORDINAL_NUMBERS);

const readQuantityPhrase = createPhraseReader([
  [['a quarter of an', 'quarter of an'], 0.25],
  [['half an', 'half a', 'a half', 'half', '1/2', '½'], 0.5],
  [['three quarters of an'], 0.75],
  [['a', 'an'], 1],
  [['a couple of', 'a couple', 'couple of'], 2],
]);

/** Reads the count before a unit: a cardinal, "an", "half an" or "a couple of". */
export function readQuantity(
  tokens: Token[],
  index: number,
): ReadResult<number> | null {
  return readQuantityPhrase(tokens, index) ?? readCardinal(tokens, index);
}
