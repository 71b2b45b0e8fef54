export const gateways = `
CREATE TABLE gateways (
  id uuid PRIMARY KEY,
  factory_id uuid NOT NULL REFERENCES factories,
  name text NOT NULL,
  secret_hash text NOT NULL UNIQUE,
  last_seen timestamptz,
  last_rejection jsonb,
  revoked boolean NOT NULL,
  created_at timestamptz NOT NULL
);
ALTER TABLE looms ADD FOREIGN KEY (gateway_id) REFERENCES gateways;
CREATE INDEX looms_by_gateway ON looms (gateway_id);

-- What the next reading of a loom is compared with. A row exists from the loom's first link on.
CREATE TABLE loom_signals (
  loom_id uuid PRIMARY KEY REFERENCES looms,
  linked_at timestamptz NOT NULL,
  -- When the last reading arrived, or the loom was linked. Offline is judged from here.
  heard_at timestamptz NOT NULL,
  -- Readings up to this time are skipped.
  reading_at timestamptz,
  -- The time of the last reading that said "running".
  running_at timestamptz,
  picks_per_min double precision NOT NULL DEFAULT 0,
  -- The last counter value that was believed, and one still in doubt, each with its time.
  good json,
  suspect json
) WITH (fillfactor = 50);

-- A loom's picks in one quarter of an hour, counted from its run's start.
CREATE TABLE gateway_buckets (
  loom_id uuid NOT NULL REFERENCES looms,
  bucket_at timestamptz NOT NULL,
  -- The part of the quarter that readings cover.
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  metres double precision NOT NULL,
  picks integer NOT NULL,
  -- Null outside shifts. A run that is stored later adopts the buckets that start in it.
  run_id integer REFERENCES runs,
  PRIMARY KEY (loom_id, bucket_at)
) WITH (fillfactor = 90);
CREATE INDEX gateway_buckets_by_run ON gateway_buckets (run_id, loom_id) WHERE run_id IS NOT NULL;
CREATE INDEX gateway_buckets_outside ON gateway_buckets (loom_id, bucket_at) WHERE run_id IS NULL;
`;
