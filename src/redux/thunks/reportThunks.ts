import { listCompletionsBetween } from '../../db/repositories/completionRepository';
import {
  findReport,
  replaceReport,
} from '../../db/repositories/reportRepository';
import type { Charm } from '../../domain/charms/charm';
import type { LocalDate } from '../../domain/dates/localDate';
import {
  composeReportDraft,
  type ReportContent,
} from '../../domain/reports/report';
import { assertPlusActive } from '../entitlement';
import { selectIsPlusActive, selectToday } from '../selectors';
import type { AppThunk } from '../store';

export interface DailyReport {
  date: LocalDate;
  /** null on the free tier when no report is stored for `date`. */
  content: ReportContent | null;

  charms: Charm[];
}

export function loadDailyReport(
  date: LocalDate,
): AppThunk<Promise<DailyReport>> {
  return (_dispatch, getState, { database }) =>
    database.read(async db => {
      const storedReport = await findReport(db, date);
      const completions = await listCompletionsBetween(db, date, date);
      const draftBody = composeReportDraft(
        completions.map(({ task }) => task.title),
        date === selectToday(getState()),
      );
      const usesDraft =
        selectIsPlusActive(getState()) && !storedReport?.isEdited;
      return {
        date,
        content: usesDraft
          ? {
              body: draftBody,
              isEdited: false,
              color: storedReport?.color ?? 'peach',
            }
          : storedReport ?? null,
        charms: completions.map(({ charm }) => charm),
      };
    });
}

/** Runs on every keystroke. Reports are not part of the snapshot, so it does not read one. */
export function saveReport(
  date: LocalDate,
  { body, isEdited, color }: ReportContent,
): AppThunk {
  return async (_dispatch, getState, { database, clock, generateId }) => {
    assertPlusActive(getState());
    await database.write(db =>
      replaceReport(db, {
        id: generateId(),
        date,
        body,
        isEdited,
        color,
        updatedAt: clock.getTimestamp(),
      }),
    );
  };
}
