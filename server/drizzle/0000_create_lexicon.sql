CREATE TABLE "seed_state" (
	"fingerprint" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "spelling_keys" (
	"key" text PRIMARY KEY NOT NULL,
	"candidates" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subjects" (
	"name" text PRIMARY KEY NOT NULL,
	"drawings" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "terms" (
	"term" text PRIMARY KEY NOT NULL,
	"match_type" text,
	"targets" json,
	"is_splittable" boolean NOT NULL
);
