-- Up Migration

CREATE DOMAIN time_zone_name AS text
  CHECK (VALUE IN ('Asia/Jakarta', 'Asia/Makassar', 'Asia/Jayapura'));

-- In order of depth, so that `ORDER BY type DESC` puts the nearest region first.
CREATE TYPE region_type AS ENUM ('regency', 'subdistrict', 'village');

CREATE TABLE regions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type region_type NOT NULL,
  name text NOT NULL,
  -- The Kemendagri code with dots, such as 35.24.01.2001.
  code text,
  parent_id uuid REFERENCES regions,
  regency_id uuid NOT NULL REFERENCES regions,
  subdistrict_id uuid GENERATED ALWAYS AS (
    CASE type WHEN 'village' THEN parent_id WHEN 'subdistrict' THEN id END) STORED,
  village_id uuid GENERATED ALWAYS AS (CASE type WHEN 'village' THEN id END) STORED,
  -- The letterhead's address line.
  address text,
  -- Who signs a sub-district's or regency's report. A village's signers come from its postings.
  signer_name text,
  signer_title text,
  signer_nip text,
  created_at timestamptz NOT NULL,
  CONSTRAINT regions_code_unique UNIQUE (regency_id, code),
  CHECK ((type = 'regency') = (parent_id IS NULL))
);
CREATE INDEX ON regions (parent_id);
CALL forbid_deletion('regions');

CREATE TABLE regency_settings (
  regency_id uuid PRIMARY KEY REFERENCES regions,
  default_timezone time_zone_name NOT NULL DEFAULT 'Asia/Jakarta',
  default_radius_m integer NOT NULL DEFAULT 100 CHECK (default_radius_m BETWEEN 20 AND 500),
  -- The letterhead's first line; null means "PEMERINTAH KABUPATEN <name>".
  letterhead text,
  agency_name text NOT NULL DEFAULT 'Dinas Pemberdayaan Masyarakat dan Desa',
  logo_key uuid,
  paper text NOT NULL DEFAULT 'F4' CHECK (paper IN ('F4', 'A4')),
  terms jsonb NOT NULL DEFAULT
    '{"village": "Desa", "head": "Kepala Desa", "secretary": "Sekretaris Desa", "subdistrict": "Kecamatan"}',
  allowed_mock_apps text[] NOT NULL DEFAULT '{}'
);
CALL forbid_deletion('regency_settings');

-- The end of a region's hash chain. A village's row is also the lock on that village's records.
CREATE TABLE chain_heads (
  region_id uuid PRIMARY KEY REFERENCES regions,
  length bigint NOT NULL DEFAULT 0,
  hash bytea NOT NULL DEFAULT sha256('')
) WITH (fillfactor = 50);
CALL forbid_deletion('chain_heads');

CREATE TABLE chain_links (
  region_id uuid NOT NULL,
  position bigint NOT NULL,
  record_table text NOT NULL,
  record_id uuid NOT NULL,
  -- sha256(previous link's hash || record's digest)
  hash bytea NOT NULL,
  PRIMARY KEY (region_id, position)
);
CALL make_append_only('chain_links');

CREATE TABLE close_out_progress (
  village_id uuid PRIMARY KEY REFERENCES regions,
  -- The village's date at its last close-out, from which the next one resumes.
  resumes_on date NOT NULL,
  ran_at timestamptz
);
CALL forbid_deletion('close_out_progress');

CREATE FUNCTION initialize_regions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO chain_heads (region_id) SELECT id FROM added;
  INSERT INTO regency_settings (regency_id) SELECT id FROM added WHERE type = 'regency';
  INSERT INTO close_out_progress (village_id, resumes_on)
    SELECT id, created_at::date - 1 FROM added WHERE type = 'village';
  RETURN NULL;
END $$;
CREATE TRIGGER initialize_regions AFTER INSERT ON regions REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION initialize_regions();
