-- Drizzle cannot express an exclusion constraint. tstzrange is half-open, so adjacent events do not overlap.
ALTER TABLE "events" ADD CONSTRAINT "events_no_overlap"
  EXCLUDE USING gist ("business_id" WITH =, tstzrange("start_at", "end_at") WITH &&)
  WHERE ("type" <> 'other' AND "status" NOT IN ('cancelled', 'expired'));
