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
import { matchActionStart } from '../tokens/verbPhrases';
import {
  ACTION_CONNECTORS,
  EVENT_CONNECTORS,
} from '../wordLists/fillerPhrases';
import { DETERMINERS, PREPOSITIONS } from '../wordLists/functionWords';
import { APPOINTMENT_NOUNS, COMPOUND_HEADS } from '../wordLists/nouns';
import {
  ADD_EVENT_VERBS,
  ADD_VERBS,
  CREATE_VERBS,
  DESTINATION_PREPOSITIONS,
  ENTRY_NOUNS,
  GENERIC_LIST_NOUNS,
  LIST_CONTENT_WORDS,
  OWN_LIST_NAMES,
  PASSIVE_LINKS,
  REMINDER_MODIFIERS,
  REMINDER_NOUNS,
  TASK_LIST_NOUNS,
  TASK_REFERENCES,
  UPDATE_VERBS,
} from '../wordLists/requestWords';

/** How many tokens can stand between "add" and "to my list". */
const MAX_TASK_LENGTH = 30;
/** How many words can stand before a noun: "a follow-up dentist appointment". */
const MAX_MODIFIER_COUNT = 3;

function isModifier(token: Token): boolean {
  return (
    (isWord(token) || token.kind === 'schedule') && !PREPOSITIONS.has(token.key)
  );
}

function isListModifier(token: Token): boolean {
  return (
    isWord(token) && !PREPOSITIONS.has(token.key) && !DETERMINERS.has(token.key)
  );
}

const matchSchedule = matchToken(token => token.kind === 'schedule');
const matchAddVerb = matchPhrases(ADD_VERBS);
const matchOwner = matchPhrases(['my', 'the', 'our', 'your', 'a', 'this']);
const matchTaskListNoun = matchPhrases(TASK_LIST_NOUNS);

/** "my current to do list", "the calendar", "my list of things to do". */
const matchListName = matchSequence(
  matchFirst(
    matchPhrases(OWN_LIST_NAMES),
    matchSequence(
      matchOptional(matchOwner),
      matchPhrases([...TASK_LIST_NOUNS, ...GENERIC_LIST_NOUNS]),
    ),
    matchSequence(
      matchOwner,
      matchWithin(MAX_MODIFIER_COUNT, isListModifier, matchTaskListNoun),
    ),
  ),
  matchOptional(
    matchFirst(
      matchSequence(
        matchPhrases(['of']),
        matchWithin(1, isListModifier, matchPhrases(LIST_CONTENT_WORDS)),
        matchRepeated(matchPhrases(LIST_CONTENT_WORDS)),
      ),
      matchSequence(
        matchPhrases(['to do']),
        matchNegativeLookahead(matchToken(isWord)),
      ),
    ),
  ),
  // "the list of guests" and "the calendar invite" are objects.
  matchFirst(
    matchActionStart,
    matchNegativeLookahead(
      matchToken(({ key }) => key === 'of' || COMPOUND_HEADS.has(key)),
    ),
  ),
);

const matchPlainDestination = matchSequence(
  matchPhrases(DESTINATION_PREPOSITIONS),
  matchListName,
);

/** A destination with its own verb: "needs to be on my to do list", "add it to my calendar". */
export const matchCompleteDestination: Matcher = matchSequence(
  matchFirst(
    matchSequence(matchAddVerb, matchPhrases(TASK_REFERENCES)),
    matchPhrases(PASSIVE_LINKS),
  ),
  matchPlainDestination,
);

/** "to my to do list", "in the calendar". */
export const matchDestination: Matcher = matchFirst(
  matchCompleteDestination,
  matchPlainDestination,
);

const matchCreateVerb = matchPhrases(CREATE_VERBS);
const matchReminderModifiers = matchRepeated(matchPhrases(REMINDER_MODIFIERS));
const matchReminderNoun = matchSequence(
  matchReminderModifiers,
  matchPhrases(REMINDER_NOUNS),
  matchOptional(
    matchPhrases(['set', 'set up', 'made', 'created', 'to be set']),
  ),
);

/** What shows that "an alarm" or "an event" only introduces the task. */
const matchEntryContent = matchSequence(
  matchRepeated(matchFirst(matchSchedule, matchDestination)),
  matchFirst(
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
    matchPhrases(['mark', 'save', 'set']),
    matchLookahead(matchSequence(matchSchedule, matchPhrases(['as']))),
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

/** The "add" of "add milk to my list". */
export const matchAddToListVerb: Matcher = matchSequence(
  matchAddVerb,
  // "I need to" and "I need you to" are intents.
  matchFirst(
    matchLookahead(matchPlainDestination),
    matchNegativeLookahead(matchPhrases(['to', 'you'])),
  ),
  matchLookahead(
    matchWithin(MAX_TASK_LENGTH, token => token.key !== '.', matchDestination),
  ),
);

/** The "put" of "put dentist appointment at three". */
export const matchAddEventVerb: Matcher = matchSequence(
  matchPhrases(ADD_EVENT_VERBS),
  matchNegativeLookahead(matchPhrases(['up', 'off', 'out'])),
  matchLookahead(
    matchWithin(
      MAX_MODIFIER_COUNT,
      isModifier,
      matchFirst(
        matchSequence(
          matchToken(({ key }) => APPOINTMENT_NOUNS.has(key)),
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
