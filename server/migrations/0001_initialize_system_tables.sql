INSERT INTO "sync_epoch" DEFAULT VALUES;--> statement-breakpoint
-- Every request writes a counter, and losing the counters in a crash is harmless.
ALTER TABLE "rate_limits" SET UNLOGGED;
