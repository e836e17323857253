-- Up Migration

CREATE TABLE pin_proposals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  village_id uuid NOT NULL REFERENCES regions,
  proposer_id uuid NOT NULL REFERENCES users,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  accuracy_m double precision NOT NULL,
  flags text[] NOT NULL,
  -- A village's next proposal supersedes its pending one.
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'approved', 'rejected', 'superseded')),
  -- The Administrator's reason for a rejection.
  comment text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON pin_proposals (village_id, sequence);
CREATE UNIQUE INDEX pin_proposals_one_pending ON pin_proposals (village_id) WHERE status = 'pending';
CALL forbid_deletion('pin_proposals');
