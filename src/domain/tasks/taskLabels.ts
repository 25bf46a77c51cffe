import { formatShortDate } from '../dates/formatDate';
import type { LocalDate } from '../dates/localDate';
import { BUCKETS, type Bucket, type TaskFields } from './task';

export const BUCKET_LABELS: Record<Bucket, string> = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  later: 'Set aside',
};

export const BUCKET_OPTIONS = BUCKETS.map(bucket => ({
  value: bucket,
  label: BUCKET_LABELS[bucket],
}));

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(
  parts: (string | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatDeadline(deadline: LocalDate, today: LocalDate): string {
  return `by ${formatShortDate(deadline, today)}`;
}

export function formatMinutes(minutes: number): string {
  return `${minutes} min`;
}

/** "by Fri 15 Jan · 90 min", or an empty string when the task has neither value. */
export function formatTaskDetails(
  { deadline, remainingMinutes }: TaskFields,
  today: LocalDate,
): string {
  return joinDetails([
    deadline && formatDeadline(deadline, today),
    remainingMinutes !== null && formatMinutes(remainingMinutes),
  ]);
}
