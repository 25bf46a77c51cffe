import { parseWordList } from './parseWordList';

/** Verbs before "a reminder". */
export const CREATE_VERBS = parseWordList(`
  add, adding, arrange, can i get, can i have, can i set, could i get, could i have, create,
  creating, enter, establish, generate, get me, give me, have, i need, i want, i would like,
  i'd like, i'll need, insert, issue, keep, leave me, make, make me, making, need, open, place,
  program, put, put in, put up, save, schedule, send me, set, set me, set me up, set up, setting,
  setting up, setup, start
`);

export const REMINDER_MODIFIERS = parseWordList(`
  a, an, another, calendar, my, new, one, quick, the, this
`);

/** "remainder" is how speech recognition often hears "reminder". */
export const REMINDER_NOUNS = parseWordList(`
  alarm reminder, event reminder, remainder, reminder, reminder alarm, reminder alert,
  reminder notification, reminders
`);

/** These can also be the object of a real task: "set the alarm". */
export const ENTRY_NOUNS = parseWordList(`
  alarm, alert, entry, event, item, memo, notification, task, to do, todo
`);

/** Verbs before "... to my list". */
export const ADD_VERBS = parseWordList(`
  add, add in, add on, adding, append, block, block off, block out, can, could, create, ensure,
  enter, i need, i want, i would like, i'd like, include, including, input, insert, jot, jot down,
  list, log, make a note of, make sure, make sure that, mark, mark down, mention, note, note down,
  pencil in, place, placing, pop, put, put down, put in, putting, record, save, schedule, set,
  set up, slot, stick, tack, throw, toss, write, write down, writing
`);

/** Verbs that enter an event without naming a calendar: "add yoga class on Sunday". */
export const ADD_EVENT_VERBS = parseWordList(`
  add, add event, add new event, create, create event, enter, mark, mark down, new event, note,
  pencil in, put, put down, put in, set
`);

/** Verbs before "my list with ...". */
export const UPDATE_VERBS = parseWordList(`
  amend, edit, i need, i want, make sure, make sure that, mark, open, set, update
`);

/** Words between a task and its destination: "mopping needs to be on my list". */
export const PASSIVE_LINKS = parseWordList(`
  added, are, are added, as a chore, as a reminder, as a task, as an event, as an item, be added,
  be included, be put, belongs, get added, gets added, gets put, goes, has to be, has to go,
  included, is, is added, is included, is put, must be, must go, need adding, need to be,
  need to be added, need to be put, need to go, needs adding, needs to be, needs to be added,
  needs to be put, needs to go, placed, put, should be, should be added, should be put, should go,
  to be, to be added, to be placed, to be put, to go
`);

export const DESTINATION_PREPOSITIONS = parseWordList(`
  at the top of, down on, in, into, on, onto, to, to the bottom of, to the end of, to the top of
`);

/** Names of the user's own list, whatever comes before them: "my spring to do list". */
export const TASK_LIST_NOUNS = parseWordList(`
  calendar, calendar app, calendar events, chore list, chores, chores list, cleaning list,
  errand list, errands, errands list, housework list, job list, jobs list, reminder list, reminders,
  reminders list, task list, tasks, tasks list, things to do, things to do list, to do, to do list,
  to do's, to dos, to list, to-do-list, todo, todo list, todolist, todos
`);

/** These name another list after a modifier: "the guest list". */
export const GENERIC_LIST_NOUNS = parseWordList(`
  checklist, current list, daily list, diary, grocery list, list, planner, reminder, shopping list
`);

/** These are the user's own list only after "my": "the agenda" belongs to a meeting. */
export const OWN_LIST_NAMES = parseWordList(`
  my agenda, my events, my itinerary, my plans, my schedule
`);

/** Words after "list of". */
export const LIST_CONTENT_WORDS = parseWordList(`
  chores, current, daily, errands, events, household, housework, i have to do, i must do,
  i need to do, i need to get done, items, jobs, my, pending, reminders, stuff, tasks,
  that i have to do, that i need to do, that need doing, that need to be done, things,
  to accomplish, to be done, to buy, to complete, to do, to do's, to dos, to finish, to get done,
  to remember, todo, todos, upcoming
`);

/** These stay in the title, and make "for Friday" the day of the task. */
export const SCHEDULING_VERBS = parseWordList(`
  arrange a meeting, book a meeting, schedule, set up a call, set up a meeting,
  set up an appointment, set up an event, set up meeting
`);

/** These stand for the task in "add it to my list". */
export const TASK_REFERENCES = parseWordList(`
  a note, a task, an entry, an event, an item, event, it, item, task, that, the following, them,
  these, this, this event, this task
`);

/** Words after "an alarm" that introduce the task. */
export const ENTRY_CONNECTORS = parseWordList(`
  :, reminding me, saying, so i, telling me, that
`);

/** Words after "update my list" that introduce the task. */
export const UPDATE_CONNECTORS = parseWordList(`
  and add, by adding, has, includes, to include, with
`);

/** These name an event only with a person, a place or a time. */
export const OUTING_NOUNS = parseWordList(`
  brunch, coffee, date, dinner, drinks, flight, game, lunch, match, night, trip
`);

export const VERBLESS_REQUESTS = parseWordList(`
  a reminder, calendar event, for my to do list, new event, new reminder, new task, reminder,
  to do list
`);
