-- Up Migration

CREATE TYPE tap_kind AS ENUM ('in', 'out');

CREATE TABLE taps (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  village_id uuid NOT NULL REFERENCES regions,
  -- Opaque identifiers, here and in device_id, compare faster as bytes.
  client_id text COLLATE "C",
  -- The day to which the tap belongs: the start date of an overnight shift.
  date date NOT NULL,
  kind tap_kind NOT NULL,
  server_time timestamptz NOT NULL,
  device_time timestamptz NOT NULL,
  -- The office's zone at the time, so that a later change of zone cannot alter this day.
  timezone time_zone_name NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m double precision NOT NULL,
  distance_m double precision NOT NULL,
  mocked boolean NOT NULL,
  device_id text COLLATE "C",
  selfie_key uuid NOT NULL REFERENCES media,
  selfie_sha256 bytea NOT NULL,
  late_min integer NOT NULL,
  early_min integer NOT NULL,
  -- A person's month is on one page of this index, but on a page for each tap in the table.
  CONSTRAINT taps_one_per_kind UNIQUE (user_id, date, kind)
    INCLUDE (late_min, id, server_time, distance_m, early_min, timezone),
  UNIQUE (user_id, client_id)
  -- A query can skip the table only for vacuumed rows, so vacuum about once a day.
) WITH (autovacuum_vacuum_insert_scale_factor = 0.002);
-- The date comes first, so that a morning's taps write to the same few pages.
CREATE INDEX ON taps (date, village_id);
-- One index for each flag that compares a tap with earlier taps.
CREATE INDEX ON taps (device_id, user_id, date);
CREATE INDEX ON taps (selfie_sha256);
CREATE INDEX ON taps (lat, lng, user_id);
CALL make_append_only('taps');

-- Separate from taps, because a second person on the same phone also flags the first one's tap.
CREATE TABLE tap_flags (
  tap_id uuid NOT NULL REFERENCES taps,
  flag text NOT NULL,
  village_id uuid NOT NULL,
  date date NOT NULL,
  PRIMARY KEY (tap_id, flag)
);
CREATE INDEX ON tap_flags (village_id, date);
CALL make_append_only('tap_flags');

CREATE TABLE security_events (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  village_id uuid NOT NULL REFERENCES regions,
  kind text NOT NULL CHECK (kind = 'mock'),
  source text NOT NULL CHECK (source IN ('tap', 'pin_proposal')),
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m double precision NOT NULL,
  mocked boolean NOT NULL,
  mock_apps text[] NOT NULL,
  device_id text,
  at timestamptz NOT NULL
);
CREATE INDEX ON security_events (village_id, at);
CREATE INDEX ON security_events (at);
CALL make_append_only('security_events');
