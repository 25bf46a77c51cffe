import type { LocalDate, Timestamp } from '../dates/localDate';
import { countCodePoints } from '../text/text';

export const MAX_REPORT_LENGTH = 4000;

export const REPORT_COLORS = ['peach', 'mint', 'sky'] as const;
export type ReportColor = (typeof REPORT_COLORS)[number];

export interface ReportContent {
  body: string;
  /** False while `body` is a generated draft. */
  isEdited: boolean;
  color: ReportColor;
}

export interface Report extends ReportContent {
  id: string;
  date: LocalDate;
  updatedAt: Timestamp;
}

/** Leaves room for the heading, the count of omitted titles and the user's own words. */
const MAX_LIST_LENGTH = MAX_REPORT_LENGTH - 200;

export function composeReportDraft(titles: string[], isToday: boolean): string {
  if (titles.length === 0) {
    return 'A quiet day.';
  }
  const lines = [isToday ? 'Today I finished:' : 'I finished:'];
  let listLength = 0;
  for (const [index, title] of titles.entries()) {
    const line = `• ${title}`;
    listLength += countCodePoints(line) + 1;
    if (listLength > MAX_LIST_LENGTH) {
      lines.push(`…and ${titles.length - index} more`);
      break;
    }
    lines.push(line);
  }
  return lines.join('\n');
}
