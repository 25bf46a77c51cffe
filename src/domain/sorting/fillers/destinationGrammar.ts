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
import { DETERMINERS, PREPOSITIONS } from '../wordLists/functionWords';
import { COMPOUND_HEADS } from '../wordLists/nouns';
import {
  ADD_VERBS,
  DESTINATION_PREPOSITIONS,
  GENERIC_LIST_NOUNS,
  LIST_CONTENT_WORDS,
  OWN_LIST_NAMES,
  PASSIVE_LINKS,
  TASK_LIST_NOUNS,
  TASK_REFERENCES,
} from '../wordLists/requestWords';

/** How many tokens can stand between "add" and "to my list". */
const MAX_TASK_LENGTH = 30;
/** How many words can stand before the name of a list: "my spring cleaning to do list". */
const MAX_MODIFIER_COUNT = 3;

function isListModifier(token: Token): boolean {
  return (
    isWord(token) && !PREPOSITIONS.has(token.key) && !DETERMINERS.has(token.key)
  );
}

const matchAddVerb = matchPhrases(ADD_VERBS);
const matchOwner = matchPhrases(['my', 'the', 'our', 'your', 'a', 'this']);
const matchTaskListNoun = matchPhrases(TASK_LIST_NOUNS);

/** "my spring to do list", "the calendar", "my list of things to do". */
export const matchListName: Matcher = matchSequence(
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
  // "on to do list" and "on to my list".
  matchFirst(matchListName, matchSequence(matchPhrases(['to']), matchListName)),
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
