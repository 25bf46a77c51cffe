import { parseWordList } from './parseWordList';

type NumberName = [name: string, value: number];

const UNIT_COUNT = 9;

function assignValues(list: string, start: number, step: number): NumberName[] {
  return parseWordList(list).map((name, index) => [name, start + index * step]);
}

/** "twenty one" and "twenty-one", for each of `tens` with the first nine of `smallNumbers`. */
function combineNames(
  tens: NumberName[],
  smallNumbers: NumberName[],
): NumberName[] {
  return tens.flatMap(([tensName, tensValue]) =>
    smallNumbers.slice(0, UNIT_COUNT).flatMap(([name, value]): NumberName[] => [
      [`${tensName} ${name}`, tensValue + value],
      [`${tensName}-${name}`, tensValue + value],
    ]),
  );
}

const SMALL_CARDINALS = assignValues(
  `one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen, fourteen,
  fifteen, sixteen, seventeen, eighteen, nineteen`,
  1,
  1,
);

const SMALL_ORDINALS = assignValues(
  `first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh, twelfth,
  thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth, nineteenth`,
  1,
  1,
);

const TENS = assignValues(
  'twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety',
  20,
  10,
);

/** 1 to 99. */
export const CARDINAL_NUMBERS: ReadonlyMap<string, number> = new Map([
  ...SMALL_CARDINALS,
  ...TENS,
  ...combineNames(TENS, SMALL_CARDINALS),
]);

/** Enough for every day of a month. */
export const ORDINAL_NUMBERS: ReadonlyMap<string, number> = new Map([
  ...SMALL_ORDINALS,
  ...assignValues('twentieth, thirtieth', 20, 10),
  ...combineNames(TENS.slice(0, 2), SMALL_ORDINALS),
]);
