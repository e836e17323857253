-- Up Migration

CREATE TYPE leave_type AS ENUM ('permission', 'sick', 'duty');
CREATE TYPE approval_tier AS ENUM ('secretary', 'head');
CREATE TYPE application_status AS ENUM
  ('pending_secretary', 'pending_head', 'approved', 'rejected', 'cancelled');

CREATE TABLE applications (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('leave', 'correction')),
  user_id uuid NOT NULL REFERENCES users,
  -- The village that decides it. Until it is over, an application follows a transferred applicant.
  village_id uuid NOT NULL REFERENCES regions,
  client_id text,
  type leave_type CHECK ((type IS NOT NULL) = (kind = 'leave')),
  part excuse_part CHECK ((part IS NOT NULL) = (kind = 'correction')),
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  -- The first date no longer covered, once approved leave has been ended early.
  resumes_on date,
  covered_dates daterange GENERATED ALWAYS AS
    (daterange(start_date, coalesce(resumes_on, end_date + 1))) STORED,
  reason text NOT NULL,
  attachment_keys uuid[] NOT NULL,
  attachment_sha256s bytea[] NOT NULL,
  status application_status NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, client_id),
  CONSTRAINT applications_leave_no_overlap
    EXCLUDE USING gist (user_id WITH =, covered_dates WITH &&)
    WHERE (kind = 'leave' AND status NOT IN ('rejected', 'cancelled'))
);
CREATE UNIQUE INDEX applications_correction_unique ON applications (user_id, start_date, part)
  WHERE kind = 'correction' AND status NOT IN ('rejected', 'cancelled');
CREATE INDEX ON applications (user_id, sequence);
CREATE INDEX ON applications (village_id, status);
CREATE INDEX ON applications (status, end_date);
-- Settling reads only the approved applications that reach the settled dates.
CREATE INDEX ON applications (user_id, end_date) WHERE status = 'approved';
CALL forbid_deletion('applications');

-- One row for each change of an application, decisions included. status, village_id and resumes_on
-- are the application's values after the change, so the hash chain covers those columns too.
CREATE TABLE application_events (
  id uuid PRIMARY KEY,
  application_id uuid NOT NULL REFERENCES applications,
  -- 1 for the submission, and 1 more for each later event.
  version integer NOT NULL,
  action text NOT NULL CHECK (action IN ('submitted', 'approved', 'rejected', 'cancelled', 'ended',
    'rerouted', 'transferred', 'blocked', 'unblocked')),
  -- Null for a change that follows from postings or acting terms.
  actor_id uuid REFERENCES users,
  tier approval_tier,
  -- Whether the actor had that tier as an acting approver.
  acting boolean NOT NULL,
  note text,
  comment text,
  status application_status NOT NULL,
  village_id uuid NOT NULL REFERENCES regions,
  resumes_on date,
  at timestamptz NOT NULL,
  UNIQUE (application_id, version)
);
CALL make_append_only('application_events');

CREATE TABLE acting_approvers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  village_id uuid NOT NULL REFERENCES regions,
  tier approval_tier NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  named_by uuid NOT NULL REFERENCES users,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  -- The dates as instants in the office's time zone. Ending the term early moves ends_at.
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  CONSTRAINT acting_approvers_no_overlap EXCLUDE USING gist (
    user_id WITH =, village_id WITH =, tier WITH =, tstzrange(starts_at, ends_at) WITH &&)
);
CREATE INDEX ON acting_approvers (village_id, ends_at);
CALL forbid_deletion('acting_approvers');

CREATE FUNCTION acting_approvers_at(instant timestamptz) RETURNS SETOF acting_approvers
LANGUAGE sql STABLE AS $$
  SELECT * FROM acting_approvers a WHERE a.starts_at <= $1 AND a.ends_at > $1
$$;
