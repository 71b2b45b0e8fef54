import { col, DataTypes, fn } from 'sequelize';

import { addColumns, uuidOf, type MigrationStep } from './step';

const { BOOLEAN, DATE, JSONB, TEXT, UUID } = DataTypes;

const addTables: MigrationStep = async (queryInterface, options) => {
  await queryInterface.createTable(
    'devices',
    {
      id: { type: UUID, primaryKey: true },
      factory_id: { ...uuidOf('factories'), allowNull: false },
      name: { type: TEXT, allowNull: false },
      secret_hash: { type: TEXT, allowNull: false, unique: true },
      revoked: { type: BOOLEAN, allowNull: false },
      shared_by: { ...uuidOf('users'), allowNull: false },
      shared_at: { type: DATE, allowNull: false },
    },
    options,
  );
  await queryInterface.createTable(
    'join_codes',
    {
      user_id: { ...uuidOf('users'), primaryKey: true },
      hash: { type: TEXT, allowNull: false, unique: true },
      expires_at: { type: DATE, allowNull: false },
    },
    options,
  );
  await queryInterface.createTable(
    'access_grants',
    {
      id: { type: UUID, primaryKey: true },
      factory_id: { ...uuidOf('factories'), allowNull: false },
      user_id: { ...uuidOf('users'), allowNull: false },
      kind: { type: TEXT, allowNull: false },
      granted_by: { ...uuidOf('users'), allowNull: false },
      at: { type: DATE, allowNull: false },
    },
    options,
  );
  await queryInterface.addIndex('access_grants', ['user_id', 'at'], options);
};

const CONVERT = `
  UPDATE members SET staff_number = number,
    shown_name = CASE WHEN namesakes > 1 THEN name || ' (' || number || ')' ELSE name END
  FROM (
    SELECT factory_id AS factory, user_id AS id,
      row_number() OVER (PARTITION BY factory_id ORDER BY created_at, members.email) AS number,
      count(*) OVER (PARTITION BY factory_id, lower(replace(members.name, ' ', ''))) AS namesakes
    FROM members JOIN users ON users.id = user_id) AS numbered
  WHERE (factory_id, user_id) = (factory, id);

  UPDATE sessions SET push_token = members.push_token, push_platform = members.push_platform
  FROM members WHERE push_session_id = sessions.id AND members.push_token IS NOT NULL;

  UPDATE pending_pushes SET session_id = sessions.id
  FROM sessions WHERE sessions.user_id = pending_pushes.user_id AND push_token IS NOT NULL;
  DELETE FROM pending_pushes WHERE session_id IS NULL;
`;

const changeColumns: MigrationStep = async (queryInterface, options) => {
  const optionalText = { type: TEXT, allowNull: true };
  const requiredText = { type: TEXT, allowNull: false };
  const requiredId = { type: UUID, allowNull: false };
  await queryInterface.changeColumn('users', 'email', optionalText, options);
  await queryInterface.changeColumn('users', 'password_hash', optionalText, options);
  await queryInterface.changeColumn('members', 'email', optionalText, options);
  await queryInterface.changeColumn('members', 'staff_number', requiredText, options);
  await queryInterface.changeColumn('members', 'shown_name', requiredText, options);
  await queryInterface.changeColumn('pending_pushes', 'session_id', requiredId, options);
  await queryInterface.removeColumn('pending_pushes', 'user_id', options);
  for (const column of ['push_token', 'push_session_id', 'push_platform'])
    await queryInterface.removeColumn('members', column, options);
};

export const crew: MigrationStep = async (queryInterface, options) => {
  await addTables(queryInterface, options);
  await addColumns(queryInterface, options, {
    factories: { rotation: { type: JSONB } },
    assignments: { by_swap: { type: BOOLEAN, allowNull: false, defaultValue: false } },
    members: { staff_number: { type: TEXT }, shown_name: { type: TEXT }, pin: { type: JSONB } },
    invites: { user_id: uuidOf('users'), sent_by: uuidOf('users') },
    sessions: {
      made_with: { type: TEXT, allowNull: false, defaultValue: 'password' },
      device_id: uuidOf('devices'),
      signed_out_at: { type: DATE },
      push_token: { type: TEXT, unique: true },
      push_platform: { type: TEXT },
    },
    pending_pushes: { session_id: { ...uuidOf('sessions'), onDelete: 'CASCADE' } },
  });
  await queryInterface.sequelize.query(CONVERT, options);
  await changeColumns(queryInterface, options);
  await queryInterface.addIndex('pending_pushes', ['session_id'], options);
  await queryInterface.addIndex('members', {
    name: 'members_unique_staff_number',
    fields: ['factory_id', fn('lower', col('staff_number'))],
    unique: true,
    ...options,
  });
};
