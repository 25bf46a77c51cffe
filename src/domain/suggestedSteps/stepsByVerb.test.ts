import { tokenizeTitle } from '../sorting/classification/tokenizeTitle';
import { STEPS_BY_TYPE } from './stepsByType';
import { STEPS_BY_VERB } from './stepsByVerb';

const SHORT_SENTENCE = /^[A-Z][^.!?]{1,60}\.$/;

const VERB_PHRASES = Object.keys(STEPS_BY_VERB).flatMap(key => key.split(', '));

test('covers at least 100 verbs', () => {
  const verbs = new Set(VERB_PHRASES.map(phrase => phrase.split(' ')[0]));

  expect(verbs.size).toBeGreaterThanOrEqual(100);
});

test('no verb phrase is listed twice', () => {
  const duplicates = VERB_PHRASES.filter(
    (phrase, index) => VERB_PHRASES.indexOf(phrase) !== index,
  );

  expect(duplicates).toEqual([]);
});

test('every verb phrase is at most 3 words, as tokenizeTitle returns them', () => {
  const unreachablePhrases = VERB_PHRASES.filter(
    phrase => tokenizeTitle(phrase).slice(0, 3).join(' ') !== phrase,
  );

  expect(unreachablePhrases).toEqual([]);
});

test('every step is one short sentence with a full stop', () => {
  const steps = [...Object.values(STEPS_BY_VERB), STEPS_BY_TYPE].flatMap(step =>
    typeof step === 'string' ? step : Object.values(step),
  );

  expect(steps.filter(step => !SHORT_SENTENCE.test(step))).toEqual([]);
});
