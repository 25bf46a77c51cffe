import type { Timestamp } from '../dates/localDate';
import { DEFAULT_TYPE_IDS } from '../taskTypes/taskType';

export interface ProfileAnswers {
  lifeArea: 'work' | 'home' | 'both';
  stepSize: 'tiny' | 'normal';
  dailyMinutes: 30 | 60 | 120;
  /** null means no limit. */
  dailyTaskLimit: 3 | 5 | null;
}

export type LifeArea = ProfileAnswers['lifeArea'];

export interface SortProfile {
  answers: ProfileAnswers;
  updatedAt: Timestamp;
}

export const DEFAULT_ANSWERS: ProfileAnswers = {
  lifeArea: 'both',
  stepSize: 'normal',
  dailyMinutes: 60,
  dailyTaskLimit: null,
};

export const PREFERRED_TYPE_IDS: Record<LifeArea, string[]> = {
  work: [DEFAULT_TYPE_IDS.Work, DEFAULT_TYPE_IDS.Contact],
  home: [DEFAULT_TYPE_IDS.Chores, DEFAULT_TYPE_IDS.Errands],
  both: [],
};
