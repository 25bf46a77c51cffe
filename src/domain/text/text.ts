/** Every length limit counts code points, as the server does. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

const SINGLE_SPACED_ASCII = /^[!-~]+( [!-~]+)*$/;

/** Removes differences of case, accents, quote style and whitespace. */
export function normalizeForSearch(text: string): string {
  // Unicode normalization is slow on Hermes, and sorting calls this for every title.
  if (SINGLE_SPACED_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return collapseWhitespace(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** "1 thing" or "4 things". `noun` must have a regular plural. */
export function formatCount(itemCount: number, noun: string): string {
  return `${formatNumber(itemCount)} ${noun}${itemCount === 1 ? '' : 's'}`;
}

/** "a", "a and b" or "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Starts a new line for `line`, unless `text` is empty or already ends with a line break. */
export function appendLine(text: string, line: string): string {
  return text === '' || text.endsWith('\n') ? text + line : `${text}\n${line}`;
}
