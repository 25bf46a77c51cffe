import {
  getLocalDate,
  type LocalDate,
  type Weekday,
} from '../../src/domain/dates/localDate';
import { DEFAULT_ANSWERS } from '../../src/domain/profile/profile';
import { sortOnDevice } from '../../src/domain/sorting/sortOnDevice';
import type { Bucket } from '../../src/domain/tasks/task';
import { DEFAULT_TYPE_IDS } from '../../src/domain/taskTypes/taskType';

export interface EvaluationCase {
  text: string;
  /** Local time, as `YYYY-MM-DDTHH:mm:ss`. */
  now: string;
}

interface EvaluatedTask {
  title: string;
  bucket: Bucket;
  typeName: string | undefined;
  deadline: LocalDate | null;
  remainingMinutes: number | null;
  weekdays: Weekday[] | null;
}

const DAY_START_HOUR = 0;

const TYPE_NAMES_BY_ID = new Map<string, string>(
  Object.entries(DEFAULT_TYPE_IDS).map(([typeName, typeId]) => [
    typeId,
    typeName,
  ]),
);

/** Sorts as Capture does, with the default profile and no corrections. */
export function sortCase({ text, now }: EvaluationCase): EvaluatedTask[] {
  const items = sortOnDevice(text, {
    today: getLocalDate(new Date(now).getTime(), DAY_START_HOUR),
    lifeArea: DEFAULT_ANSWERS.lifeArea,
    corrections: [],
  });
  return items.map(item => ({
    title: item.title,
    bucket: item.bucket,
    typeName: TYPE_NAMES_BY_ID.get(item.typeId),
    deadline: item.deadline?.value ?? null,
    remainingMinutes: item.remainingMinutes?.value ?? null,
    weekdays: item.weekdays?.value ?? null,
  }));
}
