const MARKER_PATTERNS = {
  symbol: /[•◦▪▫‣⁃∙·●○■□◆◇►▶▸➤➢→⇒☐☑☒✓✔✗✘✅❌⬜◻◽・–—>]\ufe0f?/,
  emoji: /🔲|🔹|🔸|👉|📌|\d\ufe0f?\u20e3/,
  // Not the sign of "-5 degrees".
  hyphen: /-+(?!\d)/,
  // Not the start of "**bold**".
  asterisk: /\*(?= |[^*]*$)/,
  plus: /\+ /,
  checkbox: /\[[ x✓]?\]|\( ?\)/,
  // Not the start of "1.5 kg" or "3:30".
  number: /\d{1,3}[.)](?!\d)|\(\d{1,3}\)|\d{1,2}(?::| -) (?!\d)/,
  fullWidthNumber: /[\d０-９]{1,3}[．）、]|[①-⑳]/,
  hashNumber: /#\d\d?[.:]? /,
  // Microsoft Word pastes its bullets as the letter o or as private-use characters.
  wordBullet: /o (?=[a-z])(?!ring)|[\uf0a7\uf0b7]/,
  letter: /\(?[a-z]\) |[a-d]\. |[ivx]{2,4}[.)] |i\. /,
};

const LEADING_MARKERS = new RegExp(
  `^(?:(?:${Object.values(MARKER_PATTERNS)
    .map(pattern => pattern.source)
    .join('|')}) ?){1,4}`,
  'i',
);

const STARTS_WITH_WORD = /^[A-Za-z]{2,} /;
const FIRST_NUMBER = /(?:^|: )\(?1[.)] /;
const INLINE_NUMBER = /^\(?(\d{1,3})[.)]$/;

// ASCII punctuation, general punctuation, box drawing, and CJK punctuation.
const ONLY_PUNCTUATION =
  /^[ -/:-@[-`{-~·\u2010-\u205e\u2500-\u257f、。，；：！？]*$/;

/** Splits "1. pay rent 2. clean oven" before each number that continues the sequence. */
function splitInlineNumbering(line: string): string[] {
  const items: string[][] = [[]];
  for (const word of line.split(' ')) {
    if (Number(INLINE_NUMBER.exec(word)?.[1]) === items.length) {
      items.push([]);
    }
    items[items.length - 1].push(word);
  }
  return items.map(words => words.join(' '));
}

/** Returns the items on `line` without bullets, checkboxes or numbering. A rule line has none. */
export function splitListItems(line: string): string[] {
  if (STARTS_WITH_WORD.test(line) && !line.includes(':')) {
    return [line];
  }
  return (FIRST_NUMBER.test(line) ? splitInlineNumbering(line) : [line])
    .map(item => item.replace(LEADING_MARKERS, ''))
    .filter(item => !ONLY_PUNCTUATION.test(item));
}
