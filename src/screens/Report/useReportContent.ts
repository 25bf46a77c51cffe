import { useState } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import type { LocalDate } from '../../domain/dates/localDate';
import {
  MAX_REPORT_LENGTH,
  type ReportContent,
} from '../../domain/reports/report';
import { getLengthError } from '../../domain/tasks/taskValidation';
import { useAppDispatch } from '../../redux/hooks';
import { saveReport } from '../../redux/thunks/reportThunks';

interface ReportContentState {
  content: ReportContent;
  changeContent: (changes: Partial<ReportContent>) => Promise<void>;
  /** Why the latest change is not stored, or null. */
  saveError: string | null;
}

/** Saves each change at once. A change that cannot be stored stays on screen. */
export function useReportContent(
  date: LocalDate,
  initialContent: ReportContent,
): ReportContentState {
  const dispatch = useAppDispatch();
  const { logError } = useDependencies();
  const [content, setContent] = useState(initialContent);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function changeContent(changes: Partial<ReportContent>): Promise<void> {
    const nextContent = { ...content, ...changes };
    setContent(nextContent);
    if (getLengthError(nextContent.body, MAX_REPORT_LENGTH)) {
      return;
    }
    try {
      await dispatch(saveReport(date, nextContent));
      setHasSaveFailed(false);
    } catch (error) {
      logError(error);
      setHasSaveFailed(true);
    }
  }

  const writeError = hasSaveFailed
    ? 'That change isn’t saved yet. I’ll try again with your next one.'
    : null;
  return {
    content,
    changeContent,
    saveError: getLengthError(content.body, MAX_REPORT_LENGTH) ?? writeError,
  };
}
