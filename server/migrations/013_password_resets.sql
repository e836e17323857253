-- Up Migration

-- The reset code that was last mailed to each user.
CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users,
  code_hash text NOT NULL,
  -- The account's values when the code was mailed. A change of either invalidates the code.
  email text NOT NULL,
  password_hash text,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
