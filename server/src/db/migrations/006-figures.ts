export const figures = `
-- A cache of ended runs: one row per loom, operator and beam. It can always be made again.
CREATE TABLE run_figures (
  run_id integer NOT NULL,
  stoppage_count integer NOT NULL,
  picks double precision NOT NULL,
  metres double precision NOT NULL,
  capacity double precision NOT NULL,
  downtime_ms integer NOT NULL,
  idle_ms integer NOT NULL,
  loom_id uuid NOT NULL,
  -- On one row of a loom that worked in this run but has no count and no gateway picks.
  uncounted boolean NOT NULL,
  operator_id uuid,
  beam_id uuid,
  -- One place per reason: first "Unassigned", then the factory's reasons in order of position.
  reason_ms integer[] NOT NULL,
  reason_counts integer[] NOT NULL,
  reason_lost_picks double precision[] NOT NULL
);
CREATE INDEX run_figures_by_run ON run_figures (run_id, loom_id);
CREATE INDEX run_figures_by_operator ON run_figures (operator_id, run_id);
CREATE INDEX run_figures_by_beam ON run_figures (beam_id) INCLUDE (metres) WHERE beam_id IS NOT NULL;
CREATE INDEX run_figures_uncounted ON run_figures (run_id) WHERE uncounted;

-- The same rows summed per operator, which leaves a report a tenth as many to read.
CREATE TABLE operator_figures (
  run_id integer NOT NULL,
  stoppage_count integer NOT NULL,
  picks double precision NOT NULL,
  metres double precision NOT NULL,
  capacity double precision NOT NULL,
  downtime_ms double precision NOT NULL,
  idle_ms double precision NOT NULL,
  operator_id uuid,
  reason_ms double precision[] NOT NULL,
  reason_counts double precision[] NOT NULL,
  reason_lost_picks double precision[] NOT NULL
);
CREATE INDEX operator_figures_by_run ON operator_figures (run_id, operator_id);

-- The looms and runs whose cached rows are missing or out of date.
CREATE TABLE stale_figures (
  run_id integer NOT NULL REFERENCES runs ON DELETE CASCADE,
  loom_id uuid NOT NULL,
  PRIMARY KEY (run_id, loom_id)
);
`;
