import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import type { Weekday } from '../domain/dates/localDate';
import type { ReportColor } from '../domain/reports/report';
import type { Bucket, SortSource, TaskStatus } from '../domain/tasks/task';

// No column has a boolean default: SQLite 3.9 stores `DEFAULT false` as text.

export const taskTypeTable = sqliteTable('task_types', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  isDefault: integer('is_default', { mode: 'boolean' }).notNull(),
});

export const recurringTable = sqliteTable('recurrings', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  typeId: text('type_id')
    .notNull()
    .references(() => taskTypeTable.id),
  weekdays: text('weekdays', { mode: 'json' }).$type<Weekday[]>().notNull(),
  active: integer('active', { mode: 'boolean' }).notNull(),
  lastGeneratedOn: text('last_generated_on'),
});

export const taskTable = sqliteTable(
  'tasks',
  {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    // `title` after normalizeForSearch. SQLite folds the case of ASCII letters only.
    searchTitle: text('search_title').notNull(),
    bucket: text('bucket').$type<Bucket>().notNull(),
    typeId: text('type_id')
      .notNull()
      .references(() => taskTypeTable.id),
    status: text('status').$type<TaskStatus>().notNull(),
    deadline: text('deadline'),
    remainingMinutes: integer('remaining_minutes'),
    createdAt: integer('created_at').notNull(),
    bucketedAt: integer('bucketed_at').notNull(),
    doneAt: integer('done_at'),
    doneOn: text('done_on'),
    recurringId: text('recurring_id').references(() => recurringTable.id, {
      onDelete: 'set null',
    }),
    sortSource: text('sort_source').$type<SortSource>().notNull(),
    deadlineNoticeShownOn: text('deadline_notice_shown_on'),
    deadlineNoticeDismissedOn: text('deadline_notice_dismissed_on'),
  },
  table => [
    index('tasks_status_created').on(table.status, table.createdAt),
    index('tasks_status_done').on(table.status, table.doneOn, table.doneAt),
    index('tasks_status_deadline').on(table.status, table.deadline),
    uniqueIndex('tasks_one_open_per_recurring')
      .on(table.recurringId)
      .where(sql`status = 'open'`),
  ],
);

export const charmTable = sqliteTable(
  'charms',
  {
    id: text('id').primaryKey(),
    taskId: text('task_id')
      .notNull()
      .unique()
      .references(() => taskTable.id),
    earnedAt: integer('earned_at').notNull(),
    earnedOn: text('earned_on').notNull(),
    shape: integer('shape').notNull(),
    color: integer('color').notNull(),
  },
  table => [index('charms_earned').on(table.earnedOn, table.earnedAt)],
);

export const bookmarkTable = sqliteTable('bookmarks', {
  id: text('id').primaryKey(),
  taskId: text('task_id')
    .notNull()
    .unique()
    .references(() => taskTable.id, { onDelete: 'cascade' }),
  doneSoFar: text('done_so_far').notNull(),
  nextStep: text('next_step').notNull(),
  updatedAt: integer('updated_at').notNull(),
});

export const cardSessionTable = sqliteTable('card_sessions', {
  date: text('date').primaryKey(),
  skippedTaskIds: text('skipped_task_ids', { mode: 'json' })
    .$type<string[]>()
    .notNull(),
  skipCounts: text('skip_counts', { mode: 'json' })
    .$type<Record<string, number>>()
    .notNull(),
  lastSkippedTaskId: text('last_skipped_task_id'),
  endedEarly: integer('ended_early', { mode: 'boolean' }).notNull(),
  isStopSuggestionDismissed: integer('is_stop_suggestion_dismissed', {
    mode: 'boolean',
  }).notNull(),
  isExcessOfferDismissed: integer('is_excess_offer_dismissed', {
    mode: 'boolean',
  }).notNull(),
});

export const reportTable = sqliteTable('reports', {
  id: text('id').primaryKey(),
  date: text('date').notNull().unique(),
  body: text('body').notNull(),

  isEdited: integer('is_edited', { mode: 'boolean' }).notNull(),
  color: text('color').$type<ReportColor>().notNull(),
  updatedAt: integer('updated_at').notNull(),
});

export const weeklyLetterTable = sqliteTable('weekly_letters', {
  id: text('id').primaryKey(),
  weekStart: text('week_start').notNull().unique(),
  body: text('body').notNull(),
  createdAt: integer('created_at').notNull(),
  unlockedAt: integer('unlocked_at'),
});

export const typeCorrectionTable = sqliteTable('type_corrections', {
  normalizedTitle: text('normalized_title').primaryKey(),
  typeId: text('type_id')
    .notNull()
    .references(() => taskTypeTable.id, { onDelete: 'cascade' }),
  updatedAt: integer('updated_at').notNull(),
});

/** Holds at most one row. */
export const captureDraftTable = sqliteTable('capture_draft', {
  text: text('text').notNull(),
});

/** Holds at most one row. */
export const companionRoundTable = sqliteTable('companion_round', {
  taskId: text('task_id')
    .primaryKey()
    .references(() => taskTable.id, { onDelete: 'cascade' }),
  endsAt: integer('ends_at').notNull(),
});
