export const looms = `
CREATE TABLE looms (
  id uuid PRIMARY KEY,
  factory_id uuid NOT NULL REFERENCES factories,
  code text NOT NULL,
  hall text NOT NULL,
  rated_picks_per_min integer NOT NULL,
  picks_per_metre double precision NOT NULL,
  counter_multiplier integer,
  -- Readings are compared only within one series. Changing how the loom is counted starts another.
  counter_series integer NOT NULL DEFAULT 0,
  last_reading double precision,
  gateway_id uuid,
  retired boolean NOT NULL,
  -- Capacity counts from here. Null on a new loom.
  woke_at timestamptz,
  -- What the loom's stoppages and spells add up to, kept here for the Floor.
  status text NOT NULL CHECK (status IN ('running', 'stopped', 'breakdown', 'idle', 'offline')),
  status_since timestamptz NOT NULL,
  created_at timestamptz NOT NULL
) WITH (fillfactor = 70);
CREATE UNIQUE INDEX looms_unique_code ON looms (factory_id, lower(code));

-- The rate and density that a loom had until they were changed.
CREATE TABLE past_rates (
  loom_id uuid NOT NULL REFERENCES looms,
  end_at timestamptz NOT NULL,
  rated_picks_per_min integer NOT NULL,
  picks_per_metre double precision NOT NULL,
  PRIMARY KEY (loom_id, end_at)
);

CREATE TABLE spells (
  loom_id uuid NOT NULL REFERENCES looms,
  kind text NOT NULL CHECK (kind IN ('idle', 'offline', 'retired')),
  start_at timestamptz NOT NULL,
  end_at timestamptz CHECK (end_at >= start_at),
  PRIMARY KEY (loom_id, kind, start_at)
);
CREATE INDEX spells_by_end ON spells (loom_id, coalesce(end_at, 'infinity'));

CREATE TABLE assignments (
  id uuid PRIMARY KEY,
  shift_id uuid NOT NULL REFERENCES shifts,
  loom_id uuid NOT NULL REFERENCES looms,
  operator_id uuid REFERENCES users,
  date date NOT NULL,
  last_date date NOT NULL CHECK (last_date >= date),
  repeats boolean NOT NULL,
  -- Set on a handover.
  from_at timestamptz
);
CREATE INDEX assignments_by_shift ON assignments (shift_id, last_date);
CREATE INDEX assignments_by_loom ON assignments (loom_id, last_date);
CREATE INDEX assignments_by_operator ON assignments (operator_id, last_date);

CREATE TABLE beams (
  id uuid PRIMARY KEY,
  loom_id uuid NOT NULL REFERENCES looms,
  style text NOT NULL,
  length_metres double precision,
  start_at timestamptz NOT NULL,
  -- When the next beam was loaded.
  end_at timestamptz CHECK (end_at >= start_at),
  entered_by uuid NOT NULL REFERENCES users
);
CREATE INDEX beams_by_end ON beams (loom_id, coalesce(end_at, 'infinity'));
CREATE UNIQUE INDEX beams_one_loaded ON beams (loom_id) WHERE end_at IS NULL;
`;
