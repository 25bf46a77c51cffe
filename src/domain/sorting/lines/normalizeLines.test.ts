import { normalizeLines } from './normalizeLines';

test.each(['\n', '\r\n', '\r', '\u2028', '\n \n'])(
  'splits lines at %j',
  lineBreak => {
    expect(normalizeLines(`a${lineBreak}b`)).toEqual(['a', 'b']);
  },
);

test('collapses whitespace and control characters', () => {
  expect(normalizeLines(' a\u00a0\tb\0c  d ')).toEqual(['a b c d']);
});

test('removes invisible characters', () => {
  expect(normalizeLines('\ufeffmi\u200blk')).toEqual(['milk']);
});

test('straightens quotes', () => {
  expect(normalizeLines('“Jo’s”')).toEqual(['"Jo\'s"']);
});

test('composes accents', () => {
  expect(normalizeLines('Zoe\u0308')).toEqual(['Zo\u00eb']);
});

test('keeps the joiners inside an emoji', () => {
  expect(normalizeLines('👩\u200d🌾')).toEqual(['👩\u200d🌾']);
});
