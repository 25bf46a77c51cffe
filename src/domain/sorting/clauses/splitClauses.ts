import { getKey, type Token } from '../tokens/token';
import { canStartTask, matchShortage } from '../tokens/verbPhrases';
import {
  AUXILIARY_VERBS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../wordLists/functionWords';
import { FIXED_PAIRS } from '../wordLists/nouns';
import { attachOpenings } from './attachOpenings';
import { isNewAction, refersToPreviousTask } from './isNewAction';
import { isNewNounPhrase } from './isNewNounPhrase';
import type { SplitContext } from './splitContext';
import { splitSegments, type Segment } from './splitSegments';

/** The tokens of one task. */
interface Clause {
  tokens: Token[];
  /** True when the clause shares the opening of the one before: "tomorrow call mum and pay rent". */
  isCoordinated: boolean;
}

/** How many verbs can share one object. */
const MAX_LOOKAHEAD_COUNT = 4;

/** "when I get home" or "at the shop" before the task itself. */
function isIntroduction({ body, verbPhrase }: Segment): boolean {
  return (
    verbPhrase === null &&
    (SUBORDINATORS.has(body[0].key) || PREPOSITIONS.has(body[0].key))
  );
}

/** "tell Sam to" before "also buy milk". */
function isUnfinished({ body }: Segment): boolean {
  const lastKey = getKey(body, body.length - 1);
  return (
    lastKey === 'to' ||
    lastKey === 'the' ||
    SUBJECT_PRONOUNS.has(lastKey) ||
    AUXILIARY_VERBS.has(lastKey)
  );
}

/** "fish and chips", "click and collect". */
function isFixedPair({ previous: { body }, segment }: SplitContext): boolean {
  return (
    segment.boundary === 'and' &&
    FIXED_PAIRS.has(
      `${getKey(body, body.length - 1)} and ${segment.body[0].key}`,
    )
  );
}

function startsTask(context: SplitContext): boolean {
  const { first, previous, segment } = context;
  if (segment.boundary === 'sentence') {
    return true;
  }
  if (
    segment.boundary === 'colon' ||
    (previous === first && isIntroduction(first)) ||
    (segment.boundary === 'then' &&
      segment.separators.length === 1 &&
      isUnfinished(previous)) ||
    isFixedPair(context) ||
    refersToPreviousTask(segment)
  ) {
    return false;
  }
  if (
    segment.boundary === 'verb' ||
    segment.hasOpener ||
    matchShortage(segment.body, 0) !== null
  ) {
    return true;
  }
  if (isIntroduction(segment)) {
    return (
      context.following[0]?.boundary === 'verb' && segment.boundary !== 'comma'
    );
  }
  const { verbPhrase } = segment;
  if (verbPhrase === null) {
    return isNewNounPhrase(context);
  }
  // In a list without a verb, a doubtful verb is one more noun: "milk, water, bread".
  return (
    isNewAction(context, verbPhrase) ||
    (first.verbPhrase === null && isNewNounPhrase(context))
  );
}

function hasPossibleBoundary(tokens: Token[]): boolean {
  let hasWord = false;
  for (const { kind, key } of tokens) {
    if (
      hasWord &&
      (kind === 'word' ? canStartTask(key) : kind !== 'schedule')
    ) {
      return true;
    }
    hasWord ||= kind === 'word';
  }
  return false;
}

/** Groups the tokens of a line, with filler and schedule phrases marked, into one clause per task. */
export function splitClauses(tokens: Token[]): Clause[] {
  if (!hasPossibleBoundary(tokens)) {
    return [{ tokens, isCoordinated: false }];
  }
  const segments = attachOpenings(splitSegments(tokens));
  const clauses: Clause[] = [];
  let current: Pick<SplitContext, 'first' | 'previous'> | null = null;
  segments.forEach((segment, index) => {
    const hasWord = segment.body.length > 0;
    const isNewClause =
      index === 0 ||
      (hasWord &&
        current !== null &&
        startsTask({
          first: current.first,
          previous: current.previous,
          segment,
          following: segments.slice(index + 1, index + 1 + MAX_LOOKAHEAD_COUNT),
        }));
    if (isNewClause) {
      const isCoordinated =
        segment.boundary !== 'sentence' && !segment.hasOpener;
      clauses.push({ tokens: segment.tokens.slice(), isCoordinated });
      current = null;
    } else {
      const clauseTokens = clauses[clauses.length - 1].tokens;
      segment.separators
        .concat(segment.tokens)
        .forEach(token => clauseTokens.push(token));
    }
    if (hasWord) {
      current = { first: current?.first ?? segment, previous: segment };
    }
  });
  return clauses;
}
