-- Up Migration

CREATE TYPE quick_reply_key AS ENUM (
  'on_my_way', 'arrived', 'running_late', 'thank_you', 'are_you_available', 'see_you_there',
  'where_are_you', 'message_on_arrival', 'available', 'what_to_bring', 'own_tools',
  'do_you_have_experience', 'do_you_have_tools', 'tools_provided', 'yes', 'no'
);
CREATE TYPE notification_kind AS ENUM (
  'application_received', 'application_withdrawn', 'application_hired', 'application_declined',
  'hire_undone', 'hire_withdrawn', 'hire_confirmed', 'job_cancelled', 'job_changed', 'job_expired',
  'rating_requested', 'invitation_received', 'confirmation_requested', 'job_alert'
);

CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  job_id uuid NOT NULL,
  worker_id uuid NOT NULL,
  employer_id uuid NOT NULL REFERENCES users CHECK (employer_id <> worker_id),
  last_sequence_number integer NOT NULL DEFAULT 0,
  -- The creation time until the first message.
  last_message_at timestamptz(3) NOT NULL,
  UNIQUE (job_id, worker_id),
  FOREIGN KEY (job_id, worker_id) REFERENCES applications (job_id, worker_id)
);
CREATE INDEX conversations_worker_index ON conversations (worker_id, last_message_at, id);
CREATE INDEX conversations_employer_index ON conversations (employer_id, last_message_at, id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations,
  sequence_number integer NOT NULL CHECK (sequence_number > 0),
  sender_id uuid NOT NULL REFERENCES users,
  recipient_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 1000),
  quick_reply_key quick_reply_key,
  is_removed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  UNIQUE (conversation_id, sequence_number),
  UNIQUE (sender_id, client_id)
);
CREATE INDEX messages_unread_index ON messages (recipient_id, conversation_id, sequence_number)
  WHERE read_at IS NULL;

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  kind notification_kind NOT NULL,
  job_id uuid NOT NULL REFERENCES jobs,
  actor_id uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3)
);
CREATE INDEX notifications_user_index ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread_index ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_job_index ON notifications (job_id, user_id);
CREATE INDEX notifications_age_index ON notifications (created_at);
