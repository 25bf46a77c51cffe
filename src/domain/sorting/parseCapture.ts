import type { LocalDate } from '../dates/localDate';
import { splitClauses } from './clauses/splitClauses';
import { markFillerPhrases } from './fillers/markFillerPhrases';
import { removeHesitations } from './fillers/removeHesitations';
import { applyHeadings } from './lines/applyHeadings';
import { normalizeLines } from './lines/normalizeLines';
import { parseLine } from './lines/parseLine';
import { splitListItems } from './lines/splitListItems';
import { parseClause } from './parseClause';
import type { ParsedItem } from './parsedItem';
import { rejectDoubtfulPhrases } from './schedule/rejectDoubtfulPhrases';
import { isDayToken } from './schedule/schedulePhrase';
import type { Token } from './tokens/token';

/** The "tomorrow" of "tomorrow I need to call the bank". */
function findOpeningDay(tokens: Token[]): Token | null {
  for (const token of tokens) {
    if (token.kind === 'word') {
      return null;
    }
    if (isDayToken(token)) {
      return token;
    }
  }
  return null;
}

/** Reads typed, pasted or dictated `text` as tasks. docs/sorting.md describes each step. */
export function parseCapture(text: string, today: LocalDate): ParsedItem[] {
  const lines = normalizeLines(text).flatMap(splitListItems).map(parseLine);
  const items: ParsedItem[] = [];
  for (const { tokens, labelToken } of applyHeadings(lines)) {
    const clauses = splitClauses(markFillerPhrases(removeHesitations(tokens)));
    let sentenceDayToken = labelToken;
    for (const clause of clauses) {
      const clauseTokens = rejectDoubtfulPhrases(clause.tokens);
      const dayToken = clause.isCoordinated ? sentenceDayToken : labelToken;
      for (const item of parseClause(clauseTokens, dayToken, today)) {
        items.push(item);
      }
      sentenceDayToken = findOpeningDay(clauseTokens) ?? dayToken;
    }
  }
  return items;
}
