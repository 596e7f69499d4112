CREATE TABLE `data_imports` (
	`name` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`content_hash` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	CONSTRAINT `data_imports_name` PRIMARY KEY(`name`)
);
--> statement-breakpoint
CREATE TABLE `example_words` (
	`word_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`example_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`sort_order` int NOT NULL,
	CONSTRAINT `example_words_example_id_word_id_pk` PRIMARY KEY(`example_id`,`word_id`)
);
--> statement-breakpoint
CREATE TABLE `examples` (
	`id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`hanzi` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`en` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin,
	`es` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin,
	`tokens` json NOT NULL,
	`source` enum('project','tatoeba','ai') NOT NULL,
	`credit` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin,
	`is_hidden` boolean NOT NULL DEFAULT false,
	CONSTRAINT `examples_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `words` (
	`id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`hanzi` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`traditional` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`pinyin` varchar(400) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`tones` json NOT NULL,
	`senses` json NOT NULL,
	`meanings_en` json NOT NULL,
	`meanings_es` json NOT NULL,
	`is_english_edited` boolean NOT NULL DEFAULT false,
	`is_spanish_edited` boolean NOT NULL DEFAULT false,
	`hsk_level` tinyint,
	`estimated_level` tinyint,
	`reading_rank` tinyint NOT NULL,
	`is_default_reading` boolean NOT NULL,
	`source` enum('cedict','editor') NOT NULL,
	CONSTRAINT `words_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `song_drafts` (
	`id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`revision` int NOT NULL,
	`last_edit_session_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin,
	`title` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`title_hanzi` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`artist` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`genre` enum('ballad','chart','drama'),
	`credit` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`lines` json NOT NULL,
	`search_text` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`song_key` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`audio_name` varchar(64) CHARACTER SET ascii COLLATE ascii_bin,
	`duration_ms` int,
	`artwork_name` varchar(64) CHARACTER SET ascii COLLATE ascii_bin,
	`ambient_color` varchar(7) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin,
	`conversion_source_name` varchar(64) CHARACTER SET ascii COLLATE ascii_bin,
	`conversion_lease_expires_at` datetime(3),
	`conversion_error_code` varchar(64) CHARACTER SET ascii COLLATE ascii_bin,
	`has_unpublished_changes` boolean NOT NULL,
	`is_edited` boolean NOT NULL,
	`import_directory_name` varchar(255) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin,
	`import_audio_hash` varchar(64) CHARACTER SET ascii COLLATE ascii_bin,
	`import_content_hash` varchar(64) CHARACTER SET ascii COLLATE ascii_bin,
	`updated_at` datetime(3) NOT NULL,
	CONSTRAINT `song_drafts_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `purchases` (
	`provider_ref` varchar(512) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`user_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin,
	`product_id` enum('remove_ads') NOT NULL,
	`status` enum('pending','completed','refunded') NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `purchases_provider_ref` PRIMARY KEY(`provider_ref`)
);
--> statement-breakpoint
CREATE TABLE `rate_limits` (
	`key` varchar(255) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`points` int NOT NULL DEFAULT 0,
	`expire` bigint unsigned,
	CONSTRAINT `rate_limits_key` PRIMARY KEY(`key`)
);
--> statement-breakpoint
CREATE TABLE `reports` (
	`sequence` bigint AUTO_INCREMENT NOT NULL,
	`id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`user_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`kind` enum('pinyin','translation','timing','grammar','tutor_answer') NOT NULL,
	`language` enum('en','es') NOT NULL,
	`song_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`line_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`line_hanzi` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`subject` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin,
	`note` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `reports_sequence` PRIMARY KEY(`sequence`),
	CONSTRAINT `reports_id_unique` UNIQUE(`id`)
);
--> statement-breakpoint
CREATE TABLE `catalogue_tracks` (
	`id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`title` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`artist` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`title_search_text` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`artist_search_text` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	CONSTRAINT `catalogue_tracks_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `request_votes` (
	`sequence` bigint AUTO_INCREMENT NOT NULL,
	`request_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`user_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`note` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `request_votes_sequence` PRIMARY KEY(`sequence`),
	CONSTRAINT `request_votes_voter` UNIQUE(`request_id`,`user_id`)
);
--> statement-breakpoint
CREATE TABLE `request_write_lock` (
	`id` tinyint NOT NULL,
	CONSTRAINT `request_write_lock_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `song_requests` (
	`id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`user_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`title` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`artist` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`title_search_text` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`artist_search_text` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`open_match_key` varchar(64) CHARACTER SET ascii COLLATE ascii_bin,
	`catalogue_track_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin,
	`status` enum('pending','accepted','rejected','published') NOT NULL,
	`reject_reason` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin,
	`song_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `song_requests_id` PRIMARY KEY(`id`),
	CONSTRAINT `song_requests_openMatchKey_unique` UNIQUE(`open_match_key`)
);
--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`email_hash` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`code_hash` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`failed_attempt_count` tinyint NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `sign_in_codes_email_hash` PRIMARY KEY(`email_hash`)
);
--> statement-breakpoint
CREATE TABLE `catalogue_state` (
	`id` tinyint NOT NULL,
	`version` bigint NOT NULL,
	CONSTRAINT `catalogue_state_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `lyric_lines` (
	`id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`song_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`index` int NOT NULL,
	`start_ms` int NOT NULL,
	`end_ms` int NOT NULL,
	`hanzi` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`translation_en` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`translation_es` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin,
	`tokens` json NOT NULL,
	CONSTRAINT `lyric_lines_song_id_index_pk` PRIMARY KEY(`song_id`,`index`),
	CONSTRAINT `lyric_lines_id_unique` UNIQUE(`id`)
);
--> statement-breakpoint
CREATE TABLE `song_words` (
	`word_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`song_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`line_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	CONSTRAINT `song_words_song_id_word_id_pk` PRIMARY KEY(`song_id`,`word_id`)
);
--> statement-breakpoint
CREATE TABLE `songs` (
	`id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`title` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`title_hanzi` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`artist` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`title_scripts` json NOT NULL,
	`artist_scripts` json NOT NULL,
	`genre` enum('ballad','chart','drama') NOT NULL,
	`audio_url` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`artwork_url` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`ambient_color` varchar(7) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`duration_ms` int NOT NULL,
	`hsk_min` tinyint,
	`hsk_max` tinyint,
	`credit` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin,
	`status` enum('draft','published') NOT NULL,
	`published_at` datetime(3) NOT NULL,
	`version` bigint NOT NULL,
	`heading_search_text` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`lyrics_search_text` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`word_levels` json NOT NULL,
	CONSTRAINT `songs_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `applied_mutations` (
	`user_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`mutation_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`applied_at` datetime(3) NOT NULL,
	CONSTRAINT `applied_mutations_user_id_mutation_id_pk` PRIMARY KEY(`user_id`,`mutation_id`)
);
--> statement-breakpoint
CREATE TABLE `lookups` (
	`user_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`word_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`song_session_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`looked_up_at` datetime(3) NOT NULL,
	CONSTRAINT `lookups_user_id_word_id_song_session_id_pk` PRIMARY KEY(`user_id`,`word_id`,`song_session_id`)
);
--> statement-breakpoint
CREATE TABLE `playlists` (
	`user_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`sequence` bigint NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`name` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`song_ids` json NOT NULL,
	`created_at` datetime(3) NOT NULL,
	`is_deleted` boolean NOT NULL,
	CONSTRAINT `playlists_user_id_id_pk` PRIMARY KEY(`user_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `sync_states` (
	`user_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`last_sequence` bigint NOT NULL,
	`saved_word_count` int NOT NULL,
	CONSTRAINT `sync_states_user_id_pk` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `user_settings` (
	`user_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`sequence` bigint NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`name` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`encoded_value` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	CONSTRAINT `user_settings_user_id_name_pk` PRIMARY KEY(`user_id`,`name`)
);
--> statement-breakpoint
CREATE TABLE `vocab_entries` (
	`user_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`sequence` bigint NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	`word_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`word` json NOT NULL,
	`source_song_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin,
	`source_line_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin,
	`source_song` json,
	`source_line` json,
	`origin` enum('manual','auto') NOT NULL,
	`lookup_count` int NOT NULL,
	`due_at` datetime(3) NOT NULL,
	`interval_days` double NOT NULL,
	`ease` double NOT NULL,
	`first_reviewed_at` datetime(3),
	`schedule_updated_at` datetime(3),
	`created_at` datetime(3) NOT NULL,
	`is_deleted` boolean NOT NULL,
	`last_deleted_at` datetime(3),
	CONSTRAINT `vocab_entries_user_id_word_id_pk` PRIMARY KEY(`user_id`,`word_id`)
);
--> statement-breakpoint
CREATE TABLE `grammar_breakdowns` (
	`line_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`language` enum('en','es') NOT NULL,
	`source_hash` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`breakdown` json NOT NULL,
	CONSTRAINT `grammar_breakdowns_line_id_language_pk` PRIMARY KEY(`line_id`,`language`)
);
--> statement-breakpoint
CREATE TABLE `tutor_exchanges` (
	`sequence` bigint AUTO_INCREMENT NOT NULL,
	`user_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`message_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`line_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`question` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`answer` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin,
	`quota_date` varchar(10) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `tutor_exchanges_sequence` PRIMARY KEY(`sequence`),
	CONSTRAINT `tutor_exchanges_message` UNIQUE(`user_id`,`message_id`)
);
--> statement-breakpoint
CREATE TABLE `tutor_quota_days` (
	`user_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`date` varchar(10) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`time_zone` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`resets_at` datetime(3) NOT NULL,
	CONSTRAINT `tutor_quota_days_user_id` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`user_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`last_used_at` datetime(3) NOT NULL,
	CONSTRAINT `sessions_token_hash` PRIMARY KEY(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`email` varchar(254) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`display_name` mediumtext CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin NOT NULL,
	`role` enum('learner','editor') NOT NULL DEFAULT 'learner',
	`ui_language` enum('en','es') NOT NULL DEFAULT 'en',
	`theme` enum('system','light','dark') NOT NULL DEFAULT 'system',
	`show_pinyin` boolean NOT NULL DEFAULT true,
	`ads_removed` boolean NOT NULL DEFAULT false,
	`sync_generation` int unsigned NOT NULL DEFAULT 0,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `users_id` PRIMARY KEY(`id`),
	CONSTRAINT `users_email_unique` UNIQUE(`email`)
);
--> statement-breakpoint
ALTER TABLE `purchases` ADD CONSTRAINT `purchases_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `reports` ADD CONSTRAINT `reports_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `reports` ADD CONSTRAINT `reports_song_id_songs_id_fk` FOREIGN KEY (`song_id`) REFERENCES `songs`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `request_votes` ADD CONSTRAINT `request_votes_request_id_song_requests_id_fk` FOREIGN KEY (`request_id`) REFERENCES `song_requests`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `request_votes` ADD CONSTRAINT `request_votes_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `song_requests` ADD CONSTRAINT `song_requests_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `lyric_lines` ADD CONSTRAINT `lyric_lines_song_id_songs_id_fk` FOREIGN KEY (`song_id`) REFERENCES `songs`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `applied_mutations` ADD CONSTRAINT `applied_mutations_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `lookups` ADD CONSTRAINT `lookups_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `playlists` ADD CONSTRAINT `playlists_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sync_states` ADD CONSTRAINT `sync_states_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `user_settings` ADD CONSTRAINT `user_settings_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `vocab_entries` ADD CONSTRAINT `vocab_entries_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `tutor_exchanges` ADD CONSTRAINT `tutor_exchanges_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `tutor_quota_days` ADD CONSTRAINT `tutor_quota_days_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `example_words_order` ON `example_words` (`word_id`,`sort_order`,`example_id`);--> statement-breakpoint
CREATE INDEX `words_hanzi` ON `words` (`hanzi`);--> statement-breakpoint
CREATE INDEX `words_source` ON `words` (`source`);--> statement-breakpoint
CREATE INDEX `song_drafts_updated` ON `song_drafts` (`updated_at`,`id`);--> statement-breakpoint
CREATE INDEX `song_drafts_song_key` ON `song_drafts` (`song_key`);--> statement-breakpoint
CREATE INDEX `song_drafts_import_audio` ON `song_drafts` (`import_audio_hash`);--> statement-breakpoint
CREATE INDEX `reports_user` ON `reports` (`user_id`);--> statement-breakpoint
CREATE INDEX `song_requests_song` ON `song_requests` (`song_id`);--> statement-breakpoint
CREATE INDEX `song_words_word` ON `song_words` (`word_id`,`song_id`,`line_id`);--> statement-breakpoint
CREATE INDEX `songs_status` ON `songs` (`status`,`version`);--> statement-breakpoint
CREATE INDEX `applied_mutations_age` ON `applied_mutations` (`user_id`,`applied_at`);--> statement-breakpoint
CREATE INDEX `playlists_feed` ON `playlists` (`user_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `vocab_entries_feed` ON `vocab_entries` (`user_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `vocab_entries_interval` ON `vocab_entries` (`user_id`,`interval_days`);--> statement-breakpoint
CREATE INDEX `tutor_exchanges_line` ON `tutor_exchanges` (`user_id`,`line_id`);--> statement-breakpoint
CREATE INDEX `tutor_exchanges_quota_date` ON `tutor_exchanges` (`user_id`,`quota_date`);