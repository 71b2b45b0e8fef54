import { DataTypes, type DataType } from 'sequelize';

import { addColumns, uuidOf, voidingColumns, type MigrationStep } from './step';

const { DATE, DATEONLY, DECIMAL, INTEGER, TEXT, UUID } = DataTypes;

export const earnings: MigrationStep = async (queryInterface, options) => {
  const keys = () => ({
    id: { type: UUID, primaryKey: true },
    factory_id: { ...uuidOf('factories'), allowNull: false },
  });
  const required = (type: DataType) => ({ type, allowNull: false });

  await addColumns(queryInterface, options, {
    factories: { currency: { ...required(TEXT), defaultValue: 'INR' } },
  });
  await queryInterface.createTable(
    'piece_rates',
    {
      ...keys(),
      style_id: uuidOf('styles'),
      per: required(TEXT),
      amount: required(DECIMAL),
      from: required(DATEONLY),
    },
    options,
  );
  await queryInterface.createTable(
    'pay_adjustments',
    {
      ...keys(),
      operator_id: { ...uuidOf('users'), allowNull: false },
      date: required(DATEONLY),
      kind: required(TEXT),
      amount: required(DECIMAL),
      note: required(TEXT),
      entered_by: { ...uuidOf('users'), allowNull: false },
      received_at: required(DATE),
      ...voidingColumns(),
    },
    options,
  );
  await queryInterface.createTable(
    'pay_periods',
    {
      ...keys(),
      from: required(DATEONLY),
      to: required(DATEONLY),
      closed_by: { ...uuidOf('users'), allowNull: false },
      closed_at: required(DATE),
      statement: required(DataTypes.JSON),
      shifts: required(DataTypes.JSON),
      settled: required(DataTypes.JSON),
      revision: required(INTEGER),
      settled_revision: required(INTEGER),
    },
    options,
  );

  await queryInterface.addIndex('piece_rates', ['factory_id'], options);
  await queryInterface.addIndex('pay_adjustments', ['factory_id', 'date'], options);
  await queryInterface.addIndex('pay_periods', ['factory_id', 'from'], {
    unique: true,
    ...options,
  });
};
