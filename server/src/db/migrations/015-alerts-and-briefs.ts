import { DataTypes, Op } from 'sequelize';

import { addColumns, uuidOf, type MigrationStep } from './step';

const { BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

const runId = () => ({
  type: INTEGER,
  references: { model: 'runs', key: 'id' },
  onDelete: 'CASCADE',
});

const CONVERT = `
  UPDATE alerts SET group_id = floor_stop_id FROM stoppages
  WHERE stoppages.id = stoppage_id AND floor_stop_id IS NOT NULL;
  UPDATE alerts SET group_id = md5(gateway_id || date_trunc('hour', offline_since)::text)::uuid
  FROM looms WHERE looms.id = loom_id AND type = 'offline';
`;

export const alertsAndBriefs: MigrationStep = async (queryInterface, options) => {
  const off = { type: BOOLEAN, allowNull: false, defaultValue: false };
  await addColumns(queryInterface, options, {
    factories: { escalate_minutes: { type: INTEGER }, runs_stored_at: { type: DATE } },
    members: { fitter: off, brief_push: off, own_stops_push: off },
    stop_reasons: { stop_minutes: { type: INTEGER } },
    alerts: { group_id: { type: UUID }, escalate_at: { type: DATE } },
    runs: { stored_late: off, brief_pushed_at: { type: DATE } },
    pending_pushes: { run_id: runId() },
  });
  await queryInterface.createTable(
    'repairs',
    {
      stoppage_id: { ...uuidOf('stoppages'), primaryKey: true },
      taken_by: uuidOf('users'),
      taken_at: DATE,
      repaired_by: uuidOf('users'),
      repaired_at: DATE,
      note: { type: TEXT, allowNull: false },
      part: { type: TEXT, allowNull: false },
    },
    options,
  );
  await queryInterface.createTable(
    'handover_notes',
    {
      id: { type: UUID, primaryKey: true },
      run_id: { ...runId(), allowNull: false },
      text: { type: TEXT, allowNull: false },
      entered_by: { ...uuidOf('users'), allowNull: false },
      at: { type: DATE, allowNull: false },
    },
    options,
  );
  await queryInterface.changeColumn(
    'pending_pushes',
    'alert_id',
    { type: UUID, allowNull: true },
    options,
  );
  await queryInterface.sequelize.query(CONVERT, options);

  const addPartialIndex = (table: string, fields: string[], given: string) =>
    queryInterface.addIndex(table, fields, {
      name: `${table}_with_${given}`,
      where: { [given]: { [Op.ne]: null } },
      ...options,
    });
  await addPartialIndex('alerts', ['group_id'], 'group_id');
  await addPartialIndex('alerts', ['factory_id'], 'escalate_at');
  await addPartialIndex('stoppages', ['factory_id', 'breakdown_at'], 'breakdown_at');
  await queryInterface.addIndex('handover_notes', ['run_id', 'entered_by'], {
    unique: true,
    ...options,
  });
  await queryInterface.addIndex('writes', ['received_at'], options);
};
