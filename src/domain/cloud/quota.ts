import dayjs from 'dayjs';
import { addDays, LOCAL_DATE_FORMAT, type Timestamp } from '../dates/localDate';
import { countCodePoints } from '../text/text';

export const DAILY_CALL_LIMIT = 20;

// Japan has no daylight saving time, and Hermes has no time zone database of its own.
const JAPAN_UTC_OFFSET_MS = 9 * 60 * 60 * 1000;

export interface CloudUsage {
  jstDate: string;
  callsUsed: number;
  charsUsed: number;
}

function getJapanDate(now: Timestamp): string {
  return dayjs.utc(now + JAPAN_UTC_OFFSET_MS).format(LOCAL_DATE_FORMAT);
}

/** The next midnight in Japan. */
export function getQuotaResetTimestamp(now: Timestamp): Timestamp {
  return (
    dayjs.utc(addDays(getJapanDate(now), 1)).valueOf() - JAPAN_UTC_OFFSET_MS
  );
}

/** Usage that was stored on another Japan date counts as zero. */
export function getCurrentUsage(
  storedUsage: CloudUsage | null,
  now: Timestamp,
): CloudUsage {
  const jstDate = getJapanDate(now);
  return storedUsage?.jstDate === jstDate
    ? storedUsage
    : { jstDate, callsUsed: 0, charsUsed: 0 };
}

export function addCall(usage: CloudUsage, texts: string[]): CloudUsage {
  return {
    ...usage,
    callsUsed: usage.callsUsed + 1,
    charsUsed: usage.charsUsed + countCodePoints(texts.join('')),
  };
}
