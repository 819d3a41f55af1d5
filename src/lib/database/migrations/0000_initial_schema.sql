CREATE TABLE `claims` (
	`id` text PRIMARY KEY NOT NULL,
	`event_id` text,
	`date` text NOT NULL,
	`category` text NOT NULL,
	`description` text NOT NULL,
	`amount_pence` integer NOT NULL,
	`status` text NOT NULL,
	`submitted_at` text,
	`paid_at` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "date_format" CHECK("claims"."date" is date("claims"."date")),
	CONSTRAINT "category_value" CHECK("claims"."category" in ('subsistence', 'accommodation', 'travel', 'other')),
	CONSTRAINT "description_length" CHECK(length("claims"."description") between 0 and 120),
	CONSTRAINT "amount_pence_range" CHECK(typeof("claims"."amount_pence") in ('integer', 'null') and "claims"."amount_pence" between 1 and 10000000),
	CONSTRAINT "status_value" CHECK("claims"."status" in ('draft', 'submitted', 'paid'))
);
--> statement-breakpoint
CREATE INDEX `claims_by_date` ON `claims` (`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `claims_by_status` ON `claims` (`status`,`date`,`created_at`,`id`,`amount_pence`);--> statement-breakpoint
CREATE INDEX `claims_by_event` ON `claims` (`event_id`,`category`,`date`,`amount_pence`);--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`country_code` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`daily_rate_pence` integer NOT NULL,
	`rate_label` text NOT NULL,
	`claim_limit_pence` integer,
	`excluded_dates` text NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "name_length" CHECK(length("events"."name") between 1 and 60),
	CONSTRAINT "country_code_length" CHECK(length("events"."country_code") between 2 and 2),
	CONSTRAINT "start_date_format" CHECK("events"."start_date" is date("events"."start_date")),
	CONSTRAINT "end_date_format" CHECK("events"."end_date" is date("events"."end_date")),
	CONSTRAINT "day_count_range" CHECK(julianday("events"."end_date") - julianday("events"."start_date") + 1 between 1 and 1095),
	CONSTRAINT "daily_rate_pence_range" CHECK(typeof("events"."daily_rate_pence") in ('integer', 'null') and "events"."daily_rate_pence" between 1 and 10000000),
	CONSTRAINT "rate_label_value" CHECK("events"."rate_label" in ('jsp752', 'estimate', 'imported', 'manual')),
	CONSTRAINT "claim_limit_pence_range" CHECK(typeof("events"."claim_limit_pence") in ('integer', 'null') and "events"."claim_limit_pence" between 1 and 10000000)
);
--> statement-breakpoint
CREATE INDEX `events_by_end_date` ON `events` (`end_date`,`start_date`,`id`);--> statement-breakpoint
CREATE TABLE `journeys` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`from_location` text NOT NULL,
	`start_postcode` text,
	`to_location` text NOT NULL,
	`end_postcode` text,
	`purpose` text NOT NULL,
	`distance_tenths_of_mile` integer NOT NULL,
	`vehicle_id` text NOT NULL,
	`mma_pence_per_100_miles` integer NOT NULL,
	`event_id` text,
	`status` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE restrict,
	FOREIGN KEY (`event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "date_format" CHECK("journeys"."date" is date("journeys"."date")),
	CONSTRAINT "from_location_length" CHECK(length("journeys"."from_location") between 1 and 80),
	CONSTRAINT "to_location_length" CHECK(length("journeys"."to_location") between 1 and 80),
	CONSTRAINT "purpose_length" CHECK(length("journeys"."purpose") between 1 and 120),
	CONSTRAINT "distance_tenths_of_mile_range" CHECK(typeof("journeys"."distance_tenths_of_mile") in ('integer', 'null') and "journeys"."distance_tenths_of_mile" between 1 and 200000),
	CONSTRAINT "mma_pence_per_100_miles_range" CHECK(typeof("journeys"."mma_pence_per_100_miles") in ('integer', 'null') and "journeys"."mma_pence_per_100_miles" between 0 and 50000),
	CONSTRAINT "status_value" CHECK("journeys"."status" in ('draft', 'submitted', 'paid'))
);
--> statement-breakpoint
CREATE INDEX `journeys_by_date` ON `journeys` (`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `journeys_by_vehicle` ON `journeys` (`vehicle_id`);--> statement-breakpoint
CREATE INDEX `journeys_by_event` ON `journeys` (`event_id`);--> statement-breakpoint
CREATE TABLE `tax_year_payments` (
	`tax_year` text PRIMARY KEY NOT NULL,
	`other_payments_pence` integer NOT NULL,
	CONSTRAINT "other_payments_pence_range" CHECK(typeof("tax_year_payments"."other_payments_pence") in ('integer', 'null') and "tax_year_payments"."other_payments_pence" between 0 and 10000000)
);
--> statement-breakpoint
CREATE TABLE `allowance_rates` (
	`country_code` text NOT NULL,
	`effective_from` text NOT NULL,
	`country_name` text NOT NULL,
	`daily_rate_pence` integer NOT NULL,
	`rate_label` text NOT NULL,
	`reference_city` text,
	PRIMARY KEY(`country_code`, `effective_from`),
	CONSTRAINT "country_code_length" CHECK(length("allowance_rates"."country_code") between 2 and 2),
	CONSTRAINT "effective_from_format" CHECK("allowance_rates"."effective_from" is date("allowance_rates"."effective_from")),
	CONSTRAINT "daily_rate_pence_range" CHECK(typeof("allowance_rates"."daily_rate_pence") in ('integer', 'null') and "allowance_rates"."daily_rate_pence" between 1 and 10000000),
	CONSTRAINT "rate_label_value" CHECK("allowance_rates"."rate_label" in ('jsp752', 'estimate', 'imported'))
);
--> statement-breakpoint
CREATE TABLE `custom_rates` (
	`country_code` text PRIMARY KEY NOT NULL,
	`daily_rate_pence` integer NOT NULL,
	`updated_at` text NOT NULL,
	CONSTRAINT "country_code_length" CHECK(length("custom_rates"."country_code") between 2 and 2),
	CONSTRAINT "daily_rate_pence_range" CHECK(typeof("custom_rates"."daily_rate_pence") in ('integer', 'null') and "custom_rates"."daily_rate_pence" between 1 and 10000000)
);
--> statement-breakpoint
CREATE TABLE `rate_table_info` (
	`id` integer PRIMARY KEY NOT NULL,
	`version` text NOT NULL,
	`is_built_in` integer NOT NULL,
	CONSTRAINT "id_range" CHECK(typeof("rate_table_info"."id") in ('integer', 'null') and "rate_table_info"."id" between 1 and 1)
);
--> statement-breakpoint
CREATE TABLE `reader_settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`ai_enabled` integer NOT NULL,
	`ai_consent_at` text,
	`endpoint` text NOT NULL,
	`model` text NOT NULL,
	CONSTRAINT "id_range" CHECK(typeof("reader_settings"."id") in ('integer', 'null') and "reader_settings"."id" between 1 and 1)
);
--> statement-breakpoint
CREATE TABLE `receipts` (
	`id` text PRIMARY KEY NOT NULL,
	`claim_id` text NOT NULL,
	`file_name` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`ai_state` text NOT NULL,
	`ai_total_hundredths` integer,
	`ai_currency` text,
	`ai_failure_reason` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`claim_id`) REFERENCES `claims`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "ai_state_value" CHECK("receipts"."ai_state" in ('none', 'pending', 'done', 'failed'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `receipts_file_name_unique` ON `receipts` (`file_name`);--> statement-breakpoint
CREATE INDEX `receipts_by_claim` ON `receipts` (`claim_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `receipts_by_ai_state` ON `receipts` (`ai_state`);--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`kind` text NOT NULL,
	`registration` text,
	`fuel_type` text,
	`created_at` text NOT NULL,
	CONSTRAINT "label_length" CHECK(length("vehicles"."label") between 1 and 60),
	CONSTRAINT "kind_value" CHECK("vehicles"."kind" in ('carOrVan', 'motorcycle', 'bicycle')),
	CONSTRAINT "registration_length" CHECK(length("vehicles"."registration") between 1 and 15),
	CONSTRAINT "fuel_type_value" CHECK("vehicles"."fuel_type" in ('petrol', 'diesel', 'hybrid', 'electric', 'other'))
);
