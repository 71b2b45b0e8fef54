import { DataTypes } from 'sequelize';

import {
  addColumns,
  markAllFiguresStale,
  uuidOf,
  voidingColumns,
  type MigrationStep,
} from './step';

const { BOOLEAN, DATE, DOUBLE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

const addRecordColumns: MigrationStep = (queryInterface, options) => {
  const voiding = voidingColumns();
  return addColumns(queryInterface, options, {
    looms: {
      counted_by_panel: { type: BOOLEAN, allowNull: false, defaultValue: false },
      panel_speed: { type: INTEGER },
      hand_counted_until: { type: DATE },
      started_at: { type: DATE },
    },
    stoppages: {
      replaced_by: { type: UUID },
      ended_by: { type: TEXT },
      reported: { type: JSONB },
      explained_by: { type: UUID },
    },
    status_periods: {
      entered_by: uuidOf('users'),
      received_at: { type: DATE },
      ended_by: { type: TEXT },
      ...voiding,
    },
    quality_issues: voiding,
    floor_stops: {
      replaced_by: { type: UUID },
      kind: { type: TEXT, allowNull: false, defaultValue: 'stop' },
      note: { type: TEXT, allowNull: false, defaultValue: '' },
      voided_at: { type: DATE },
    },
    production_entries: {
      replaced_by: { type: UUID },
      run_minutes: { type: DOUBLE },
      stops: { type: INTEGER },
      picks_per_min: { type: INTEGER },
      covers_from: { type: DATE },
      rolled_over: { type: BOOLEAN, allowNull: false, defaultValue: false },
    },
    writes: { subject_id: { type: UUID } },
    run_figures: { missing_capacity: { type: DOUBLE, allowNull: false, defaultValue: 0 } },
  });
};

const addTables: MigrationStep = async (queryInterface, options) => {
  const loomKey = () => ({ loom_id: { ...uuidOf('looms'), primaryKey: true } });
  const doubtKey = () => ({
    run_id: {
      type: INTEGER,
      primaryKey: true,
      references: { model: 'runs', key: 'id' },
      onDelete: 'CASCADE',
    },
    ...loomKey(),
    kind: { type: TEXT, primaryKey: true },
    picks: { type: DOUBLE, allowNull: false },
  });

  await queryInterface.createTable(
    'past_countings',
    {
      ...loomKey(),
      counter_series: { type: INTEGER, primaryKey: true },
      end_at: { type: DATE, allowNull: false },
      counter_multiplier: INTEGER,
      gateway_id: uuidOf('gateways'),
    },
    options,
  );
  await queryInterface.createTable(
    'gateway_silences',
    { ...loomKey(), start_at: DATE, end_at: { type: DATE, primaryKey: true } },
    options,
  );
  await queryInterface.createTable(
    'long_rises',
    {
      ...loomKey(),
      start_at: { type: DATE, allowNull: false },
      end_at: { type: DATE, primaryKey: true },
      picks: { type: DOUBLE, allowNull: false },
      spread_picks: { type: DOUBLE, allowNull: false },
    },
    options,
  );
  await queryInterface.createTable(
    'run_doubts',
    {
      ...doubtKey(),
      capacity: { type: DOUBLE, allowNull: false },
      start_at: { type: DATE, allowNull: false },
      end_at: { type: DATE, allowNull: false },
      operator_id: UUID,
    },
    options,
  );
  await queryInterface.createTable(
    'confirmations',
    {
      ...doubtKey(),
      confirmed_by: { ...uuidOf('users'), allowNull: false },
      confirmed_at: { type: DATE, allowNull: false },
    },
    options,
  );

  await queryInterface.addIndex('stoppages', ['factory_id'], {
    name: 'stoppages_with_guessed_end',
    where: { ended_by: 'guess' },
    ...options,
  });
  await queryInterface.addIndex('quality_issues', ['loom_id', 'at'], {
    name: 'quality_issues_by_loom',
    ...options,
  });
};

const CONVERT_RECORDS = `
UPDATE looms SET started_at = woke_at;
UPDATE looms SET hand_counted_until = linked_at FROM gateway_states
WHERE loom_id = id AND gateway_id IS NOT NULL AND woke_at < linked_at;

UPDATE floor_stops
SET note = stoppages.note, kind = CASE WHEN breakdown_at = floor_stops.start_at THEN 'breakdown' ELSE 'stop' END
FROM stoppages WHERE floor_stop_id = floor_stops.id;

-- A gateway loom was counted by hand until it was linked, and a dial at least until its last reading.
INSERT INTO past_countings (loom_id, counter_series, end_at, counter_multiplier)
SELECT id, counter_series - 1, linked_at, counter_multiplier
FROM looms JOIN gateway_states ON loom_id = id WHERE gateway_id IS NOT NULL;
INSERT INTO past_countings (loom_id, counter_series, end_at, counter_multiplier)
SELECT loom_id, entry.counter_series, max(counted_at) + interval '1 millisecond', max(entry.counter_multiplier)
FROM production_entries AS entry JOIN looms ON looms.id = loom_id
WHERE entry.counter_series < looms.counter_series GROUP BY loom_id, entry.counter_series
ON CONFLICT DO NOTHING;

-- A count keeps only the amount that was entered. Metres that do not divide out were typed, but
-- where the density changed during the run it is the picks that must not move.
UPDATE production_entries AS entry SET metres = NULL
WHERE metres = picks / picks_per_metre OR EXISTS (
  SELECT FROM past_rates, runs
  WHERE past_rates.loom_id = entry.loom_id AND runs.id = run_id
    AND past_rates.end_at BETWEEN runs.start_at AND runs.end_at);
UPDATE production_entries SET picks = NULL WHERE metres IS NOT NULL;

-- These counts were added to their gateway's picks, so they must cover none of its time.
UPDATE production_entries AS entry SET covers_from = least(counted_at, reported.until)
FROM (SELECT id, max(end_at) AS until
      FROM production_entries JOIN gateway_buckets USING (run_id, loom_id)
      WHERE start_at < counted_at GROUP BY id) AS reported
WHERE entry.id = reported.id;
`;

export const keptRecords: MigrationStep = async (queryInterface, options) => {
  await addRecordColumns(queryInterface, options);
  await addTables(queryInterface, options);
  await queryInterface.changeColumn('production_entries', 'picks', { type: INTEGER }, options);
  await queryInterface.changeColumn('production_entries', 'metres', { type: DOUBLE }, options);
  await queryInterface.sequelize.query(CONVERT_RECORDS, options);
  await queryInterface.removeColumn('production_entries', 'picks_per_metre', options);
  await queryInterface.removeColumn('looms', 'last_reading', options);
  await queryInterface.removeColumn('quality_issues', 'operator_id', options);
  await queryInterface.removeColumn('run_figures', 'uncounted', options);
  await markAllFiguresStale(queryInterface, options);
};
