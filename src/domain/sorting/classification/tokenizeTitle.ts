import { normalizeForSearch } from '../../text/text';
import { IGNORED_WORDS, PARTICLES, SEPARABLE_VERBS } from './wordLists';

/** A possessive ending, or any other apostrophe. */
const APOSTROPHE = /'s\b|'/g;

/** ASCII letters and digits, and the Unicode blocks that hold the letters of other scripts. */
const WORD = /[a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/g;

/** "pick kids up" becomes "pick up kids". */
function joinPhrasalVerb(words: string[]): string[] {
  const verb = words[0];
  const lastWord = words[words.length - 1];
  return SEPARABLE_VERBS.has(verb) && PARTICLES.has(lastWord)
    ? [verb, lastWord, ...words.slice(1, -1)]
    : words;
}

/** `tokenizeTitle` for a result of `normalizeForSearch`. */
export function tokenizeNormalizedTitle(normalizedTitle: string): string[] {
  const words = normalizedTitle.replace(APOSTROPHE, '').match(WORD) ?? [];
  return joinPhrasalVerb(words.filter(word => !IGNORED_WORDS.has(word)));
}

/**
 * The words of `title` in lower case, without accents, punctuation, emoji or determiners, and with
 * the two parts of a phrasal verb adjacent.
 */
export function tokenizeTitle(title: string): string[] {
  return tokenizeNormalizedTitle(normalizeForSearch(title));
}
