-- Up Migration

CREATE TABLE offices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  village_id uuid NOT NULL REFERENCES regions CONSTRAINT offices_village_unique UNIQUE,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  radius_m integer NOT NULL CHECK (radius_m BETWEEN 20 AND 500),
  timezone time_zone_name NOT NULL,
  -- Days count from this date; null until the village starts.
  starts_on date,
  -- The date on which the office or its start date was entered. No absence falls on or before it.
  entered_on date NOT NULL,
  entered_at timestamptz NOT NULL DEFAULT 'epoch'
);
CALL forbid_deletion('offices');

-- Each region with its time zone: its office's, or else the regency's default.
-- The planner removes both outer joins from a query that does not read the zone.
CREATE VIEW zoned_regions AS
  SELECT r.*, coalesce(o.timezone, s.default_timezone)::text AS timezone
  FROM regions r
  LEFT JOIN regency_settings s ON s.regency_id = r.regency_id
  LEFT JOIN offices o ON o.village_id = r.id;

-- The villages at or below a region. A constant known_type tells the planner how many to expect.
CREATE FUNCTION villages_in(region_id uuid, known_type region_type DEFAULT NULL)
RETURNS SETOF zoned_regions LANGUAGE sql STABLE AS $$
  SELECT * FROM zoned_regions r
  WHERE r.type = 'village' AND CASE $2
    WHEN 'village' THEN r.id = $1
    WHEN 'subdistrict' THEN r.parent_id = $1
    WHEN 'regency' THEN r.regency_id = $1
    ELSE r.id = $1 OR r.parent_id = $1 OR r.regency_id = $1 END
$$;

CREATE TABLE schedules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  village_id uuid NOT NULL REFERENCES regions,
  name text NOT NULL,
  UNIQUE (village_id, id)
);
CALL forbid_deletion('schedules');

-- In each table of versions, the row in force on a date is the one with the latest effective date
-- up to that date; among equals, the one with the highest sequence.
-- entered_at tells whether a shift existed when it began. Its default means that it always did.
CREATE TABLE schedule_versions (
  sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  schedule_id uuid NOT NULL REFERENCES schedules,
  effective_from date NOT NULL,
  work_days integer[] NOT NULL CHECK (work_days <@ '{1,2,3,4,5,6,7}'),
  start_time text NOT NULL,
  end_time text NOT NULL CHECK (end_time <> start_time),
  grace_min integer NOT NULL CHECK (grace_min >= 0),
  day_hours jsonb NOT NULL DEFAULT '{}',
  entered_at timestamptz NOT NULL DEFAULT 'epoch'
);
CREATE INDEX ON schedule_versions (schedule_id);
CALL make_append_only('schedule_versions');

-- The schedule that a village's staff follow unless their posting names another.
CREATE TABLE default_schedule_versions (
  sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  village_id uuid NOT NULL,
  schedule_id uuid NOT NULL,
  effective_from date NOT NULL,
  entered_at timestamptz NOT NULL DEFAULT 'epoch',
  FOREIGN KEY (village_id, schedule_id) REFERENCES schedules (village_id, id)
);
CREATE INDEX ON default_schedule_versions (village_id);
CALL make_append_only('default_schedule_versions');

CREATE TABLE special_hours (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  region_id uuid NOT NULL REFERENCES regions,
  name text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  start_time text NOT NULL,
  end_time text NOT NULL CHECK (end_time > start_time),
  day_hours jsonb NOT NULL DEFAULT '{}',
  -- The first date on which withdrawn hours no longer apply.
  withdrawn_from date
);
CREATE INDEX ON special_hours (region_id, end_date);
CALL forbid_deletion('special_hours');

CREATE TABLE holidays (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  region_id uuid NOT NULL REFERENCES regions,
  date date NOT NULL,
  name text NOT NULL,
  withdrawn_at timestamptz
);
CREATE UNIQUE INDEX holidays_date_unique ON holidays (region_id, date) WHERE withdrawn_at IS NULL;
CALL forbid_deletion('holidays');

CREATE TABLE deduction_rules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  region_id uuid NOT NULL REFERENCES regions CONSTRAINT deduction_rules_region_unique UNIQUE
);
CALL forbid_deletion('deduction_rules');

CREATE DOMAIN percentage AS numeric(7, 4) CHECK (VALUE BETWEEN 0 AND 100);

CREATE TABLE deduction_rule_versions (
  sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  rule_id uuid NOT NULL REFERENCES deduction_rules,
  effective_month text NOT NULL,
  late_pct_per_event percentage NOT NULL,
  early_pct_per_event percentage NOT NULL,
  absent_pct_per_day percentage NOT NULL,
  max_pct_per_month percentage NOT NULL
);
CREATE INDEX ON deduction_rule_versions (rule_id);
CALL make_append_only('deduction_rule_versions');

CREATE TYPE excuse_part AS ENUM ('in', 'out', 'day');

CREATE TABLE dispensations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  region_id uuid NOT NULL REFERENCES regions,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  part excuse_part NOT NULL,
  reason text NOT NULL,
  created_at timestamptz NOT NULL,
  withdrawn_at timestamptz
);
CREATE INDEX ON dispensations (region_id, end_date);
CALL forbid_deletion('dispensations');
