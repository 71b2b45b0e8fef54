export const credentials = `
-- One sign-in, and so one chain of refresh tokens.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  -- The newest generation that has been used. A token of an older one revokes the chain.
  used_generation integer NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE refresh_tokens (
  hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id);
CREATE INDEX refresh_tokens_by_expiry ON refresh_tokens (expires_at);

CREATE TABLE reset_codes (
  user_id uuid PRIMARY KEY REFERENCES users,
  hash text NOT NULL,
  tries integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE invites (
  id uuid PRIMARY KEY,
  factory_id uuid NOT NULL REFERENCES factories,
  email text NOT NULL,
  role text NOT NULL,
  token_hash text NOT NULL UNIQUE,
  state text NOT NULL CHECK (state IN ('pending', 'accepted', 'revoked')),
  expires_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX invites_one_pending ON invites (factory_id, email) WHERE state = 'pending';

-- In the shape that rate-limiter-flexible uses.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
`;
