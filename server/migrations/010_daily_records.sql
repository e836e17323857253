-- Up Migration

-- Only the settling function writes the tables in this file, from the facts in the others.

CREATE TYPE day_status AS ENUM
  ('present', 'late', 'early', 'late_early', 'absent', 'leave', 'holiday', 'off');

CREATE TABLE daily_records (
  user_id uuid NOT NULL,
  date date NOT NULL,
  village_id uuid NOT NULL,
  timezone text NOT NULL,
  -- The shift; null where the date is not a work day.
  starts_at timestamptz,
  late_after timestamptz,
  ends_at timestamptz,
  closes_at timestamptz NOT NULL,
  closed boolean NOT NULL,
  -- Null while an open work day has no in-tap.
  status day_status,
  late_min integer NOT NULL,
  early_min integer NOT NULL,
  missing_out boolean NOT NULL,
  excused excuse_part,
  holiday_name text,
  -- Set on every date that approved leave covers, whatever the status.
  leave_type leave_type,
  -- Set for a disallowed tap too.
  in_tap_id uuid,
  out_tap_id uuid,
  PRIMARY KEY (user_id, date)
) WITH (fillfactor = 85);
CREATE INDEX ON daily_records (village_id, date);
CREATE INDEX daily_records_open ON daily_records (village_id, date) WHERE NOT closed;
CALL forbid_deletion('daily_records');

-- The current figures of each person and month.
CREATE TABLE recaps (
  user_id uuid NOT NULL,
  month text NOT NULL,
  -- The village whose report holds this recap; null if no posting remains in the month.
  village_id uuid,
  work_days integer NOT NULL,
  present_days integer NOT NULL,
  leave_days integer NOT NULL,
  permission_days integer NOT NULL,
  sick_days integer NOT NULL,
  duty_days integer NOT NULL,
  absent_days integer NOT NULL,
  late_count integer NOT NULL,
  early_count integer NOT NULL,
  excused_days integer NOT NULL,
  attendance_pct numeric(4, 1),
  deduction_pct numeric(5, 2) NOT NULL,
  rates jsonb,
  through_date date,
  -- 0 until all of the month's days have closed.
  version integer NOT NULL,
  generated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, month)
) WITH (fillfactor = 70);
CREATE INDEX ON recaps (village_id, month);
CALL forbid_deletion('recaps');

CREATE TABLE recap_versions (LIKE recaps, PRIMARY KEY (user_id, month, version));
CALL make_append_only('recap_versions');

CREATE TABLE village_month_totals (
  village_id uuid NOT NULL,
  month text NOT NULL,
  official_count integer NOT NULL,
  work_days integer NOT NULL,
  present_days integer NOT NULL,
  leave_days integer NOT NULL,
  permission_days integer NOT NULL,
  sick_days integer NOT NULL,
  duty_days integer NOT NULL,
  absent_days integer NOT NULL,
  late_count integer NOT NULL,
  early_count integer NOT NULL,
  excused_days integer NOT NULL,
  through_date date,
  PRIMARY KEY (month, village_id)
) WITH (fillfactor = 70);
CALL forbid_deletion('village_month_totals');
