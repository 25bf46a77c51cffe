/** Splits a comma-separated list. An entry is a lower-case word or phrase on one line. */
export function parseWordList(list: string): string[] {
  return list
    .split(',')
    .map(entry => entry.trim())
    .filter(entry => entry !== '');
}

export function parseWordSet(list: string): ReadonlySet<string> {
  return new Set(parseWordList(list));
}

type WordList = string[] | ReadonlySet<string> | ReadonlyMap<string, unknown>;

export function listEntries(list: WordList): string[] {
  return Array.isArray(list) ? list : [...list.keys()];
}
