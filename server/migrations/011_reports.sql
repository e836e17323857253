-- Up Migration

-- A village's month has a row from its first finalisation. Settling skips it while is_final.
CREATE TABLE village_months (
  village_id uuid NOT NULL REFERENCES regions,
  month text NOT NULL,
  is_final boolean NOT NULL,
  revision integer NOT NULL,
  PRIMARY KEY (village_id, month)
);
CALL forbid_deletion('village_months');
