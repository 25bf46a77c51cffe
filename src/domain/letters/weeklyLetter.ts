import type { LocalDate, Timestamp } from '../dates/localDate';

export interface WeeklyLetter {
  id: string;
  weekStart: LocalDate;
  /** Paragraphs separated by `PARAGRAPH_SEPARATOR`. The first is the salutation. */
  body: string;
  createdAt: Timestamp;
  /** null while the letter cannot be read. */
  unlockedAt: Timestamp | null;
}

export const PARAGRAPH_SEPARATOR = '\n\n';
