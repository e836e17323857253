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

CREATE TABLE final_reports (
  -- Random, because the public verification page is addressed by it.
  id uuid PRIMARY KEY,
  village_id uuid NOT NULL REFERENCES regions,
  month text NOT NULL,
  revision integer NOT NULL,
  number text NOT NULL,
  -- What the files print: each official's figures and day marks, the rates and the notes.
  content jsonb NOT NULL,
  signers jsonb NOT NULL,
  -- The differences from the previous revision.
  changes jsonb NOT NULL,
  -- The village's chain head before this record, as the PDF prints it.
  chain_head text NOT NULL,
  pdf_key uuid NOT NULL REFERENCES media,
  pdf_sha256 bytea NOT NULL,
  xlsx_key uuid NOT NULL REFERENCES media,
  xlsx_sha256 bytea NOT NULL,
  finalised_by uuid NOT NULL REFERENCES users,
  finalised_at timestamptz NOT NULL,
  UNIQUE (village_id, month, revision)
);
CALL make_append_only('final_reports');

CREATE TABLE report_reopenings (
  id uuid PRIMARY KEY,
  report_id uuid NOT NULL UNIQUE REFERENCES final_reports,
  village_id uuid NOT NULL REFERENCES regions,
  reason text NOT NULL,
  reopened_by uuid NOT NULL REFERENCES users,
  reopened_at timestamptz NOT NULL
);
CALL make_append_only('report_reopenings');

-- Files made on request. They are not records: each is deleted once it expires.
CREATE TABLE exports (
  id uuid PRIMARY KEY,
  region_id uuid NOT NULL REFERENCES regions,
  format text NOT NULL CHECK (format IN ('pdf', 'xlsx')),
  file_name text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'ready', 'failed')),
  progress real NOT NULL DEFAULT 0,
  attempt_count integer NOT NULL DEFAULT 0,
  bytes bytea CHECK ((bytes IS NOT NULL) = (status = 'ready')),
  created_at timestamptz NOT NULL
);
-- Both formats are already compressed.
ALTER TABLE exports ALTER COLUMN bytes SET STORAGE EXTERNAL;
