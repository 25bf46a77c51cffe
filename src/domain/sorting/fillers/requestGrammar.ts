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
  ENTRY_CONNECTORS,
  ENTRY_NOUNS,
  OUTING_NOUNS,
  REMINDER_MODIFIERS,
  REMINDER_NOUNS,
  UPDATE_CONNECTORS,
  UPDATE_VERBS,
  VERBLESS_REQUESTS,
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

const matchScheduleAhead = matchLookahead(
  matchWithin(MAX_EVENT_LENGTH, token => token.key !== '.', matchSchedule),
);

/** What shows that "an alarm" or "an event" only introduces the task. */
const matchEntryContent = matchSequence(
  matchRepeated(matchFirst(matchSchedule, matchDestination)),
  matchFirst(
    matchTitleAfterSchedule,
    matchPhrases([...EVENT_CONNECTORS, ...ENTRY_CONNECTORS]),
    matchSequence(matchPhrases(['to']), matchActionStart),
  ),
);

/** Without "a" or a schedule, this is a task in itself: "set up alert for low stock". */
const matchEntryNoun = matchSequence(
  matchFirst(
    matchPhrases(['a', 'an', 'new']),
    matchLookahead(matchPhrases(['the task of'])),
    matchScheduleAhead,
  ),
  matchReminderModifiers,
  matchPhrases(ENTRY_NOUNS),
  matchLookahead(matchEntryContent),
);

/** The "mark" of "mark Friday as Jo's birthday". */
const matchMarkDayVerb = matchSequence(
  matchPhrases(['block off', 'block out', 'mark', 'save', 'set']),
  matchLookahead(matchSequence(matchSchedule, matchPhrases(['as', 'for']))),
);

/** "update my to do list with", "mark my calendar" before "for". */
const matchListUpdate = matchSequence(
  matchPhrases(UPDATE_VERBS),
  matchLookahead(matchPhrases(['my', 'calendar'])),
  matchListName,
  matchFirst(
    matchPhrases(UPDATE_CONNECTORS),
    matchLookahead(
      matchSequence(
        matchRepeated(matchSchedule),
        matchPhrases(['for', 'to remind']),
      ),
    ),
  ),
);

/** "set up a new reminder", "create an event", and the other requests that start with a verb. */
export const matchReminderRequest: Matcher = matchFirst(
  matchSequence(matchCreateVerb, matchFirst(matchReminderNoun, matchEntryNoun)),
  matchMarkDayVerb,
  matchListUpdate,
);

const matchEventNoun = matchSequence(
  matchPhrases([...APPOINTMENT_NOUNS, ...OUTING_NOUNS]),
  matchFirst(matchSchedule, matchPhrases(['with', 'at'])),
);

/** The "add" of "add yoga class on Sunday". */
export const matchAddEventVerb: Matcher = matchSequence(
  matchPhrases(ADD_EVENT_VERBS),
  matchNegativeLookahead(matchPhrases(['up', 'off', 'out'])),
  matchLookahead(matchWithin(MAX_MODIFIER_COUNT, isModifier, matchEventNoun)),
  matchScheduleAhead,
);

/** The "reminder" of "reminder to call mum". It is a request only at the start of a clause. */
export const matchVerblessRequest: Matcher = matchSequence(
  matchPhrases(VERBLESS_REQUESTS),
  matchLookahead(
    matchFirst(
      matchPhrases([...ACTION_CONNECTORS, ...EVENT_CONNECTORS]),
      matchToken(token => !isWord(token)),
      matchActionStart,
    ),
  ),
);
