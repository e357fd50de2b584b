CREATE TABLE `analyses` (
	`id` text PRIMARY KEY NOT NULL,
	`question` text NOT NULL,
	`category` text NOT NULL,
	`range_days` integer NOT NULL,
	`hours_option` text NOT NULL,
	`hours` text NOT NULL,
	`city` text NOT NULL,
	`result` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `analyses_created_at_index` ON `analyses` (`created_at`);--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`category` text NOT NULL,
	`start` integer NOT NULL,
	`duration_minutes` integer NOT NULL,
	`reminder_lead_minutes` integer,
	`city` text NOT NULL,
	`rating` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `events_start_index` ON `events` (`start`);--> statement-breakpoint
CREATE INDEX `events_reminder_index` ON `events` ("start" - "reminder_lead_minutes" * 60000);--> statement-breakpoint
CREATE TABLE `journal_drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`entry_id` text,
	`past_event` text,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `journal_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`tagged_instant` integer NOT NULL,
	`time_zone` text NOT NULL,
	`mahadasha_lord` text NOT NULL,
	`antardasha_lord` text NOT NULL,
	`hora_lord` text,
	`is_past_event` integer NOT NULL,
	`event_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`text` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `journal_entries_instant_index` ON `journal_entries` (`tagged_instant`,`created_at`);--> statement-breakpoint
CREATE INDEX `journal_entries_mahadasha_index` ON `journal_entries` (`mahadasha_lord`,`tagged_instant`,`created_at`);--> statement-breakpoint
CREATE INDEX `journal_entries_event_index` ON `journal_entries` (`event_id`);--> statement-breakpoint
CREATE TABLE `profile` (
	`singleton_key` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`name` text,
	`birth` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`singleton_key` integer PRIMARY KEY NOT NULL,
	`manual_city` text,
	`device_city` text,
	`uses_device_location` integer NOT NULL,
	`uses_24_hour_clock` integer,
	`active_hours` text NOT NULL,
	`chart_style` text NOT NULL,
	`alerts` text NOT NULL,
	`has_completed_onboarding` integer NOT NULL,
	`updated_at` integer NOT NULL
);
