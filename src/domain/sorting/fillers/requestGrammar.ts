import {
  matchFirst,
  matchLookahead,
  matchNegativeLookahead,
  matchOptional,
  matchPhrases,
  matchRepeated,
  matchSequence,
  matchToken,
  matchWithin,
  type Matcher,
} from '../tokens/matchers';
import { isWord, type Token } from '../tokens/token';
import {
  canStartObject,
  matchActionStart,
  startsAction,
} from '../tokens/verbPhrases';
import {
  ACTION_CONNECTORS,
  EVENT_CONNECTORS,
} from '../wordLists/fillerPhrases';
import { PREPOSITIONS } from '../wordLists/functionWords';
import { APPOINTMENT_NOUNS } from '../wordLists/nouns';
import {
  ADD_EVENT_VERBS,
  CREATE_VERBS,
  ENTRY_NOUNS,
  REMINDER_MODIFIERS,
  REMINDER_NOUNS,
  UPDATE_VERBS,
} from '../wordLists/requestWords';
import { matchDestination, matchListName } from './destinationGrammar';

/** How many words can stand before a noun: "a follow-up dentist appointment". */
const MAX_MODIFIER_COUNT = 3;
/** How many tokens can stand between "add" and the day or time of an event. */
const MAX_EVENT_LENGTH = 12;

function isModifier(token: Token): boolean {
  return (
    (isWord(token) || token.kind === 'schedule') && !PREPOSITIONS.has(token.key)
  );
}

const matchSchedule = matchToken(token => token.kind === 'schedule');

const matchCreateVerb = matchPhrases(CREATE_VERBS);
const matchReminderModifiers = matchRepeated(matchPhrases(REMINDER_MODIFIERS));
const matchReminderNoun = matchSequence(
  matchReminderModifiers,
  matchPhrases(REMINDER_NOUNS),
  matchOptional(
    matchPhrases(['set', 'set up', 'made', 'created', 'to be set']),
  ),
);

/** The "lunch" of "set an event for tomorrow lunch with Mike". */
const matchTitleAfterSchedule: Matcher = (tokens, index) =>
  tokens[index - 1].kind === 'schedule' &&
  canStartObject(tokens, index) &&
  !startsAction(tokens, index)
    ? index
    : null;

/** What shows that "an alarm" or "an event" only introduces the task. */
const matchEntryContent = matchSequence(
  matchRepeated(matchFirst(matchSchedule, matchDestination)),
  matchFirst(
    matchTitleAfterSchedule,
    matchPhrases([...EVENT_CONNECTORS, ':', 'that', 'saying']),
    matchSequence(matchPhrases(['to']), matchActionStart),
  ),
);

/** "set up a new reminder", "create an event called", "mark Friday as", "update my calendar with". */
export const matchReminderRequest: Matcher = matchFirst(
  matchSequence(
    matchCreateVerb,
    matchFirst(
      matchReminderNoun,
      matchSequence(
        matchReminderModifiers,
        matchPhrases(ENTRY_NOUNS),
        matchLookahead(matchEntryContent),
      ),
    ),
  ),
  matchSequence(
    matchPhrases(['block off', 'block out', 'mark', 'save', 'set']),
    matchLookahead(matchSequence(matchSchedule, matchPhrases(['as', 'for']))),
  ),
  matchSequence(
    matchPhrases(UPDATE_VERBS),
    matchLookahead(matchPhrases(['my', 'calendar', 'the calendar'])),
    matchListName,
    matchFirst(
      matchPhrases(['with', 'to include', 'and add', 'by adding']),
      matchLookahead(
        matchSequence(
          matchRepeated(matchSchedule),
          matchPhrases(['for', 'to remind']),
        ),
      ),
    ),
  ),
);

/** The "put" of "put dentist appointment at three". */
export const matchAddEventVerb: Matcher = matchSequence(
  matchPhrases(ADD_EVENT_VERBS),
  matchNegativeLookahead(matchPhrases(['up', 'off', 'out'])),
  matchLookahead(
    matchWithin(MAX_EVENT_LENGTH, token => token.key !== '.', matchSchedule),
  ),
  matchLookahead(
    matchWithin(
      MAX_MODIFIER_COUNT,
      isModifier,
      matchFirst(
        matchSequence(
          matchToken(
            ({ key }) => APPOINTMENT_NOUNS.has(key) || key === 'night',
          ),
          matchFirst(matchSchedule, matchPhrases(['with', 'at'])),
        ),
        matchPhrases([
          'breakfast with',
          'coffee with',
          'date with',
          'dinner with',
          'lunch with',
        ]),
      ),
    ),
  ),
);

/** The "reminder" of "reminder to call mum". It is a request only at the start of a clause. */
export const matchVerblessRequest: Matcher = matchSequence(
  matchPhrases([
    'reminder',
    'a reminder',
    'new reminder',
    'new event',
    'new task',
    'calendar event',
  ]),
  matchLookahead(
    matchFirst(
      matchPhrases([...ACTION_CONNECTORS, ...EVENT_CONNECTORS]),
      matchToken(token => !isWord(token)),
      matchActionStart,
    ),
  ),
);
