import type { SchedulePhrase } from '../schedule/schedulePhrase';

export type TokenKind =
  /** Content. A URL, a quotation or a parenthesis is one word. */
  | 'word'
  | 'punctuation'
  /** "and", "then", "also". */
  | 'conjunction'
  /** A day, a date, a duration, a recurrence or a clock time. */
  | 'schedule'
  /** "okay", "maybe": removed at either end of a clause. */
  | 'filler'
  /** "I need to", "remind me": starts a task. */
  | 'intent'
  /** "set a reminder": starts a task and asks to schedule it. */
  | 'request'
  /** "to my calendar": asks to schedule the task that it stands in. */
  | 'destination';

export interface Token {
  kind: TokenKind;
  /** As written. */
  text: string;
  /** What word lists are searched for: lower case, in the canonical spelling. */
  key: string;
  hasLeadingSpace: boolean;
  /** null unless `kind` is 'schedule'. */
  phrase: SchedulePhrase | null;
}

/** A value read from the tokens before `endIndex`. */
export interface ReadResult<Value> {
  value: Value;
  endIndex: number;
}

/** Returns '' when `index` is out of range. */
export function getKey(tokens: Token[], index: number): string {
  return index >= 0 && index < tokens.length ? tokens[index].key : '';
}

/** The keys at `index` and `index + 1`, as word lists write a pair. */
export function getPairKey(tokens: Token[], index: number): string {
  return getKey(tokens, index) + ' ' + getKey(tokens, index + 1);
}

/** Returns `index + 1` when the token at `index` has `key`, else `index`. */
export function skipKey(tokens: Token[], index: number, key: string): number {
  return getKey(tokens, index) === key ? index + 1 : index;
}

export function startsWithDigit(key: string): boolean {
  return key[0] >= '0' && key[0] <= '9';
}

export function startsWithLetter(key: string): boolean {
  return key[0] >= 'a' && key[0] <= 'z';
}

export function isWord(token: Token | undefined): boolean {
  return token?.kind === 'word';
}

export function hasOnlyWords(tokens: Token[]): boolean {
  for (const token of tokens) {
    if (token.kind !== 'word') {
      return false;
    }
  }
  return true;
}

// Arrows to dingbats, and the first UTF-16 code unit of the emoji blocks.
const EMOJI_START = /^[\u2190-\u2bff\ud83c-\ud83e]/;

export function isEmoji(token: Token): boolean {
  return EMOJI_START.test(token.text);
}

export function isSeparator(token: Token): boolean {
  return token.kind === 'punctuation' || token.kind === 'conjunction';
}

export function isTaskOpener(token: Token): boolean {
  return token.kind === 'intent' || token.kind === 'request';
}

const CAPITALIZED_WORD = /^[A-ZÀ-Þ][a-zß-ÿ]/;

export function isCapitalized(text: string): boolean {
  return CAPITALIZED_WORD.test(text);
}

export function joinTokens(tokens: Token[]): string {
  let text = '';
  for (const token of tokens) {
    text +=
      text !== '' && token.hasLeadingSpace ? ' ' + token.text : token.text;
  }
  return text;
}

/** Replaces the non-empty `tokens` with one token of `kind`. */
export function mergeTokens(
  tokens: Token[],
  kind: TokenKind,
  phrase: SchedulePhrase | null = null,
): Token {
  return {
    kind,
    text: joinTokens(tokens),
    key:
      tokens.length === 1
        ? tokens[0].key
        : tokens.map(token => token.key).join(' '),
    hasLeadingSpace: tokens[0].hasLeadingSpace,
    phrase,
  };
}
