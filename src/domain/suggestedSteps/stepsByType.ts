import type { DefaultTypeName } from '../taskTypes/taskType';

/** The step for a title whose verb has none. User-made types take the step of Other. */
export const STEPS_BY_TYPE: Record<DefaultTypeName, string> = {
  Chores: 'Go to the spot and set out one thing you need.',
  Work: 'Open what you need and jot down the first thing to do.',
  Contact: 'Jot down the one thing you want to say.',
  Errands: 'Note where this gets done and what you need for it.',
  Other: 'Write down the very first thing you would do.',
};
