-- Up Migration

CREATE TABLE tap_reviews (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  tap_id uuid NOT NULL REFERENCES taps,
  village_id uuid NOT NULL REFERENCES regions,
  reviewer_id uuid NOT NULL REFERENCES users,
  action text NOT NULL CHECK (action IN ('checked', 'disallowed', 'restored')),
  note text NOT NULL,
  -- The tap's flags at the time. A flag that is raised later needs another review.
  flags text[] NOT NULL,
  at timestamptz NOT NULL
);
CREATE INDEX ON tap_reviews (tap_id, sequence);
CALL make_append_only('tap_reviews');

-- The review that disallowed each tap that is disallowed now.
CREATE VIEW disallowed_taps AS
  SELECT r.* FROM tap_reviews r
  WHERE r.action = 'disallowed' AND NOT EXISTS (
    SELECT FROM tap_reviews later
    WHERE later.tap_id = r.tap_id AND later.sequence > r.sequence AND later.action <> 'checked');

CREATE VIEW unchecked_tap_flags AS
  SELECT f.* FROM tap_flags f
  WHERE NOT EXISTS (SELECT FROM tap_reviews r WHERE r.tap_id = f.tap_id AND f.flag = ANY(r.flags));

CREATE TABLE security_event_reviews (
  id uuid PRIMARY KEY,
  security_event_id uuid NOT NULL UNIQUE REFERENCES security_events,
  village_id uuid NOT NULL REFERENCES regions,
  reviewer_id uuid NOT NULL REFERENCES users,
  note text NOT NULL,
  at timestamptz NOT NULL
);
CALL make_append_only('security_event_reviews');
