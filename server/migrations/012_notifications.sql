-- Up Migration

-- The text is not stored: it is made from kind and params in the reader's language.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  params jsonb NOT NULL,
  -- The application or the day that the notification opens.
  application_id uuid REFERENCES applications,
  date date,
  read boolean NOT NULL DEFAULT false,
  at timestamptz NOT NULL
);
CREATE INDEX ON notifications (user_id, sequence);
CREATE INDEX ON notifications (application_id) WHERE application_id IS NOT NULL AND NOT read;
CALL forbid_deletion('notifications');
