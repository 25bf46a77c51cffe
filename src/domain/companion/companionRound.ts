import type { Timestamp } from '../dates/localDate';
import { clamp } from '../numbers/clamp';
import type { Task } from '../tasks/task';

export const ROUND_DURATION_MS = 3 * 60 * 1000;

export interface CompanionRound {
  task: Task;
  endsAt: Timestamp;
}

/** Stays within the round's duration even when the phone's clock is set back. */
export function getRemainingMs(endsAt: Timestamp, now: Timestamp): number {
  return clamp(endsAt - now, 0, ROUND_DURATION_MS);
}

/** "2:24". Rounds up, so "0:00" shows only when the time is over. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
