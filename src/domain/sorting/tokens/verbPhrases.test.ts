import { tokenize } from './tokenize';
import { readVerbPhrase } from './verbPhrases';

function readFirstPhrase(line) {
  return readVerbPhrase(tokenize(line), 0);
}

test.each([
  ['buy widgets', 'high'],
  ['water the ferns', 'high'],
  ['water plants', 'high'],
  ['call Priya', 'high'],
  ['call priya', 'medium'],
  ['water pistols', 'low'],
])('reads "%s" with %s confidence', (line, expected) => {
  expect(readFirstPhrase(line).confidence).toBe(expected);
});

test('reads a particle as part of the verb', () => {
  expect(readFirstPhrase('pick up milk')).toMatchObject({
    verb: 'pick up',
    objectIndex: 2,
  });
});

test.each(['milk', 'water filters', 'book club'])(
  'finds no verb in "%s"',
  line => {
    expect(readFirstPhrase(line)).toBeNull();
  },
);
