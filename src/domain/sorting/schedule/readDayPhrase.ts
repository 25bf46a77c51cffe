import { matchPhrases } from '../tokens/matchers';
import { createPhraseReader } from '../tokens/phraseReader';
import {
  getKey,
  getPairKey,
  skipKey,
  type ReadResult,
  type Token,
} from '../tokens/token';
import {
  COPULAS,
  DAY_PARTS,
  DAY_QUALIFIERS,
  DUE_PREFIXES,
  LATER_PHRASES,
  NO_RUSH_PHRASES,
  TODAY_PHRASES,
  URGENT_PHRASES,
  WEEKEND_PHRASES,
} from '../wordLists/scheduleWords';
import { APPOINTMENT_NOUNS } from '../wordLists/nouns';
import { PHRASAL_VERBS } from '../wordLists/verbs';
import {
  COMING_SATURDAY,
  TODAY,
  TOMORROW,
  type DateExpression,
} from './dateExpression';
import { readDate } from './readDate';
import type {
  PhraseForm,
  SchedulePhrase,
  ScheduleValue,
} from './schedulePhrase';

type PhraseResult = ReadResult<SchedulePhrase> | null;

const matchCopula = matchPhrases(COPULAS);
const matchQualifier = matchPhrases(DAY_QUALIFIERS);
const matchDuePrefix = matchPhrases(DUE_PREFIXES);
const matchDayPart = matchPhrases(DAY_PARTS);
const matchDueSuffix = matchPhrases(['at the latest', 'latest']);

const matchNearDay = matchPhrases([...TODAY_PHRASES, 'tomorrow']);

/** `dueDate` is what the day means after "by". */
const readNamedDay = createPhraseReader<{
  meaning: ScheduleValue;
  dueDate?: DateExpression;
}>([
  [
    TODAY_PHRASES,
    { meaning: { type: 'bucket', bucket: 'today' }, dueDate: TODAY },
  ],
  [
    ['tomorrow'],
    { meaning: { type: 'bucket', bucket: 'tomorrow' }, dueDate: TOMORROW },
  ],
  [WEEKEND_PHRASES, { meaning: { type: 'weekend' }, dueDate: COMING_SATURDAY }],
  [LATER_PHRASES, { meaning: { type: 'bucket', bucket: 'later' } }],
]);

/** These take no preposition. */
const readFixedPhrase = createPhraseReader<SchedulePhrase>([
  [NO_RUSH_PHRASES, { type: 'bucket', bucket: 'later', form: 'standalone' }],
  [URGENT_PHRASES, { type: 'bucket', bucket: 'today', form: 'standalone' }],
  [
    ["today's", "tonight's"],
    { type: 'bucket', bucket: 'today', form: 'possessive' },
  ],
  [["tomorrow's"], { type: 'bucket', bucket: 'tomorrow', form: 'possessive' }],
]);

type Preposition = 'due' | 'on' | 'for' | 'none';

const FORMS_BY_PREPOSITION: Record<Preposition, PhraseForm> = {
  due: 'prefixed',
  on: 'prefixed',
  for: 'purpose',
  none: 'bare',
};

/** True for the "on" of "turn the heating on tomorrow", and false in "a meeting on tomorrow". */
function isParticleOn(tokens: Token[], index: number): boolean {
  const previousKey = getKey(tokens, index - 1);
  return (
    matchNearDay(tokens, index + 1) !== null &&
    !APPOINTMENT_NOUNS.has(previousKey) &&
    !['', 'is', 'me', 'reminder'].includes(previousKey)
  );
}

function readPreposition(
  tokens: Token[],
  index: number,
): ReadResult<Preposition> {
  const key = getKey(tokens, index);
  if (key === 'for' || (key === 'on' && !isParticleOn(tokens, index))) {
    return { value: key, endIndex: index + 1 };
  }
  const dueEndIndex = matchDuePrefix(tokens, index);
  // In "stop by tomorrow", "by" is part of the verb.
  return dueEndIndex === null ||
    PHRASAL_VERBS.has(getPairKey(tokens, index - 1))
    ? { value: 'none', endIndex: index }
    : { value: 'due', endIndex: dueEndIndex };
}

function readDay(
  tokens: Token[],
  index: number,
  preposition: Preposition,
): ReadResult<ScheduleValue> | null {
  const isDueDate = preposition === 'due' || getKey(tokens, index) === 'within';
  const namedDay = readNamedDay(tokens, index);
  // A named day that more words follow can start a date: "next week on Monday".
  const date =
    namedDay?.endIndex === tokens.length
      ? null
      : readDate(tokens, index, preposition !== 'none');
  if (date) {
    return {
      value: { type: 'date', expression: date.value, isDueDate },
      endIndex: date.endIndex,
    };
  }
  if (namedDay === null) {
    return null;
  }
  const { meaning, dueDate } = namedDay.value;
  return {
    value:
      isDueDate && dueDate
        ? { type: 'date', expression: dueDate, isDueDate }
        : meaning,
    endIndex: namedDay.endIndex,
  };
}

/** [by | on | for] day [morning] [at the latest] */
function readPrepositionalDay(tokens: Token[], index: number): PhraseResult {
  const preposition = readPreposition(tokens, index);
  const day = readDay(tokens, preposition.endIndex, preposition.value);
  if (day === null) {
    return null;
  }
  const suffixIndex = matchDayPart(tokens, day.endIndex) ?? day.endIndex;
  return {
    value: { ...day.value, form: FORMS_BY_PREPOSITION[preposition.value] },
    endIndex: matchDueSuffix(tokens, suffixIndex) ?? suffixIndex,
  };
}

/** Reads words that can set the bucket or the deadline: "later today", "is due by Friday", "no rush". */
export function readDayPhrase(tokens: Token[], index: number): PhraseResult {
  const dayIndex = matchCopula(tokens, index) ?? index;
  const qualifierEndIndex = matchQualifier(tokens, dayIndex);
  return (
    (qualifierEndIndex === null
      ? null
      : readPrepositionalDay(tokens, qualifierEndIndex)) ??
    readFixedPhrase(tokens, skipKey(tokens, index, 'but')) ??
    readPrepositionalDay(tokens, dayIndex)
  );
}
