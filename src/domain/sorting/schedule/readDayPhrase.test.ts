import { tokenize } from '../tokens/tokenize';
import { readDayPhrase } from './readDayPhrase';

function readWholePhrase(text) {
  const tokens = tokenize(text);
  const result = readDayPhrase(tokens, 0);
  return result?.endIndex === tokens.length ? result.value : null;
}

test.each([
  ['today', 'today'],
  ['tonight', 'today'],
  ['later today', 'today'],
  ['this afternoon', 'today'],
  ['asap', 'today'],
  ['tommorow', 'tomorrow'],
  ['first thing tomorrow', 'tomorrow'],
  ['tomorrow morning', 'tomorrow'],
  ['at some point tomorrow', 'tomorrow'],
  ['later', 'later'],
  ['someday', 'later'],
  ['no rush', 'later'],
  ['but not today', 'later'],
  ['sometime next week', 'later'],
])('reads "%s" as the bucket %s', (text, bucket) => {
  expect(readWholePhrase(text)).toMatchObject({ type: 'bucket', bucket });
});

test.each([
  'by Friday',
  'before March 3rd',
  'is due on the 1st',
  'by tomorrow',
  'within 2 weeks',
  'by Monday at the latest',
])('reads "%s" as a due date', text => {
  expect(readWholePhrase(text)).toMatchObject({
    type: 'date',
    isDueDate: true,
  });
});

test.each([
  ['Friday', 'bare'],
  ['on Friday', 'prefixed'],
  ['for Friday', 'purpose'],
  ["tomorrow's", 'possessive'],
  ['no rush', 'standalone'],
])('gives "%s" the form %s', (text, expected) => {
  expect(readWholePhrase(text).form).toBe(expected);
});

test.each([
  ['stop by tomorrow', 1],
  ['turn the heating on tomorrow', 3],
])('leaves the particle of "%s" to its verb', (line, particleIndex) => {
  expect(readDayPhrase(tokenize(line), particleIndex)).toBeNull();
});
