import { getCharmName } from '../charms/charm';
import { groupItems, type Group } from '../collections/collections';
import { ALL_WEEKDAYS, getWeekday } from '../dates/localDate';
import { WEEKDAY_NAMES } from '../dates/weekdayNames';
import type { Completion } from '../history/history';
import { getTaskType, type TaskType } from '../taskTypes/taskType';
import { formatCount } from '../text/text';
import * as wording from './letterWording';
import { PARAGRAPH_SEPARATOR } from './weeklyLetter';

interface LetterInput {
  /** The week's completions, oldest first. Must not be empty. */
  completions: Completion[];
  taskTypes: TaskType[];
  /** The number of earlier letters. Consecutive values share no sentence. */
  letterIndex: number;
}

/** Returns undefined when the largest size is tied. */
function findLargestGroup<Item>(
  groups: Group<Item>[],
): Group<Item> | undefined {
  const [largest, second] = [...groups].sort(
    (a, b) => b.data.length - a.data.length,
  );
  return largest.data.length === second?.data.length ? undefined : largest;
}

/** Uses only the given week, so a letter cannot compare it with another. */
export function composeLetter({
  completions,
  taskTypes,
  letterIndex,
}: LetterInput): string {
  function pickVariant<Variant>(variants: Variant[]): Variant {
    return variants[letterIndex % variants.length];
  }

  const summary = [
    pickVariant(wording.COUNT_SENTENCES)(
      formatCount(completions.length, 'thing'),
    ),
  ];

  const mainType = findLargestGroup(
    groupItems(completions, ({ task }) => task.typeId),
  );
  if (mainType) {
    const subject =
      wording.TYPE_SUBJECTS[mainType.key] ??
      `“${getTaskType(taskTypes, mainType.key).name}”`;
    summary.push(pickVariant(wording.TYPE_SENTENCES)(subject));
  }

  const days = groupItems(completions, ({ charm }) => charm.earnedOn);
  const fullestDay = findLargestGroup(days);
  if (fullestDay && fullestDay.data.length > 1) {
    summary.push(
      pickVariant(wording.FULLEST_DAY_SENTENCES)(
        WEEKDAY_NAMES[getWeekday(fullestDay.key)],
        formatCount(fullestDay.data.length, 'thing'),
      ),
    );
  }

  const newestCharm = completions[completions.length - 1].charm;
  const paceSentences =
    days.length === ALL_WEEKDAYS.length
      ? wording.EVERY_DAY_SENTENCES
      : wording.REST_SENTENCES;

  return [
    letterIndex === 0
      ? wording.FIRST_SALUTATION
      : pickVariant(wording.SALUTATIONS),
    summary.join(' '),
    pickVariant(wording.CHARM_SENTENCES)(getCharmName(newestCharm.shape)),
    `${pickVariant(paceSentences)} ${pickVariant(wording.CLOSINGS)}`,
    pickVariant(wording.SIGN_OFFS),
  ].join(PARAGRAPH_SEPARATOR);
}
