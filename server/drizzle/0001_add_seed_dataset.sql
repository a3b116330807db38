ALTER TABLE "seed_state" ADD COLUMN "dataset" text DEFAULT 'lexicon' NOT NULL;--> statement-breakpoint
ALTER TABLE "seed_state" ADD CONSTRAINT "seed_state_dataset_unique" UNIQUE("dataset");