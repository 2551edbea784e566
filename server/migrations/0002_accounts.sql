-- Up Migration

-- Timestamps have millisecond precision, so a JavaScript Date is an exact cursor. They have no
-- default, because the server supplies the time from its Clock. Lists are text[], because pg
-- returns an enum array as one string.

CREATE TYPE category AS ENUM (
  'landscaping', 'moving', 'cleaning', 'construction', 'painting', 'hauling', 'loading',
  'general_labor'
);
CREATE TYPE user_role AS ENUM ('worker', 'employer');
CREATE TYPE user_locale AS ENUM ('en', 'es');
CREATE TYPE identity_provider AS ENUM ('google', 'apple');

CREATE FUNCTION haversine_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371.0088 * asin(least(1, sqrt(
  sin(radians(lat2 - lat1) / 2) ^ 2
  + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
)));

-- An account exists from the first sign-in; its user exists from onboarding.
CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE CHECK (email = lower(email)),
  suggested_display_name text,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE identities (
  provider identity_provider NOT NULL,
  subject text NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- An Apple refresh token and its client id, as a JWE. It is kept only to be revoked on deletion.
  encrypted_grant text CHECK (encrypted_grant IS NULL OR provider = 'apple'),
  PRIMARY KEY (provider, subject)
);
CREATE INDEX identities_account_index ON identities (account_id);

CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  push_token text UNIQUE,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_account_index ON sessions (account_id);

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  jpeg bytea NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_id uuid REFERENCES accounts,
  display_name text CHECK (char_length(display_name) BETWEEN 1 AND 60),
  phone text CHECK (phone ~ '^\+[1-9][0-9]{4,14}$'),
  photo_id uuid REFERENCES photos ON DELETE SET NULL,
  bio text CHECK (char_length(bio) <= 500),
  skills text[] NOT NULL DEFAULT '{}' CHECK (skills <@ enum_range(NULL::category)::text[]),
  years_experience integer CHECK (years_experience BETWEEN 0 AND 70),
  languages text[] NOT NULL DEFAULT '{}',
  home_place_id text REFERENCES places,
  home_lat float8,
  home_lng float8,
  roles text[] NOT NULL CHECK (roles <@ enum_range(NULL::user_role)::text[]),
  active_role user_role NOT NULL,
  locale user_locale NOT NULL DEFAULT 'en',
  is_listed_in_directory boolean NOT NULL DEFAULT true,
  is_push_enabled boolean NOT NULL DEFAULT true,
  is_email_enabled boolean NOT NULL DEFAULT true,
  muted_topics text[] NOT NULL DEFAULT '{}',
  -- NULL while job alerts are off. An empty alert_categories matches every category.
  alert_radius_km integer CHECK (alert_radius_km IN (5, 10, 25, 50)),
  alert_categories text[] NOT NULL DEFAULT '{}'
    CHECK (alert_categories <@ enum_range(NULL::category)::text[]),
  rating_count integer NOT NULL DEFAULT 0,
  rating_sum integer NOT NULL DEFAULT 0,
  jobs_completed integer NOT NULL DEFAULT 0 CHECK (jobs_completed >= 0),
  -- Both tallies count published ratings only.
  pay_answer_count integer NOT NULL DEFAULT 0,
  paid_as_agreed_count integer NOT NULL DEFAULT 0,
  terms_accepted_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  suspended_at timestamptz(3),
  -- Set when a suspended user is deleted, so that the email cannot open a new account.
  suspended_email_hash text,
  deleted_at timestamptz(3),
  CONSTRAINT active_role_is_held CHECK (active_role::text = ANY (roles)),
  CONSTRAINT rating_sum_in_range CHECK (rating_sum BETWEEN rating_count AND 5 * rating_count),
  CONSTRAINT pay_tally_in_range CHECK (paid_as_agreed_count BETWEEN 0 AND pay_answer_count),
  CONSTRAINT email_hash_needs_suspension
    CHECK (suspended_email_hash IS NULL OR suspended_at IS NOT NULL),
  CONSTRAINT active_user_has_profile CHECK (
    deleted_at IS NOT NULL OR num_nulls(auth_id, display_name, home_place_id, home_lat, home_lng) = 0
  ),
  CONSTRAINT deleted_user_has_no_personal_data CHECK (
    deleted_at IS NULL
    OR num_nonnulls(auth_id, display_name, phone, photo_id, bio, home_place_id, home_lat, home_lng) = 0
  )
);
-- Partial, because changing a column of a full unique index takes a FOR UPDATE lock, which would
-- let account deletion deadlock with the foreign key checks of other transactions.
CREATE UNIQUE INDEX users_account_index ON users (auth_id) WHERE auth_id IS NOT NULL;
CREATE UNIQUE INDEX users_photo_index ON users (photo_id) WHERE photo_id IS NOT NULL;
CREATE INDEX users_suspended_email_index ON users (suspended_email_hash)
  WHERE suspended_email_hash IS NOT NULL;
CREATE INDEX users_job_alert_index ON users (home_lat, home_lng) WHERE alert_radius_km IS NOT NULL;
CREATE INDEX users_directory_index ON users (home_place_id, id)
  WHERE is_listed_in_directory AND 'worker' = ANY (roles) AND suspended_at IS NULL;
-- One more for each skill, so that a search for a rare skill does not read every worker in range.
DO $$
DECLARE skill text;
BEGIN
  FOREACH skill IN ARRAY enum_range(NULL::category)::text[] LOOP
    EXECUTE format($index$
      CREATE INDEX users_directory_%1$s_index ON users (home_place_id, id)
        WHERE is_listed_in_directory AND 'worker' = ANY (roles) AND suspended_at IS NULL
          AND %1$L = ANY (skills)
    $index$, skill);
  END LOOP;
END $$;

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users CHECK (blocked_id <> blocker_id),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_blocked_index ON blocks (blocked_id, blocker_id);

-- The layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
