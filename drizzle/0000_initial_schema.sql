CREATE TABLE `bookmarks` (
	`id` text PRIMARY KEY NOT NULL,
	`task_id` text NOT NULL,
	`done_so_far` text NOT NULL,
	`next_step` text NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `bookmarks_task_id_unique` ON `bookmarks` (`task_id`);--> statement-breakpoint
CREATE TABLE `capture_draft` (
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `card_sessions` (
	`date` text PRIMARY KEY NOT NULL,
	`skipped_task_ids` text NOT NULL,
	`skip_counts` text NOT NULL,
	`last_skipped_task_id` text,
	`ended_early` integer NOT NULL,
	`is_stop_suggestion_dismissed` integer NOT NULL,
	`is_excess_offer_dismissed` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `charms` (
	`id` text PRIMARY KEY NOT NULL,
	`task_id` text NOT NULL,
	`earned_at` integer NOT NULL,
	`earned_on` text NOT NULL,
	`shape` integer NOT NULL,
	`color` integer NOT NULL,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `charms_task_id_unique` ON `charms` (`task_id`);--> statement-breakpoint
CREATE INDEX `charms_earned` ON `charms` (`earned_on`,`earned_at`);--> statement-breakpoint
CREATE TABLE `companion_round` (
	`task_id` text PRIMARY KEY NOT NULL,
	`ends_at` integer NOT NULL,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `recurrings` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`type_id` text NOT NULL,
	`weekdays` text NOT NULL,
	`active` integer NOT NULL,
	`last_generated_on` text,
	FOREIGN KEY (`type_id`) REFERENCES `task_types`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`body` text NOT NULL,
	`is_edited` integer NOT NULL,
	`color` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reports_date_unique` ON `reports` (`date`);--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`search_title` text NOT NULL,
	`bucket` text NOT NULL,
	`type_id` text NOT NULL,
	`status` text NOT NULL,
	`deadline` text,
	`remaining_minutes` integer,
	`created_at` integer NOT NULL,
	`bucketed_at` integer NOT NULL,
	`done_at` integer,
	`done_on` text,
	`recurring_id` text,
	`sort_source` text NOT NULL,
	`deadline_notice_dismissed_on` text,
	FOREIGN KEY (`type_id`) REFERENCES `task_types`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`recurring_id`) REFERENCES `recurrings`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `tasks_status_created` ON `tasks` (`status`,`created_at`);--> statement-breakpoint
CREATE INDEX `tasks_status_done` ON `tasks` (`status`,`done_on`,`done_at`);--> statement-breakpoint
CREATE INDEX `tasks_status_deadline` ON `tasks` (`status`,`deadline`);--> statement-breakpoint
CREATE UNIQUE INDEX `tasks_one_open_per_recurring` ON `tasks` (`recurring_id`) WHERE status = 'open';--> statement-breakpoint
CREATE TABLE `task_types` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`is_default` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `type_corrections` (
	`normalized_title` text PRIMARY KEY NOT NULL,
	`type_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`type_id`) REFERENCES `task_types`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `weekly_letters` (
	`id` text PRIMARY KEY NOT NULL,
	`week_start` text NOT NULL,
	`body` text NOT NULL,
	`created_at` integer NOT NULL,
	`unlocked_at` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `weekly_letters_week_start_unique` ON `weekly_letters` (`week_start`);