import {
  isEmoji,
  isSeparator,
  isTaskOpener,
  isWord,
  type Token,
} from '../tokens/token';
import { readVerbPhrase, type VerbPhrase } from '../tokens/verbPhrases';
import { NON_FINAL_WORDS, PARTICLES } from '../wordLists/functionWords';
import { splitDictation } from './splitDictation';

/** What stands before a segment. 'verb' is the start of a verb phrase with no separator. */
type Boundary =
  | 'sentence'
  | 'verb'
  | 'then'
  | 'and'
  | 'comma'
  | 'dash'
  | 'colon';

/** The tokens between two possible task boundaries. */
export interface Segment {
  boundary: Boundary;
  separators: Token[];
  tokens: Token[];
  /** `tokens` from the first word on. Empty when there are only filler and schedule phrases. */
  body: Token[];
  /** The verb phrase that `body` starts with. Its `objectIndex` is an index into `body`. */
  verbPhrase: VerbPhrase | null;
  /** True after "I need to" or "set a reminder". */
  hasOpener: boolean;
}

/** In order of precedence: ", and then" is a 'then' boundary. */
const BOUNDARIES: { key: string; boundary: Boundary }[] = [
  { key: '.', boundary: 'sentence' },
  { key: 'then', boundary: 'then' },
  { key: 'also', boundary: 'then' },
  { key: 'and', boundary: 'and' },
  { key: ',', boundary: 'comma' },
  { key: ':', boundary: 'colon' },
  { key: '-', boundary: 'dash' },
];

const NON_VERB_ENDING = /(ing|ly|ed|[^s]s|[^a-z])$/;
const DEFINITE_DETERMINERS = new Set(['the', 'my', 'our']);

function getBoundary(separators: Token[]): Boundary {
  const keys = separators.map(token => token.key);
  const match = BOUNDARIES.find(({ key }) => keys.includes(key));
  return match?.boundary ?? 'sentence';
}

/** After a separator, "have", "let" and any word before "the" or "my" are verbs too: "creosote the fence". */
function readUnlistedVerb(body: Token[]): VerbPhrase | null {
  if (body.length < 3) {
    return null;
  }
  const verb = body[0].key;
  const isVerb =
    verb === 'have' ||
    verb === 'let' ||
    (DEFINITE_DETERMINERS.has(body[1].key) &&
      !NON_FINAL_WORDS.has(verb) &&
      !PARTICLES.has(verb) &&
      !NON_VERB_ENDING.test(verb));
  return isVerb
    ? { verb, confidence: 'medium', objectIndex: 1, hasObject: true }
    : null;
}

function getBody(tokens: Token[]): Token[] {
  const index = tokens.findIndex(isWord);
  if (index === -1) {
    return [];
  }
  const hasEmojiBullet = isEmoji(tokens[index]) && isWord(tokens[index + 1]);
  return tokens.slice(hasEmojiBullet ? index + 1 : index);
}

function createSegment(
  boundary: Boundary,
  separators: Token[],
  tokens: Token[],
): Segment {
  const body = getBody(tokens);
  return {
    boundary,
    separators,
    tokens,
    body,
    verbPhrase: readVerbPhrase(body, 0) ?? readUnlistedVerb(body),
    hasOpener: tokens.some(isTaskOpener),
  };
}

function findRunEnd(
  tokens: Token[],
  startIndex: number,
  isSeparatorRun: boolean,
): number {
  let index = startIndex;
  while (
    index < tokens.length &&
    isSeparator(tokens[index]) === isSeparatorRun
  ) {
    index++;
  }
  return index;
}

/** Cuts a line at every separator and before every new verb phrase. */
export function splitSegments(tokens: Token[]): Segment[] {
  const segments: Segment[] = [];
  let index = 0;
  while (index < tokens.length) {
    const startIndex = findRunEnd(tokens, index, true);
    const endIndex = findRunEnd(tokens, startIndex, false);
    const separators = tokens.slice(index, startIndex);
    const parts = splitDictation(tokens.slice(startIndex, endIndex));
    segments.push(
      createSegment(
        index === 0 ? 'sentence' : getBoundary(separators),
        separators,
        parts[0],
      ),
    );
    for (const part of parts.slice(1)) {
      segments.push(createSegment('verb', [], part));
    }
    index = endIndex;
  }
  return segments;
}
