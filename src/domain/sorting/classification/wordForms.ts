/** Each suffix with the endings that may replace it: "berries" to "berry", "baking" to "bake". */
const BASE_ENDINGS_BY_SUFFIX: Record<string, string[]> = {
  s: [''],
  es: ['e', ''],
  ies: ['ie', 'y'],
  ed: ['e', ''],
  ied: ['y'],
  ing: ['e', ''],
};

/** A root of at least two letters, then the longest suffix. */
const INFLECTED_WORD = /^(.{2,}?)(ies|ied|ing|es|ed|s)$/;
const DOUBLING_SUFFIXES = ['ed', 'ing'];
const DOUBLED_FINAL_CONSONANT = /([bdglmnprt])\1$/;
const FINAL_E_OR_Y = /[ey]$/;

/** British and American spellings differ only after this length: "centre", "center". */
const MAX_PREFIX_LENGTH = 4;

/**
 * `word`, then the base forms that it may be a regular inflection of, the shortest last. Some are
 * not words ("shoppe"), which is harmless: they are only looked up.
 */
export function listWordForms(word: string): string[] {
  const match = INFLECTED_WORD.exec(word);
  if (match === null) {
    return [word];
  }
  const root = match[1];
  const suffix = match[2];
  const baseForms = BASE_ENDINGS_BY_SUFFIX[suffix].map(ending => root + ending);
  if (
    DOUBLING_SUFFIXES.includes(suffix) &&
    DOUBLED_FINAL_CONSONANT.test(root)
  ) {
    baseForms.push(root.slice(0, -1));
  }
  return [word].concat(baseForms);
}

/** A prefix that the inflections and spellings of `word` share: "bak" for "bake" and "baking". */
export function getInvariantPrefix(word: string): string {
  const forms = listWordForms(word);
  const shortestForm = forms[forms.length - 1];
  return shortestForm.replace(FINAL_E_OR_Y, '').slice(0, MAX_PREFIX_LENGTH);
}
