import {
  matchFirst,
  matchNegativeLookahead,
  matchPhrases,
  matchRepeated,
  matchSequence,
  matchToken,
} from '../tokens/matchers';
import { isWord, type Token } from '../tokens/token';
import { isStandaloneVerb, readVerbPhrase } from '../tokens/verbPhrases';
import { MODALS, REMINDER_PHRASES } from '../wordLists/fillerPhrases';
import { NON_FINAL_WORDS, SUBORDINATORS } from '../wordLists/functionWords';
import { parseWordSet } from '../wordLists/parseWordList';
import { REPORTING_VERBS } from '../wordLists/verbs';
import { matchIntent } from './intentGrammar';
import { matchReminderRequest } from './requestGrammar';

/** How far back "tell" or "if" can stand and still govern the phrase: "tell the new manager I have to". */
const MAX_GOVERNING_DISTANCE = 4;

/** A relative clause usually follows these: "list the things I need to pack". */
const ANTECEDENTS = parseWordSet(
  `
  anything, everything, items, ones, people, places, something, stuff, that, thing, things, time
`,
);

const matchModal = matchPhrases(MODALS);

const matchOpener = matchSequence(
  matchFirst(matchReminderRequest, matchPhrases(REMINDER_PHRASES), matchIntent),
  // "text Sam I'll be late" reports a message.
  matchNegativeLookahead(matchPhrases(['be'])),
  matchRepeated(matchToken(token => token.kind === 'schedule')),
);

function isGoverned(previousTokens: Token[], isBareModal: boolean): boolean {
  const firstIndex = Math.max(
    0,
    previousTokens.length - MAX_GOVERNING_DISTANCE,
  );
  for (
    let index = previousTokens.length - 1;
    index >= firstIndex && isWord(previousTokens[index]);
    index--
  ) {
    const { key } = previousTokens[index];
    // Without a subject, the modal belongs to the noun before it: "ask if the kids need to bring lunch".
    if (REPORTING_VERBS.has(key) || (isBareModal && SUBORDINATORS.has(key))) {
      return true;
    }
  }
  return false;
}

/**
 * True when "I need to" or "remind me" at `index` starts a new task although no separator precedes
 * it. `previousTokens` are the marked tokens of the line so far.
 */
export function startsMidClauseOpening(
  tokens: Token[],
  index: number,
  previousTokens: Token[],
): boolean {
  const endIndex = matchOpener(tokens, index);
  if (endIndex === null) {
    return false;
  }
  const previous = previousTokens[previousTokens.length - 1];
  if (!isWord(previous)) {
    return true;
  }
  // In "print the forms I need to sign", the verb's object precedes it.
  const verbPhrase = readVerbPhrase(tokens, endIndex);
  const lacksObject =
    verbPhrase !== null &&
    !isWord(tokens[verbPhrase.objectIndex]) &&
    !isStandaloneVerb(verbPhrase.verb);
  return (
    !lacksObject &&
    !NON_FINAL_WORDS.has(previous.key) &&
    !ANTECEDENTS.has(previous.key) &&
    !isGoverned(previousTokens, matchModal(tokens, index) !== null)
  );
}
