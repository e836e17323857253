-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_uid text NOT NULL DEFAULT gen_random_uuid(),
  regency_id uuid NOT NULL REFERENCES regions,
  -- Sign In takes either identifier in one field. The "@" keeps the two from colliding.
  employee_id text NOT NULL CHECK (employee_id = btrim(employee_id) AND employee_id NOT LIKE '%@%'),
  email text CHECK (email = btrim(email) AND email LIKE '%@%'),
  full_name text NOT NULL,
  -- Null for an imported account until its slip is printed.
  password_hash text,
  -- Set while the password is a temporary one.
  password_expires_at timestamptz,
  -- Absences begin on this date or, where it is null, on the day after the first sign-in.
  starts_on date,
  starts_on_changed_at timestamptz,
  first_sign_in_at timestamptz,
  language text NOT NULL DEFAULT 'id' CHECK (language IN ('id', 'en')),
  notifications_enabled boolean NOT NULL DEFAULT true,
  push_token text,
  privacy_acknowledged_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX users_employee_id_unique ON users (lower(employee_id));
CREATE UNIQUE INDEX users_email_unique ON users (lower(email));
CREATE INDEX ON users (regency_id, full_name, id);
CALL forbid_deletion('users');

-- The fields of the personnel register (form A.4), and contact details. One row for each user.
CREATE TABLE personnel_records (
  user_id uuid PRIMARY KEY REFERENCES users,
  nik text CHECK (nik ~ '^[0-9]{16}$'),
  nip text CHECK (nip ~ '^[0-9]{18}$'),
  nipd text,
  gender text CHECK (gender IN ('male', 'female')),
  birth_place text,
  birth_date date,
  religion text,
  rank text,
  education text,
  appointment_number text,
  appointment_date date,
  dismissal_number text,
  dismissal_date date,
  phone text,
  address text,
  notes text
);
CALL forbid_deletion('personnel_records');

CREATE TYPE user_role AS ENUM ('official', 'secretary', 'head', 'monitor', 'admin');

-- A posting has two periods: dates, which decide attendance, and instants, which decide access.
-- A change ends the current posting and adds the next one. A posting replaced on its first day
-- keeps its row with an empty date range (end_date = start_date - 1). A planned posting that is
-- withdrawn has an empty range of instants too (replaced_at = starts_at).
CREATE TABLE postings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  previous_id uuid REFERENCES postings,
  role user_role NOT NULL,
  position text NOT NULL,
  village_id uuid REFERENCES regions,
  -- A Monitor's sub-district.
  subdistrict_id uuid REFERENCES regions,
  -- Null means the village's default schedule.
  schedule_id uuid,
  start_date date NOT NULL,
  -- Inclusive.
  end_date date,
  -- The date on which the account was entered or reactivated. No absence falls on or before it.
  entered_on date NOT NULL,
  starts_at timestamptz NOT NULL,
  -- The next posting's starts_at.
  replaced_at timestamptz,
  -- Deactivation sets both on the person's latest posting.
  last_day date,
  access_ends_at timestamptz,
  CONSTRAINT postings_schedule_in_village
    FOREIGN KEY (village_id, schedule_id) REFERENCES schedules (village_id, id),
  CHECK ((village_id IS NOT NULL) = (role IN ('official', 'secretary', 'head'))),
  CHECK ((subdistrict_id IS NOT NULL) = (role = 'monitor')),
  CONSTRAINT postings_one_holder EXCLUDE USING gist (
    village_id WITH =, role WITH =, tstzrange(starts_at, least(replaced_at, access_ends_at)) WITH &&
  ) WHERE (role IN ('secretary', 'head')) DEFERRABLE
);
CREATE INDEX ON postings (user_id);
CREATE INDEX ON postings (village_id);
CREATE INDEX ON postings (role);
CREATE UNIQUE INDEX postings_one_latest ON postings (user_id) WHERE replaced_at IS NULL;
CALL forbid_deletion('postings');

-- Each user's posting at an instant: exactly one row for each user, deactivated users included.
CREATE FUNCTION postings_at(instant timestamptz) RETURNS SETOF postings LANGUAGE sql STABLE AS $$
  SELECT * FROM postings p
  WHERE (p.previous_id IS NULL OR p.starts_at <= $1) AND (p.replaced_at IS NULL OR p.replaced_at > $1)
$$;

-- Each user at an instant, with exactly the fields of the API's User.
CREATE FUNCTION users_at(instant timestamptz) RETURNS TABLE (
  id uuid, auth_uid text, employee_id text, email text, full_name text, "position" text,
  role user_role, regency_id uuid, subdistrict_id uuid, subdistrict_name text, village_id uuid,
  village_name text, schedule_id uuid, active boolean, must_change_password boolean,
  created_at timestamptz
) LANGUAGE sql STABLE AS $$
  SELECT u.id, u.auth_uid, u.employee_id, u.email, u.full_name, p.position,
    p.role, u.regency_id, s.id, s.name, p.village_id,
    v.name, p.schedule_id, p.access_ends_at IS NULL OR p.access_ends_at > $1,
    u.password_expires_at IS NOT NULL, u.created_at
  FROM users u
  JOIN postings_at($1) p ON p.user_id = u.id
  LEFT JOIN regions v ON v.id = p.village_id
  LEFT JOIN regions s ON s.id = coalesce(v.parent_id, p.subdistrict_id)
$$;

CREATE TABLE audit_entries (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  regency_id uuid NOT NULL REFERENCES regions,
  -- Null for an operator command.
  actor_id uuid REFERENCES users,
  action text NOT NULL,
  entity_type text NOT NULL,
  entity_id uuid,
  entity_name text NOT NULL,
  before jsonb,
  after jsonb,
  at timestamptz NOT NULL
);
CREATE INDEX ON audit_entries (regency_id, sequence);
CREATE INDEX ON audit_entries (regency_id, entity_type, sequence);
CREATE INDEX ON audit_entries (entity_id);
CALL make_append_only('audit_entries');
