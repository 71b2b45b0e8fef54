import { DataTypes } from 'sequelize';
import { markAllFiguresStale, type MigrationStep } from './step';

export const weeksByShift: MigrationStep = async (queryInterface, options) => {
  await queryInterface.addColumn('week_figures', 'shift_id', DataTypes.UUID, options);
  await queryInterface.removeIndex('week_figures', ['factory_id', 'monday', 'loom_id'], options);
  await queryInterface.addIndex(
    'week_figures',
    ['factory_id', 'shift_id', 'monday', 'loom_id'],
    options,
  );
  await markAllFiguresStale(queryInterface, options);
};
