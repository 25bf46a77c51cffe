import { parseWordList } from './parseWordList';

/** Names of the list itself. They are labels with or without a colon. */
export const LIST_LABELS = parseWordList(`
  action items, brain dump, checklist, list, my list, my tasks, my to do list, my todo list,
  my todos, next steps, reminders, stuff to do, task list, tasks, things i need to do, things to do,
  to do, to do list, to dos, todo, todo list, todos
`);

/** Topics that can also be tasks. They are labels only alone on a line, with a colon or in bold. */
export const TOPIC_LABELS = parseWordList(`
  admin, afternoon, agenda, calls, chores, contact, errands, evening, family, garden, goals,
  groceries, grocery list, health, home, house, household, important, jobs, kids, misc, money,
  morning, notes, office, other, personal, plan, priorities, school, shopping, shopping list,
  this month, this week, to buy, urgent, work
`);

/** These set a task aside as a label, and mean nothing inside a title. */
export const LATER_LABELS = parseWordList(
  `backlog, future, long term, on hold, set aside`,
);
