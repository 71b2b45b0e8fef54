import { Refusal } from '@weftwatch/domain/refusal';

import type { Connection } from '../../context';
import { sql } from '../query';

// What PostgreSQL does for us besides storing rows.

/** Transactions that lock the same name take turns. */
export const lockName = (connection: Connection, name: string) =>
  sql(connection, 'SELECT pg_advisory_xact_lock(hashtext($name))', { name });

/** Listeners get the messages when the transaction commits. */
export const notify = (connection: Connection, channel: string, messages: object[]) =>
  sql(connection, 'SELECT pg_notify($channel, text) FROM unnest($texts::text[]) AS text', {
    channel,
    texts: messages.map((message) => JSON.stringify(message)),
  });

/** A standby, or a database whose disk is full, answers queries but stores nothing. */
export const checkWritable = async (connection: Connection) => {
  const [found] = await sql<{ isReadOnly: boolean }>(
    connection,
    `SELECT current_setting('transaction_read_only')::boolean AS "isReadOnly"`,
  );
  if (found?.isReadOnly) throw new Refusal('unavailable');
};
