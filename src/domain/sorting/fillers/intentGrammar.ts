import {
  matchFirst,
  matchLookahead,
  matchNegativeLookahead,
  matchOptional,
  matchPhrases,
  matchRepeated,
  matchSequence,
  matchToken,
  type Matcher,
} from '../tokens/matchers';
import { isWord, type Token } from '../tokens/token';
import {
  CLEFT_HEADS,
  INTENT_ADVERBS,
  INTENT_SUBJECTS,
  MODALS,
  POSSESSION_VERBS,
  PREAMBLE_QUANTITIES,
  PREAMBLE_SUBJECTS,
  QUESTION_OPENERS,
  SUBJECT_MODALS,
} from '../wordLists/fillerPhrases';
import { PREPOSITIONS } from '../wordLists/functionWords';
import { parseWordSet } from '../wordLists/parseWordList';

/** After "I have", these show a negation or a perfect tense. */
const NON_OBJECT_WORDS = parseWordSet(`
  already, been, bought, done, forgotten, had, it, left, lost, made, never, no, not, nothing, paid,
  run, sent, them, you
`);

function canBePossessed(token: Token): boolean {
  return (
    isWord(token) &&
    !NON_OBJECT_WORDS.has(token.key) &&
    !PREPOSITIONS.has(token.key) &&
    !token.key.endsWith('ed')
  );
}

const matchSubject = matchSequence(
  matchPhrases(INTENT_SUBJECTS),
  matchRepeated(matchPhrases(INTENT_ADVERBS)),
);

/** "I must not eat late" keeps its subject, and "I must not forget to" does not. */
const matchNegation = matchSequence(
  matchPhrases(['not', 'never']),
  matchNegativeLookahead(matchPhrases(['forget'])),
);

const matchSubjectWithModal = matchSequence(
  matchSubject,
  matchPhrases([...MODALS, ...SUBJECT_MODALS]),
);

/** "the first thing I need to do is". */
const matchCleftIntent = matchSequence(
  matchPhrases(CLEFT_HEADS),
  matchSubjectWithModal,
  matchPhrases(['do is']),
);

/** "I really need to", "gotta", "can you", and "I have" before a noun. */
export const matchIntent: Matcher = matchFirst(
  matchCleftIntent,
  matchSequence(
    matchFirst(
      matchSubjectWithModal,
      matchPhrases([...MODALS, ...QUESTION_OPENERS]),
    ),
    matchNegativeLookahead(matchNegation),
  ),
  matchSequence(
    matchSubject,
    matchPhrases(POSSESSION_VERBS),
    matchLookahead(matchToken(canBePossessed)),
  ),
);

const matchQuantity = matchPhrases(PREAMBLE_QUANTITIES);

/** "I have a ton of stuff to do", "a couple of things": it announces tasks and names none. */
export const matchPreamble: Matcher = matchSequence(
  matchFirst(
    matchSequence(matchPhrases(PREAMBLE_SUBJECTS), matchQuantity),
    matchQuantity,
  ),
  matchPhrases(['jobs', 'stuff', 'tasks', 'things']),
  matchOptional(
    matchPhrases(['to do', 'to get done', 'i need to do', 'i have to do']),
  ),
  matchFirst(
    matchLookahead(matchSubject),
    matchNegativeLookahead(matchToken(isWord)),
  ),
);
