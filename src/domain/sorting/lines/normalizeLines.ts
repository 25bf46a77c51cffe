import { normalizeTitle } from '../../tasks/taskValidation';

const LINE = /[^\n\r\v\f\u0085\u2028\u2029]+/g;
// Soft hyphen, zero-width space, direction marks, word joiner and byte order mark.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const CURLY_SINGLE_QUOTES = /[‘’ʼ]/g;
const CURLY_DOUBLE_QUOTES = /[“”„]/g;
const PRINTABLE_ASCII = /^[ -~]*$/;

function normalizeLine(line: string): string {
  if (PRINTABLE_ASCII.test(line) && !line.includes('  ')) {
    return line.trim();
  }
  return normalizeTitle(
    line
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(CURLY_SINGLE_QUOTES, "'")
      .replace(CURLY_DOUBLE_QUOTES, '"'),
  );
}

/** Returns the non-blank lines of `text` in NFC, with straight quotes and single spaces. */
export function normalizeLines(text: string): string[] {
  return (text.match(LINE) ?? [])
    .map(normalizeLine)
    .filter(line => line !== '');
}
