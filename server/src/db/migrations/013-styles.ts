import { randomUUID } from 'node:crypto';

import { nameKey } from '@weftwatch/domain/names';
import { DataTypes, QueryTypes } from 'sequelize';

import {
  addColumns,
  markAllFiguresStale,
  uuidOf,
  voidingColumns,
  type MigrationStep,
} from './step';

const { BIGINT, BOOLEAN, DATE, DOUBLE, INTEGER, TEXT, UUID } = DataTypes;

const addTables: MigrationStep = async (queryInterface, options) => {
  await queryInterface.createTable(
    'styles',
    {
      id: { type: UUID, primaryKey: true },
      factory_id: { ...uuidOf('factories'), allowNull: false },
      name: { type: TEXT, allowNull: false },
      name_key: { type: TEXT, allowNull: false },
      picks_per_metre: { type: DOUBLE, allowNull: false },
      rated_picks_per_min: INTEGER,
      active: { type: BOOLEAN, allowNull: false, defaultValue: true },
      retired_at: DATE,
    },
    options,
  );
  await queryInterface.addIndex('styles', ['factory_id', 'name_key'], {
    name: 'styles_unique_name',
    unique: true,
    ...options,
  });

  await queryInterface.createTable(
    'loom_setups',
    {
      id: { type: UUID, primaryKey: true },
      loom_id: { ...uuidOf('looms'), primaryKey: true },
      position: { type: BIGINT, allowNull: false, autoIncrement: true },
      source: { type: TEXT, allowNull: false },
      at: { type: DATE, allowNull: false },
      style_id: uuidOf('styles'),
      picks_per_metre: DOUBLE,
      rated_picks_per_min: INTEGER,
      style_density: DOUBLE,
      entered_by: uuidOf('users'),
      received_at: { type: DATE, allowNull: false },
      ...voidingColumns(),
    },
    options,
  );
  await queryInterface.addIndex('loom_setups', ['loom_id', 'at'], options);
};

/** Texts that differ only in case or spacing become one style, with the latest spelling and density. */
const turnTextsIntoStyles: MigrationStep = async (queryInterface, options) => {
  const texts = await queryInterface.sequelize.query<{
    factoryId: string;
    name: string;
    density: number;
    beamIds: string[];
  }>(
    `SELECT factory_id AS "factoryId", style AS name, array_agg(beams.id) AS "beamIds",
       (array_agg(coalesce(past.picks_per_metre, looms.picks_per_metre) ORDER BY start_at DESC))[1] AS density
     FROM beams JOIN looms ON looms.id = loom_id
     LEFT JOIN LATERAL (
       SELECT picks_per_metre FROM past_rates
       WHERE loom_id = looms.id AND end_at > beams.start_at + (beams.end_at - beams.start_at) / 2
       ORDER BY end_at LIMIT 1) AS past ON true
     WHERE style <> '' GROUP BY factory_id, style ORDER BY max(start_at) DESC, style COLLATE "C"`,
    { type: QueryTypes.SELECT, ...options },
  );

  const ids = new Map<string, string>();
  for (const { factoryId, name, density, beamIds } of texts) {
    const key = `${factoryId} ${nameKey(name)}`;
    if (!ids.has(key)) {
      ids.set(key, randomUUID());
      const style = {
        id: ids.get(key),
        factory_id: factoryId,
        name,
        name_key: nameKey(name),
        picks_per_metre: density,
      };
      await queryInterface.bulkInsert('styles', [style], options);
    }
    await queryInterface.bulkUpdate('beams', { style_id: ids.get(key) }, { id: beamIds }, options);
  }
};

const CONVERT = `
  INSERT INTO loom_setups (id, loom_id, source, at, received_at, picks_per_metre, rated_picks_per_min)
  SELECT gen_random_uuid(), loom_id, CASE WHEN start_at IS NULL THEN 'first' ELSE 'loomEdit' END,
    coalesce(start_at, 'epoch'), coalesce(start_at, 'epoch'),
    nullif(picks_per_metre, density_before), nullif(rated_picks_per_min, speed_before)
  FROM (
    SELECT *, lag(end_at) OVER in_order AS start_at,
      lag(picks_per_metre) OVER in_order AS density_before,
      lag(rated_picks_per_min) OVER in_order AS speed_before
    FROM (SELECT loom_id, end_at, picks_per_metre, rated_picks_per_min FROM past_rates
      UNION ALL SELECT id, 'infinity', picks_per_metre, rated_picks_per_min FROM looms) AS rates
    WINDOW in_order AS (PARTITION BY loom_id ORDER BY end_at)) AS steps;

  INSERT INTO loom_setups (id, loom_id, source, at, received_at, style_id, entered_by)
  SELECT id, loom_id, 'beam', start_at, start_at, style_id, entered_by FROM beams
  WHERE style_id IS NOT NULL ORDER BY start_at, end_at;

  UPDATE looms SET
    setup_changed_at = (SELECT max(at) FROM loom_setups WHERE loom_id = looms.id),
    style_id = (SELECT style_id FROM loom_setups WHERE loom_id = looms.id ORDER BY position DESC LIMIT 1);
  UPDATE beams SET received_at = coalesce((SELECT received_at FROM writes WHERE id = beams.id), start_at);
`;

export const styles: MigrationStep = async (queryInterface, options) => {
  const text = { type: TEXT, allowNull: false, defaultValue: '' };
  const sum = { type: DOUBLE, allowNull: false, defaultValue: 0 };
  await addTables(queryInterface, options);
  await addColumns(queryInterface, options, {
    looms: { style_id: uuidOf('styles'), setup_changed_at: { type: DATE } },
    beams: {
      style_id: uuidOf('styles'),
      number: text,
      warp_lot: text,
      received_at: { type: DATE },
      ...voidingColumns(),
    },
    run_figures: { style_id: { type: UUID }, capacity_metres: sum, gap_capacity: sum },
    operator_figures: { capacity_metres: sum },
    run_doubts: { style_id: { type: UUID } },
  });
  await turnTextsIntoStyles(queryInterface, options);
  await queryInterface.sequelize.query(CONVERT, options);

  await queryInterface.dropTable('past_rates', options);
  await queryInterface.changeColumn(
    'beams',
    'received_at',
    { type: DATE, allowNull: false },
    options,
  );
  await queryInterface.removeColumn('beams', 'style', options);
  await queryInterface.removeColumn('gateway_buckets', 'metres', options);
  for (const column of ['reason_ms', 'reason_counts', 'reason_lost_picks'])
    await queryInterface.removeColumn('operator_figures', column, options);
  await markAllFiguresStale(queryInterface, options);
};
