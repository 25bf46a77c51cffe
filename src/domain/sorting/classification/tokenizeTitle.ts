import { normalizeForSearch } from '../../text/text';

/** Determiners and adverbs that would hide a phrase ("make the bed") or a leading verb. */
const IGNORED_WORDS = new Set(
  `a an the my our your his her their some
  actually also definitely finally just maybe please probably quickly really urgent urgently`.split(
    /\s+/,
  ),
);

/** A possessive ending, or any other apostrophe. */
const APOSTROPHE = /'s\b|'/g;

/** ASCII letters and digits, and the Unicode blocks that hold the letters of other scripts. */
const WORD = /[a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/g;

/** `normalizedTitle` is a result of `normalizeForSearch`. */
export function splitWords(normalizedTitle: string): string[] {
  const words = normalizedTitle.replace(APOSTROPHE, '').match(WORD) ?? [];
  return words.filter(word => !IGNORED_WORDS.has(word));
}

/** The words of `title` in lower case, without accents, punctuation, emoji or determiners. */
export function tokenizeTitle(title: string): string[] {
  return splitWords(normalizeForSearch(title));
}
