import { tokenize } from '../tokens/tokenize';
import * as fillerPhrases from './fillerPhrases';
import * as functionWords from './functionWords';
import * as labels from './labels';
import * as nouns from './nouns';
import { listEntries } from './parseWordList';
import * as requestWords from './requestWords';
import * as scheduleContextWords from './scheduleContextWords';
import * as scheduleWords from './scheduleWords';
import * as verbs from './verbs';

const LISTS = Object.entries({
  ...fillerPhrases,
  ...functionWords,
  ...labels,
  ...nouns,
  ...requestWords,
  ...scheduleContextWords,
  ...scheduleWords,
  ...verbs,
});

function getKeys(entry) {
  return tokenize(entry)
    .map(token => token.key)
    .join(' ');
}

test.each(LISTS)(
  '%s is written in token keys, so every entry can match',
  (_name, list) => {
    const entries = listEntries(list);

    expect(entries.map(getKeys)).toEqual(entries);
  },
);

test('no verb is in two confidence tiers', () => {
  const allVerbs = [
    ...verbs.UNAMBIGUOUS_VERBS,
    ...verbs.AMBIGUOUS_VERBS,
    ...verbs.NOUN_LIKE_VERBS,
  ];

  expect([...new Set(allVerbs)]).toEqual(allVerbs);
});
