CREATE TABLE "glyphs" (
	"character" text PRIMARY KEY NOT NULL,
	"japanese_strokes" json,
	"chinese_strokes" json
);
--> statement-breakpoint
CREATE TABLE "languages" (
	"tag" text PRIMARY KEY NOT NULL,
	"grammar" json NOT NULL,
	"words" json NOT NULL,
	"keywords" json NOT NULL,
	"care_patterns" json NOT NULL,
	"rejection_patterns" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "terms" ADD COLUMN "category" text;--> statement-breakpoint
ALTER TABLE "terms" ADD COLUMN "is_common" boolean;--> statement-breakpoint
ALTER TABLE "terms" ADD COLUMN "is_literal" boolean;