CREATE TABLE `grammar_leases` (
	`line_id` varchar(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`language` enum('en','es') NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `grammar_leases_line_id_language_pk` PRIMARY KEY(`line_id`,`language`)
);
