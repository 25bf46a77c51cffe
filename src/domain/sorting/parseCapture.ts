import type { LocalDate } from '../dates/localDate';
import { splitClauses } from './clauses/splitClauses';
import { markFillerPhrases } from './fillers/markFillerPhrases';
import { removeHesitations } from './fillers/removeHesitations';
import { applyHeadings, type TaskLine } from './lines/applyHeadings';
import { normalizeLines } from './lines/normalizeLines';
import { parseLine } from './lines/parseLine';
import { splitListItems } from './lines/splitListItems';
import { parseClause } from './parseClause';
import type { ParsedItem } from './parsedItem';
import { extractSchedule } from './schedule/extractSchedule';
import { rejectDoubtfulPhrases } from './schedule/rejectDoubtfulPhrases';
import { isDayToken } from './schedule/schedulePhrase';
import { isWord, type Token } from './tokens/token';

/** The "tomorrow" of "tomorrow I need to call the bank". */
function findOpeningDay(tokens: Token[]): Token | null {
  const token = tokens.find(
    candidate => isWord(candidate) || isDayToken(candidate),
  );
  return token && isDayToken(token) ? token : null;
}

function parseTaskLine(
  { tokens, labelToken }: TaskLine,
  today: LocalDate,
): ParsedItem[] {
  const clauses = splitClauses(markFillerPhrases(removeHesitations(tokens)));
  let sentenceDayToken: Token | null = null;
  return clauses.flatMap(clause => {
    const clauseTokens = rejectDoubtfulPhrases(clause.tokens);
    const dayToken = clause.isCoordinated ? sentenceDayToken : labelToken;
    sentenceDayToken = findOpeningDay(clauseTokens) ?? dayToken;
    const inheritedSchedule =
      dayToken && extractSchedule([dayToken], today).schedule;
    return parseClause(clauseTokens, inheritedSchedule, today);
  });
}

/** Reads typed, pasted or dictated `text` as tasks. docs/sorting.md describes each step. */
export function parseCapture(text: string, today: LocalDate): ParsedItem[] {
  const lines = normalizeLines(text).flatMap(splitListItems).map(parseLine);
  return applyHeadings(lines).flatMap(line => parseTaskLine(line, today));
}
