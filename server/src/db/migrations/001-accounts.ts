export const accounts = `
CREATE TABLE factories (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  time_zone text NOT NULL,
  target_efficiency_pct double precision NOT NULL,
  -- When the next run is due to be stored. Null while no shift has one coming.
  next_run_at timestamptz,
  stop_minutes integer NOT NULL DEFAULT 5,
  breakdown_immediate boolean NOT NULL DEFAULT true,
  offline_minutes integer NOT NULL DEFAULT 10,
  created_at timestamptz NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL
);

-- The name is copied here, so that a factory's records keep it after the person has left.
CREATE TABLE members (
  factory_id uuid NOT NULL REFERENCES factories,
  user_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('manager', 'supervisor', 'operator')),
  active boolean NOT NULL,
  shift_ids uuid[] NOT NULL,
  language text NOT NULL,
  push_enabled boolean NOT NULL,
  push_token text UNIQUE,
  -- The sign-in that gave the token. Ending it clears the token.
  push_session_id uuid,
  push_platform text CHECK (push_platform IN ('ios', 'android')),
  PRIMARY KEY (factory_id, user_id)
);
CREATE UNIQUE INDEX members_one_factory ON members (user_id) WHERE active;
`;
