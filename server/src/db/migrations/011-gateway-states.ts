import { DataTypes } from 'sequelize';

import { addColumns, type MigrationStep } from './step';

const { DATE, DOUBLE, JSONB, TEXT } = DataTypes;

const CONVERT_COUNTERS = `
UPDATE gateway_states
SET speed_at = reading_at,
    value = coalesce(suspect ->> 'value', good ->> 'value')::float8,
    status = CASE WHEN running_at = reading_at THEN 'running' ELSE 'stopped' END,
    counter = json_build_object(
      'good', good::jsonb || jsonb_build_object('heardAt', good -> 'at'),
      'suspect', nullif(suspect::jsonb, 'null') || jsonb_build_object('heardAt', suspect -> 'at'),
      'last', good::jsonb || jsonb_build_object('heardAt', good -> 'at', 'isStopped', false))
WHERE good ->> 'value' IS NOT NULL`;

export const gatewayStates: MigrationStep = async (queryInterface, options) => {
  await addColumns(queryInterface, options, {
    gateways: { problem: { type: JSONB }, refused_since: { type: DATE } },
    gateway_states: {
      status: { type: TEXT },
      value: { type: DOUBLE },
      pickless_since: { type: DATE },
      speed_at: { type: DATE },
      counter: {
        type: DataTypes.JSON,
        allowNull: false,
        defaultValue: { good: null, suspect: null, last: null },
      },
      counter_break: { type: DataTypes.JSON },
    },
  });
  await queryInterface.sequelize.query(CONVERT_COUNTERS, options);
  await queryInterface.removeColumn('gateway_states', 'good', options);
  await queryInterface.removeColumn('gateway_states', 'suspect', options);
};
