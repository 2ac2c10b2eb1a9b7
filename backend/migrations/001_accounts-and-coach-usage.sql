-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

-- An email's sending limits, and the last code mailed to it, if any. Signing in deletes the row.
CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text,
  expires_at timestamptz,
  tries integer NOT NULL DEFAULT 0,
  resend_at timestamptz NOT NULL,
  sent_count integer NOT NULL DEFAULT 1,
  count_resets_at timestamptz NOT NULL
);

-- The sign-in calls from an IP address since its count last began.
CREATE TABLE sign_in_calls (
  address_hash text PRIMARY KEY,
  calls integer NOT NULL DEFAULT 1,
  resets_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_account_id ON sessions (account_id);

CREATE TABLE coach_usage (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  utc_date date NOT NULL,
  messages integer NOT NULL DEFAULT 1,
  PRIMARY KEY (account_id, utc_date)
);

-- Down Migration

DROP TABLE coach_usage, sessions, sign_in_calls, sign_in_codes, accounts;
