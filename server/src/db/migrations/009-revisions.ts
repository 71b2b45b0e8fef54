import { DataTypes, fn, literal } from 'sequelize';

import type { MigrationStep } from './step';

export const revisions: MigrationStep = async (queryInterface, options) => {
  const { INTEGER, UUID } = DataTypes;

  await queryInterface.addColumn(
    'looms',
    'revision',
    { type: INTEGER, allowNull: false, defaultValue: 0 },
    options,
  );
  // A write that is sent again gets its stored reply, and replies now carry tiles.
  await queryInterface.bulkUpdate(
    'writes',
    { result: literal(`(result::jsonb || '{"tiles": []}')::json`) },
    {},
    options,
  );

  await queryInterface.renameTable('loom_signals', 'gateway_states', options);

  await queryInterface.renameTable('spells', 'status_periods', options);
  await queryInterface.removeConstraint('status_periods', 'spells_pkey', options);
  await queryInterface.addColumn(
    'status_periods',
    'id',
    { type: UUID, allowNull: false, defaultValue: fn('gen_random_uuid') },
    options,
  );
  await queryInterface.addConstraint('status_periods', {
    type: 'primary key',
    fields: ['id'],
    name: 'status_periods_pkey',
    ...options,
  });
};
