import { isDayToken } from '../schedule/schedulePhrase';
import {
  matchFirst,
  matchNegativeLookahead,
  matchPhrases,
  matchSequence,
  matchToken,
  type Matcher,
} from '../tokens/matchers';
import {
  getKey,
  isWord,
  mergeTokens,
  type ReadResult,
  type Token,
  type TokenKind,
} from '../tokens/token';
import { startsAction } from '../tokens/verbPhrases';
import {
  ACTION_CONNECTORS,
  AMBIGUOUS_OPENING_PHRASES,
  DISCOURSE_PHRASES,
  EVENT_CONNECTORS,
  OPENING_PHRASES,
  REMINDER_PHRASES,
} from '../wordLists/fillerPhrases';
import { matchAddToListVerb, matchDestination } from './destinationGrammar';
import { matchIntent, matchPreamble } from './intentGrammar';
import {
  matchAddEventVerb,
  matchReminderRequest,
  matchVerblessRequest,
} from './requestGrammar';

/** The filler and schedule phrases before the first word of a task. */
interface Opening {
  tokens: Token[];
  endIndex: number;
}

interface OpeningRule {
  matcher: Matcher;
  kind: TokenKind;
  /** Whether a connector ("to", "about") can follow. Undefined leaves that as it was. */
  allowsConnector?: boolean;
}

const AMBIGUOUS_RULE: OpeningRule = {
  matcher: matchPhrases(AMBIGUOUS_OPENING_PHRASES),
  kind: 'filler',
};

/** The "is" of "tomorrow is bin day". */
const matchCopulaAfterDay = matchSequence(
  matchPhrases(['is']),
  (tokens, index) => (isDayToken(tokens[index - 2]) ? index : null),
);

const CLEAR_RULES: OpeningRule[] = [
  { matcher: matchPreamble, kind: 'filler' },
  { matcher: matchCopulaAfterDay, kind: 'filler' },
  {
    matcher: matchPhrases([...DISCOURSE_PHRASES, ...OPENING_PHRASES]),
    kind: 'filler',
  },
  { matcher: matchReminderRequest, kind: 'request', allowsConnector: true },
  { matcher: matchVerblessRequest, kind: 'request', allowsConnector: true },
  {
    matcher: matchPhrases(REMINDER_PHRASES),
    kind: 'intent',
    allowsConnector: true,
  },
  { matcher: matchDestination, kind: 'destination', allowsConnector: true },
  { matcher: matchAddToListVerb, kind: 'request', allowsConnector: false },
  { matcher: matchIntent, kind: 'intent', allowsConnector: false },
  { matcher: matchAddEventVerb, kind: 'request', allowsConnector: false },
];

/** The end of "I have an interview on Monday, set a reminder for that". */
const matchBackReference = matchSequence(
  matchPhrases(['about', 'for', 'of']),
  matchPhrases(['it', 'that', 'this', 'then', 'this event', 'the same']),
  matchNegativeLookahead(
    matchToken(token => isWord(token) && token.key !== 'please'),
  ),
);

const CONNECTOR_RULES: OpeningRule[] = [
  { matcher: matchBackReference, kind: 'filler' },
  {
    matcher: matchPhrases([
      'for me',
      'for myself',
      'on my phone',
      'in my phone',
      ',',
      ':',
      '-',
    ]),
    kind: 'filler',
  },
  {
    matcher: matchPhrases([...ACTION_CONNECTORS, 'add', 'include']),
    kind: 'intent',
    allowsConnector: false,
  },
  {
    matcher: matchPhrases(EVENT_CONNECTORS),
    kind: 'request',
    allowsConnector: false,
  },
];

const RULES_WITHOUT_CONNECTORS = [...CLEAR_RULES, AMBIGUOUS_RULE];
const RULES_WITH_CONNECTORS = [
  ...CLEAR_RULES,
  ...CONNECTOR_RULES,
  AMBIGUOUS_RULE,
];

/** The first filler phrase of an opening. */
export const matchOpeningPhrase = matchFirst(
  ...RULES_WITHOUT_CONNECTORS.map(rule => rule.matcher),
);

function readRule(
  tokens: Token[],
  index: number,
  rules: OpeningRule[],
): ReadResult<OpeningRule> | null {
  for (const rule of rules) {
    const endIndex = rule.matcher(tokens, index);
    if (endIndex !== null) {
      return { value: rule, endIndex };
    }
  }
  return null;
}

/** Reads "okay so set a reminder for tomorrow to", from `startIndex` to the first word of the task. */
export function readOpening(tokens: Token[], startIndex: number): Opening {
  const markedTokens: Token[] = [];
  let index = startIndex;
  let allowsConnector = false;
  // Ambiguous phrases after this point are filler only if an action follows them.
  let confirmed = { tokenCount: 0, endIndex: startIndex };

  while (index < tokens.length) {
    if (tokens[index].kind === 'schedule') {
      markedTokens.push(tokens[index++]);
      continue;
    }
    const match = readRule(
      tokens,
      index,
      allowsConnector ? RULES_WITH_CONNECTORS : RULES_WITHOUT_CONNECTORS,
    );
    if (match === null) {
      break;
    }
    const rule: OpeningRule = match.value;
    markedTokens.push(
      mergeTokens(tokens.slice(index, match.endIndex), rule.kind),
    );
    index = match.endIndex;
    allowsConnector = rule.allowsConnector ?? allowsConnector;
    if (rule !== AMBIGUOUS_RULE) {
      confirmed = { tokenCount: markedTokens.length, endIndex: index };
    }
  }

  const isConfirmed =
    confirmed.endIndex === index ||
    [',', '.', 'then', 'also'].includes(getKey(tokens, index)) ||
    startsAction(tokens, index);
  return {
    tokens: isConfirmed
      ? markedTokens
      : markedTokens
          .slice(0, confirmed.tokenCount)
          .concat(tokens.slice(confirmed.endIndex, index)),
    endIndex: index,
  };
}
