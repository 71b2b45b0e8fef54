import { DataTypes } from 'sequelize';
import { addColumns, markAllFiguresStale, type MigrationStep } from './step';

export const widerSums: MigrationStep = async (queryInterface, options) => {
  await addColumns(queryInterface, options, {
    week_figures: { shift_id: { type: DataTypes.UUID } },
    style_figures: {
      all_styles: { type: DataTypes.BOOLEAN, allowNull: false, defaultValue: false },
    },
  });
  await queryInterface.removeIndex('week_figures', ['factory_id', 'monday', 'loom_id'], options);
  await queryInterface.addIndex(
    'week_figures',
    ['factory_id', 'shift_id', 'monday', 'loom_id'],
    options,
  );
  await markAllFiguresStale(queryInterface, options);
};
