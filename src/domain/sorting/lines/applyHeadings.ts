import type { Token } from '../tokens/token';
import type { ParsedLine } from './parseLine';

type TaskLine = Omit<ParsedLine, 'headingLevel'>;

/**
 * Removes the headings, and gives each other line the day of its section.
 * A section ends at the next heading that names a day or is not nested in it.
 */
export function applyHeadings(lines: ParsedLine[]): TaskLine[] {
  const taskLines: TaskLine[] = [];
  let sectionToken: Token | null = null;
  let sectionLevel = 0;
  for (const { headingLevel, labelToken, tokens } of lines) {
    if (headingLevel === null) {
      taskLines.push({ labelToken: labelToken ?? sectionToken, tokens });
    } else if (labelToken !== null || headingLevel <= sectionLevel) {
      sectionToken = labelToken;
      sectionLevel = headingLevel;
    }
  }
  return taskLines;
}
