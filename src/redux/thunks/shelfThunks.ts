import {
  countCharms,
  listCharmsBetween,
  listNewestCharms,
} from '../../db/repositories/charmRepository';
import type { Charm } from '../../domain/charms/charm';
import { getWeekStart } from '../../domain/dates/localDate';
import type { AppThunk } from '../store';
import { runQuery } from './runQuery';

export function loadCharmCount(): AppThunk<Promise<number>> {
  return runQuery(countCharms);
}

/** The whole weeks that contain the newest `minimumCount` charms, oldest charm first. */
export function loadShelfCharms(
  minimumCount: number,
): AppThunk<Promise<Charm[]>> {
  return runQuery(async db => {
    const newestCharms = await listNewestCharms(db, minimumCount);
    if (newestCharms.length === 0) {
      return [];
    }
    const oldestDate = newestCharms[newestCharms.length - 1].earnedOn;
    return listCharmsBetween(
      db,
      getWeekStart(oldestDate),
      newestCharms[0].earnedOn,
    );
  });
}
