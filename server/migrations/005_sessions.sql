-- Up Migration

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- App installations that have signed in to an account. Each has its own limit on failed sign-ins.
CREATE TABLE known_installs (
  user_id uuid NOT NULL REFERENCES users,
  install_hash bytea NOT NULL,
  PRIMARY KEY (user_id, install_hash)
);

-- The table of rate-limiter-flexible. Unlogged, so counting a request never waits for the disk.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
