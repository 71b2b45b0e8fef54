import { uniq } from 'es-toolkit';

import type { Connection } from '../../context';
import { sql } from '../query';

// graphile-worker's own SQL functions, which join our transactions as its Node API cannot.

export const addMailJob = (connection: Connection, sealed: string) =>
  sql(
    connection,
    `SELECT graphile_worker.add_job('sendMail', json_build_object('sealed', $sealed::text))`,
    { sealed },
  );

export const addPushJobs = (connection: Connection, sessionIds: string[]) =>
  sql(
    connection,
    `SELECT graphile_worker.add_job(
       'pushToSession', json_build_object('sessionId', id), job_key => 'pushes for ' || id)
     FROM unnest($sessionIds::uuid[]) AS id`,
    // In one order, so that two transactions cannot deadlock on the jobs' keys.
    { sessionIds: uniq(sessionIds).sort() },
  );

export const unlockJobsTakenBefore = (connection: Connection, before: number) =>
  sql(
    connection,
    `SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
     FROM graphile_worker.jobs WHERE locked_at < from_ms($before)`,
    { before },
  );
