import { DataTypes, type DataType } from 'sequelize';

import { markAllFiguresStale, type MigrationStep } from './step';

const { ARRAY, DATEONLY, DOUBLE, INTEGER, UUID } = DataTypes;

const required = (type: DataType, names: string[]) =>
  Object.fromEntries(names.map((name) => [name, { type, allowNull: false }]));

const AMOUNTS = ['picks', 'metres', 'capacity', 'capacity_metres'];
const STANDSTILLS = ['downtime_ms', 'idle_ms', 'stoppage_count'];

export const figureSums: MigrationStep = async (queryInterface, options) => {
  await queryInterface.createTable(
    'style_figures',
    {
      ...required(INTEGER, ['run_id']),
      style_id: UUID,
      ...required(DOUBLE, [...AMOUNTS, ...STANDSTILLS]),
      ...required(ARRAY(DOUBLE), ['reason_ms', 'reason_counts', 'reason_lost_picks']),
    },
    options,
  );
  await queryInterface.addIndex('style_figures', ['run_id'], options);

  await queryInterface.createTable(
    'week_figures',
    {
      ...required(UUID, ['factory_id', 'loom_id']),
      ...required(DATEONLY, ['monday']),
      beam_id: UUID,
      style_id: UUID,
      ...required(DOUBLE, [...AMOUNTS, 'missing_capacity']),
      ...required(INTEGER, STANDSTILLS),
      ...required(ARRAY(INTEGER), ['reason_ms', 'reason_counts']),
    },
    options,
  );
  await queryInterface.addIndex('week_figures', ['factory_id', 'monday', 'loom_id'], options);

  // A whole run's buckets are read faster in the order in which they were stored.
  await queryInterface.addIndex('gateway_buckets', ['run_id'], options);

  await markAllFiguresStale(queryInterface, options);
};
