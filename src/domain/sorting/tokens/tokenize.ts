import { SUBJECT_PRONOUNS } from '../wordLists/functionWords';
import { OBJECT_NOUNS, PERSON_NOUNS } from '../wordLists/nouns';
import {
  ABBREVIATIONS,
  PREFIX_ABBREVIATIONS,
  VARIANTS_BY_SPELLING,
} from '../wordLists/spellings';
import type { Token, TokenKind } from './token';
import { isVerb } from './verbPhrases';

// The length bounds keep an unclosed quote or bracket from scanning the whole line.
const TOKEN_PATTERNS = {
  parenthesis: /\([^()]{0,200}\)/,
  squareBrackets: /\[[^[\]]{0,200}\]/,
  fullWidthBrackets: /[（「][^（「」）]{0,200}[」）]/,
  doubleQuotation: /"[^"]{1,200}"/,
  singleQuotation: /'[^']{1,200}'(?!\w)/,
  codeSpan: /`[^`]{1,200}`/,
  url: /(?:https?:\/\/|www\.)\S*[^\s.,;:!?]/,
  urlWithoutScheme: /[\w.-]{1,60}\.[a-z]{2,6}\/\S*[^\s.,;:!?]/,
  emoticon: /[:;]-?[()](?!\S)/,
  punctuation: /[,;:.!?…—•、。，；：！？،।]/,
  // A word continues over "1,250", "3:30" and the period in "example.com".
  word: /(?:\d[,:]\d|\.\w|[^\s,;:.!?…—•、。，；：！？،।])+/,
};

const TOKEN = new RegExp(
  Object.values(TOKEN_PATTERNS)
    .map(pattern => pattern.source)
    .join('|'),
  'gi',
);

const PUNCTUATION_BY_KEY = {
  '.': ['.', ';', '!', '?', '…', '。', '；', '！', '？', '।', '•', '·', '|'],
  ',': [',', '、', '，', '،'],
  ':': [':', '：'],
  '-': ['-', '--', '---', '–', '—', '/', '*', '->', '=>', '→'],
};

const CONJUNCTIONS_BY_KEY = {
  and: ['and', '&', '+'],
  then: ['then'],
  also: ['also'],
};

type TokenClass = Pick<Token, 'kind' | 'key'>;

function listTokenClasses(
  kind: TokenKind,
  textsByKey: Record<string, string[]>,
): [string, TokenClass][] {
  return Object.entries(textsByKey).flatMap(([key, texts]) =>
    texts.map((text): [string, TokenClass] => [text, { kind, key }]),
  );
}

const TOKEN_CLASSES = new Map([
  ...listTokenClasses('punctuation', PUNCTUATION_BY_KEY),
  ...listTokenClasses('conjunction', CONJUNCTIONS_BY_KEY),
  ...listTokenClasses('word', VARIANTS_BY_SPELLING),
]);

const ONLY_PLAIN_WORDS = /^[\w ]+$/;
const JOINED_WORDS = / ([a-z]+)\.([a-z]+)(?= )/gi;
const INITIALS = /^[a-z](\.[a-z])*$/;

function createToken(text: string, hasLeadingSpace: boolean): Token {
  const lowerCaseText = text.toLowerCase();
  const tokenClass = TOKEN_CLASSES.get(lowerCaseText);
  return {
    kind: tokenClass?.kind ?? 'word',
    text,
    key: tokenClass?.key ?? lowerCaseText,
    hasLeadingSpace,
    phrase: null,
  };
}

/** Adds the missing space in "milk.call mum", and leaves "user.email" as it is. */
function separateSentences(
  text: string,
  firstWord: string,
  secondWord: string,
): string {
  const noun = firstWord.toLowerCase();
  const endsSentence = OBJECT_NOUNS.has(noun) || PERSON_NOUNS.has(noun);
  return endsSentence && isVerb(secondWord.toLowerCase())
    ? text.replace('.', '. ')
    : text;
}

function isAbbreviationPeriod(previousText: string, nextText: string): boolean {
  const word = previousText.toLowerCase();
  const nextWord = nextText.toLowerCase();
  const startsSentence = isVerb(nextWord) || SUBJECT_PRONOUNS.has(nextWord);
  return (
    PREFIX_ABBREVIATIONS.has(word) ||
    ((ABBREVIATIONS.has(word) || INITIALS.test(word)) && !startsSentence)
  );
}

function tokenizePunctuatedLine(line: string): Token[] {
  const spacedLine = line.replace(JOINED_WORDS, separateSentences);
  const texts: string[] = spacedLine.match(TOKEN) ?? [];
  const tokens: Token[] = [];
  let offset = 0;
  texts.forEach((text, index) => {
    const hasLeadingSpace = spacedLine[offset] === ' ';
    offset += text.length + (hasLeadingSpace ? 1 : 0);
    const followsWord = index > 0 && !hasLeadingSpace;
    if (
      text === '.' &&
      followsWord &&
      isAbbreviationPeriod(texts[index - 1], texts[index + 1] ?? '')
    ) {
      tokens[tokens.length - 1].text += text;
    } else {
      tokens.push(createToken(text, hasLeadingSpace));
    }
  });
  return tokens;
}

/** `line` must be normalized: trimmed, with single spaces as its only whitespace. */
export function tokenize(line: string): Token[] {
  return ONLY_PLAIN_WORDS.test(line)
    ? line.split(' ').map((text, index) => createToken(text, index > 0))
    : tokenizePunctuatedLine(line);
}
