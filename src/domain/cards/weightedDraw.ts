import { countDaysBetween, type LocalDate } from '../dates/localDate';
import { PREFERRED_TYPE_IDS, type ProfileAnswers } from '../profile/profile';
import type { Task } from '../tasks/task';

const DEADLINE_HORIZON_DAYS = 7;
const PREFERRED_TYPE_FACTOR = 2;
const SHORT_TASK_FACTOR = 2;
const SHORT_TASK_MAX_MINUTES = 15;

interface DrawContext {
  answers: ProfileAnswers;
  today: LocalDate;
}

/** 1 for a deadline at least 7 days away, rising by 1 a day to 8 when it is due. */
function getDeadlineFactor(
  deadline: LocalDate | null,
  today: LocalDate,
): number {
  if (deadline === null) {
    return 1;
  }
  const remainingDayCount = Math.max(0, countDaysBetween(today, deadline));
  return 1 + Math.max(0, DEADLINE_HORIZON_DAYS - remainingDayCount);
}

export function getDrawWeight(
  task: Task,
  { answers, today }: DrawContext,
): number {
  const isPreferredType = PREFERRED_TYPE_IDS[answers.lifeArea].includes(
    task.typeId,
  );
  const isShort =
    task.remainingMinutes !== null &&
    task.remainingMinutes <= SHORT_TASK_MAX_MINUTES;
  return (
    getDeadlineFactor(task.deadline, today) *
    (isPreferredType ? PREFERRED_TYPE_FACTOR : 1) *
    (isShort && answers.stepSize === 'tiny' ? SHORT_TASK_FACTOR : 1)
  );
}

/** `randomNumber` is in [0, 1). Returns undefined when `candidates` is empty. */
export function pickWeightedTask(
  candidates: Task[],
  context: DrawContext,
  randomNumber: number,
): Task | undefined {
  const weights = candidates.map(task => getDrawWeight(task, context));
  let remainingWeight =
    randomNumber * weights.reduce((sum, weight) => sum + weight, 0);
  for (const [index, weight] of weights.entries()) {
    if (remainingWeight < weight) {
      return candidates[index];
    }
    remainingWeight -= weight;
  }
  return undefined;
}
