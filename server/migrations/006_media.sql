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
-- Lets the Administrator's status page sum sizes from the index alone.
CREATE INDEX ON media (region_id, created_at) INCLUDE (byte_count);
CALL make_append_only('media');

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
