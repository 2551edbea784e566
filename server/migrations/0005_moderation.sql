-- Up Migration

CREATE TYPE report_target_type AS ENUM ('job', 'user', 'message', 'rating');
CREATE TYPE report_reason AS ENUM ('not_paid', 'scam', 'unsafe', 'harassment', 'other');
CREATE TYPE moderation_action_kind AS ENUM (
  'resolve_report', 'remove_job', 'remove_profile', 'remove_message', 'remove_rating', 'suspend_user',
  'restore_user'
);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users,
  author_id uuid NOT NULL REFERENCES users CHECK (author_id <> reporter_id),
  target_type report_target_type NOT NULL,
  target_id uuid NOT NULL,
  reason report_reason NOT NULL,
  details text NOT NULL CHECK (char_length(details) <= 1000),
  -- Copies taken when the report was made, which outlive an edit or a deletion of the target.
  content text NOT NULL,
  photo_jpeg bytea,
  created_at timestamptz(3) NOT NULL,
  resolved_at timestamptz(3)
);
-- A retried request finds its report. md5 keeps details within the size limit of an index entry.
CREATE UNIQUE INDEX reports_open_index ON reports (reporter_id, target_id, reason, md5(details))
  WHERE resolved_at IS NULL;
CREATE INDEX reports_author_index ON reports (author_id);

CREATE TABLE moderation_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind moderation_action_kind NOT NULL,
  target_id uuid NOT NULL,
  operator text NOT NULL,
  note text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
