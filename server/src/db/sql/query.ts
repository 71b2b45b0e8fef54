import { QueryTypes } from 'sequelize';

import type { Connection } from '../context';

/** Runs SQL whose `$names` are bound to `values`, and returns its rows. */
export const sql = <Row extends object>(
  { db, transaction }: Connection,
  text: string,
  values: Record<string, unknown> = {},
) => db.sequelize.query<Row>(text, { bind: values, transaction, type: QueryTypes.SELECT });

/** A set-based write. `$rows` is the rows as JSON, in which an open end becomes null. */
export const writeRows = async (
  connection: Connection,
  text: string,
  rows: readonly object[],
  values: Record<string, unknown> = {},
) => {
  if (rows.length > 0) await sql(connection, text, { ...values, rows: JSON.stringify(rows) });
};
