import fc from 'fast-check';
import { getTitleError } from '../tasks/taskValidation';
import { parseCapture } from './parseCapture';

const TODAY = '2027-01-13';
const PARAMETERS = { seed: 20270113, numRuns: 1000 };

/** Words that no rule may remove. */
const CONTENT_WORDS = [
  'buy',
  'call',
  'clean',
  'wash',
  'water',
  'milk',
  'mum',
  'dishes',
  'dentist',
  'zoë',
  '牛乳',
  'хлеб',
];

/** Text that some rule reads, so that random sequences reach every step. */
const GRAMMAR_FRAGMENTS = [
  'and',
  'then',
  'also',
  'so',
  'the',
  'to',
  'for',
  'on',
  'by',
  'in',
  'at',
  'it',
  'is',
  'if',
  'not',
  'every',
  'due',
  ',',
  '.',
  ';',
  ':',
  '-',
  '(',
  ')',
  '"',
  '\n',
  '\n- ',
  '\n1. ',
  '\ntomorrow:\n',
  'um',
  'okay',
  'please',
  'i need to',
  "i've got to",
  "don't forget",
  'remind me',
  'set a reminder',
  'add',
  'to my list',
  'today',
  'tomorrow',
  "tomorrow's",
  'later',
  'no rush',
  'next week',
  'friday',
  'mondays',
  'feb',
  '30',
  '20th',
  '25/1',
  '3pm',
  '10 min',
  '(2h)',
  'half an hour',
];

function joinFragments(fragment) {
  return fc
    .array(fragment, { maxLength: 30, size: 'max' })
    .map(fragments => fragments.join(' '));
}

const knownFragment = fc.oneof(
  fc.constantFrom(...CONTENT_WORDS),
  fc.constantFrom(...GRAMMAR_FRAGMENTS),
);
const unicodeFragment = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: 'binary-ascii' }),
  fc.string({ unit: 'grapheme', minLength: 190, maxLength: 210 }),
  fc.constantFrom('\ud83e', '\udd9d', '\u0301', '\u200d', 'ß'.repeat(200)),
);
const knownText = joinFragments(knownFragment);
const anyText = fc.oneof(
  knownText,
  unicodeFragment,
  joinFragments(fc.oneof(knownFragment, unicodeFragment)),
);

function getAllTitles(text) {
  return parseCapture(text, TODAY)
    .map(item => item.title)
    .join(' ');
}

function listContentWords(text) {
  return text
    .toLowerCase()
    .split(/\P{L}+/u)
    .filter(word => CONTENT_WORDS.includes(word));
}

function expectForEveryItem(expectItem) {
  fc.assert(
    fc.property(anyText, text => parseCapture(text, TODAY).forEach(expectItem)),
    PARAMETERS,
  );
}

test('every title has 1 to 200 code points', () => {
  expectForEveryItem(({ title }) => {
    expect(getTitleError(title)).toBeNull();
    expect([...title].length).toBeLessThanOrEqual(200);
  });
});

test('clauseText is never blank', () => {
  expectForEveryItem(({ clauseText }) =>
    expect(clauseText.trim()).not.toBe(''),
  );
});

test('a deadline is a real date', () => {
  expectForEveryItem(({ deadline }) => {
    const date = deadline?.value ?? TODAY;
    expect(new Date(date).toISOString().slice(0, 10)).toBe(date);
  });
});

test('weekdays are distinct and ascending', () => {
  expectForEveryItem(({ weekdays }) => {
    const days = weekdays?.value ?? [];
    expect(days).toEqual([...new Set(days)].sort());
  });
});

test('no content word is lost, repeated or reordered', () => {
  fc.assert(
    fc.property(knownText, text => {
      expect(listContentWords(getAllTitles(text))).toEqual(
        listContentWords(text),
      );
    }),
    PARAMETERS,
  );
});

test('no letter of a caseless script is lost outside a heading', () => {
  const listLetters = text => text.normalize('NFC').match(/\p{Lo}/gu);

  fc.assert(
    fc.property(anyText, text => {
      const textWithoutHeadings = text.replaceAll('#', '');
      expect(listLetters(getAllTitles(textWithoutHeadings))).toEqual(
        listLetters(textWithoutHeadings),
      );
    }),
    PARAMETERS,
  );
});

test.each([
  ['CRLF line endings', text => text.replaceAll('\n', '\r\n')],
  ['CR line endings', text => text.replaceAll('\n', '\r')],
  ['a byte order mark', text => `\ufeff${text}`],
  ['non-breaking spaces', text => text.replaceAll(' ', '\u00a0')],
  ['curly quotes', text => text.replaceAll("'", '’').replaceAll('"', '”')],
  ['decomposed accents', text => text.normalize('NFD')],
])('the result is the same with %s', (_name, createVariant) => {
  fc.assert(
    fc.property(anyText, text => {
      expect(parseCapture(createVariant(text), TODAY)).toEqual(
        parseCapture(text, TODAY),
      );
    }),
    PARAMETERS,
  );
});

test('upper case changes only the case of the result', () => {
  const getLowerCaseResult = text =>
    JSON.stringify(parseCapture(text, TODAY)).toLowerCase();

  fc.assert(
    fc.property(knownText, text => {
      expect(getLowerCaseResult(text.toUpperCase())).toBe(
        getLowerCaseResult(text),
      );
    }),
    PARAMETERS,
  );
});

test.each([...CONTENT_WORDS, ...GRAMMAR_FRAGMENTS])(
  'keeps the task after %j repeated to 20,000 characters',
  fragment => {
    const text = `${''.padEnd(19_990, `${fragment} `)}. buy milk`;

    expect(getAllTitles(text).toLowerCase().slice(-8)).toBe('buy milk');
  },
);
