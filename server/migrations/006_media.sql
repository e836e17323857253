-- Up Migration

CREATE TABLE media (
  key uuid PRIMARY KEY,
  purpose text NOT NULL CHECK (purpose IN ('selfie', 'attachment', 'logo', 'report')),
  owner_id uuid NOT NULL REFERENCES users,
  region_id uuid NOT NULL REFERENCES regions,
  file_name text NOT NULL,
  content_type text NOT NULL,
  byte_count integer NOT NULL,
  sha256 bytea NOT NULL,
  created_at timestamptz NOT NULL
);
CALL make_append_only('media');

-- The files stored on each UTC date. The Administrator's status page sums these instead of media.
CREATE TABLE media_totals (
  date date NOT NULL,
  region_id uuid NOT NULL,
  file_count integer NOT NULL,
  byte_count bigint NOT NULL,
  PRIMARY KEY (date, region_id)
) WITH (fillfactor = 80);
CALL forbid_deletion('media_totals');

-- The bytes have a table of their own, so that an operator can move it to another tablespace.
CREATE TABLE media_contents (
  key uuid PRIMARY KEY REFERENCES media,
  bytes bytea NOT NULL
);
-- JPEG, PNG and PDF are already compressed.
ALTER TABLE media_contents ALTER COLUMN bytes SET STORAGE EXTERNAL;
CALL make_append_only('media_contents');

-- A cache, filled at a thumbnail's first request.
CREATE TABLE media_thumbnails (
  key uuid PRIMARY KEY REFERENCES media,
  bytes bytea NOT NULL
);
