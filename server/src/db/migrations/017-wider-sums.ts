import { DataTypes } from 'sequelize';
import { markAllFiguresStale, type MigrationStep } from './step';

const { ARRAY, DOUBLE, INTEGER, UUID } = DataTypes;

const sum = () => ({ type: DOUBLE, allowNull: false });
const sumPerReason = () => ({ type: ARRAY(DOUBLE), allowNull: false });

export const widerSums: MigrationStep = async (queryInterface, options) => {
  await queryInterface.createTable(
    'run_totals',
    {
      run_id: { type: INTEGER, primaryKey: true },
      picks: sum(),
      metres: sum(),
      capacity: sum(),
      capacity_metres: sum(),
      downtime_ms: sum(),
      idle_ms: sum(),
      stoppage_count: sum(),
      reason_ms: sumPerReason(),
      reason_counts: sumPerReason(),
      reason_lost_picks: sumPerReason(),
    },
    options,
  );

  await queryInterface.addColumn('week_figures', 'shift_id', UUID, options);
  await queryInterface.removeIndex('week_figures', ['factory_id', 'monday', 'loom_id'], options);
  await queryInterface.addIndex(
    'week_figures',
    ['factory_id', 'shift_id', 'monday', 'loom_id'],
    options,
  );
  await markAllFiguresStale(queryInterface, options);
};
