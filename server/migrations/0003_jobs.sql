-- Up Migration

CREATE TYPE job_status AS ENUM ('open', 'filled', 'done', 'cancelled');
CREATE TYPE cancel_reason AS ENUM ('employer', 'expired', 'account_deleted', 'removed');
CREATE TYPE pay_type AS ENUM ('hourly', 'fixed');
CREATE TYPE application_status AS ENUM ('applied', 'hired', 'declined', 'withdrawn');

CREATE TABLE jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  employer_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  category category NOT NULL,
  title text NOT NULL CHECK (char_length(title) BETWEEN 5 AND 80),
  description text NOT NULL CHECK (char_length(description) <= 1000),
  is_template_title boolean NOT NULL DEFAULT false,
  is_template_description boolean NOT NULL DEFAULT false,
  date date NOT NULL,
  start_time text NOT NULL CHECK (start_time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
  time_zone text NOT NULL,
  -- The instants of start_time on date, and of the midnight that ends date, in time_zone.
  starts_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  -- 18:00 on the day before date. NULL once the reminder has been sent, or if it was never due.
  reminder_at timestamptz(3),
  duration_hours float8 NOT NULL CHECK (duration_hours BETWEEN 1 AND 12),
  pay_cents integer NOT NULL CHECK (pay_cents BETWEEN 1 AND 10000000),
  pay_type pay_type NOT NULL,
  currency text NOT NULL,
  workers_needed integer NOT NULL CHECK (workers_needed BETWEEN 1 AND 10),
  hired_count integer NOT NULL DEFAULT 0,
  place_id text NOT NULL REFERENCES places,
  place_label text NOT NULL,
  address text CHECK (char_length(address) BETWEEN 1 AND 200),
  -- NULL unless the employer set an exact point.
  lat float8 CHECK (lat BETWEEN -90 AND 90),
  lng float8 CHECK (lng BETWEEN -180 AND 180),
  arrival_notes text CHECK (char_length(arrival_notes) <= 300),
  approx_lat float8 NOT NULL,
  approx_lng float8 NOT NULL,
  status job_status NOT NULL DEFAULT 'open',
  cancel_reason cancel_reason,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (employer_id, client_id),
  UNIQUE (id, employer_id),
  CONSTRAINT hired_count_in_range CHECK (hired_count BETWEEN 0 AND workers_needed),
  CONSTRAINT open_job_has_free_slot CHECK (status <> 'open' OR hired_count < workers_needed),
  CONSTRAINT filled_or_done_job_has_hire CHECK (status NOT IN ('filled', 'done') OR hired_count > 0),
  CONSTRAINT cancelled_job_has_reason CHECK ((status = 'cancelled') = (cancel_reason IS NOT NULL)),
  CONSTRAINT exact_point_is_complete CHECK ((lat IS NULL) = (lng IS NULL)),
  CONSTRAINT approximate_point_is_rounded CHECK (
    approx_lat = round(approx_lat::numeric, 2) AND approx_lng = round(approx_lng::numeric, 2)
  )
);
CREATE INDEX jobs_search_index ON jobs (date, approx_lat, approx_lng)
  INCLUDE (id, employer_id, category, expires_at)
  WHERE status = 'open';
-- Every open job has a free slot. That condition only keeps the job list, which omits it, off this
-- index: PostgreSQL takes latitude and longitude as independent and underestimates a city's jobs.
CREATE INDEX jobs_pin_index ON jobs (approx_lat, approx_lng)
  INCLUDE (date, employer_id, category, expires_at, pay_cents, pay_type, currency)
  WHERE status = 'open' AND hired_count < workers_needed;
CREATE INDEX jobs_employer_index ON jobs (employer_id, status, starts_at, id);
CREATE INDEX jobs_posted_index ON jobs (employer_id, created_at, id);
CREATE INDEX jobs_expiry_index ON jobs (status, expires_at) WHERE status IN ('open', 'filled');
CREATE INDEX jobs_reminder_index ON jobs (reminder_at) WHERE reminder_at IS NOT NULL;

-- The job search excludes suspended employers.
CREATE INDEX users_suspended_index ON users (id) WHERE suspended_at IS NOT NULL;

CREATE TABLE applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  job_id uuid NOT NULL,
  employer_id uuid NOT NULL,
  worker_id uuid NOT NULL REFERENCES users,
  note text CHECK (char_length(note) <= 200),
  status application_status NOT NULL DEFAULT 'applied',
  is_seen_by_employer boolean NOT NULL DEFAULT false,
  hired_at timestamptz(3),
  confirmed_at timestamptz(3),
  -- Set when the job is done, or when the employer ends a hire that is in progress.
  rating_deadline timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (job_id, worker_id),
  FOREIGN KEY (job_id, employer_id) REFERENCES jobs (id, employer_id),
  CONSTRAINT worker_is_not_employer CHECK (worker_id <> employer_id),
  CONSTRAINT hire_has_time CHECK ((status = 'hired') = (hired_at IS NOT NULL)),
  CONSTRAINT only_hire_is_confirmed CHECK (status = 'hired' OR confirmed_at IS NULL)
);
CREATE INDEX applications_worker_index ON applications (worker_id, rating_deadline);
CREATE INDEX applications_employer_rating_index ON applications (employer_id, rating_deadline)
  WHERE rating_deadline IS NOT NULL;
CREATE INDEX applications_employer_index ON applications (employer_id, status, worker_id)
  INCLUDE (job_id, hired_at);

CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  job_id uuid NOT NULL REFERENCES jobs,
  worker_id uuid NOT NULL REFERENCES users,
  is_dismissed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (job_id, worker_id)
);
CREATE INDEX invitations_worker_index ON invitations (worker_id, created_at, id);

CREATE TABLE ratings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  job_id uuid NOT NULL REFERENCES jobs,
  rater_id uuid NOT NULL REFERENCES users,
  ratee_id uuid NOT NULL REFERENCES users CHECK (ratee_id <> rater_id),
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text CHECK (char_length(comment) <= 500),
  was_paid_as_agreed boolean,
  created_at timestamptz(3) NOT NULL,
  published_at timestamptz(3),
  UNIQUE (job_id, rater_id, ratee_id)
);
CREATE INDEX ratings_ratee_index ON ratings (ratee_id, published_at, id) INCLUDE (stars);
CREATE INDEX ratings_unpublished_index ON ratings (job_id) WHERE published_at IS NULL;
