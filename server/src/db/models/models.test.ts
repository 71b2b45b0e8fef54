import { expect, it } from 'vitest';

import { backendForFile } from '../../../test/backendForFile';
import { sql } from '../sql/query';

const backend = backendForFile();

it('has a model for every table, with every column and whether it may be null', async () => {
  const columns = await sql(
    backend.services,
    `SELECT table_name || '.' || column_name || CASE is_nullable WHEN 'YES' THEN '?' ELSE '' END AS name
     FROM information_schema.columns WHERE table_schema = 'public'`,
  );

  const modelled = Object.values(backend.services.db.sequelize.models).flatMap((model) =>
    Object.values(model.getAttributes()).map(
      ({ field, allowNull }) => `${model.tableName}.${field}${allowNull ? '?' : ''}`,
    ),
  );

  expect(modelled.sort()).toEqual(columns.map(({ name }) => name).sort());
});
